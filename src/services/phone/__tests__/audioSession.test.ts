import * as fc from "fast-check";

import {
  createCaptureListener,
  createPlaybackListener,
  emitAppState,
  flushPromises,
  listHeldResources,
  setUpAdapters,
} from "./adapterHarness";
import { audioApi, emitSystemEvent } from "./audioApiMock";
import { expoAudio } from "./expoAudioMock";

jest.mock("react-native-audio-api", () => jest.requireActual("./audioApiMock"));
jest.mock("expo-audio", () => jest.requireActual("./expoAudioMock"));

const adapters = setUpAdapters();

const actions = {
  startCapture: () => void adapters.microphone.startCapture(createCaptureListener()),
  stopCapture: () => void adapters.microphone.stopCapture(),
  playClip: () => adapters.playback.playClip(1, createPlaybackListener()),
  playSamples: () => adapters.playback.playSamples(Float32Array.of(1), createPlaybackListener()),
  stopPlayback: () => adapters.playback.stop(),
  interrupt: () => emitSystemEvent("interruption", { type: "began" }),
  enterBackground: () => emitAppState("background"),
};

function countRunningStreams(): number {
  return [
    ...audioApi.recorders.filter((recorder) => recorder.isRunning),
    ...[...expoAudio.players, ...audioApi.sources].filter((output) => output.isPlaying),
  ].length;
}

it("plays a clip in the playback category while a stop is still pending", async () => {
  await adapters.microphone.startCapture(createCaptureListener());

  actions.stopCapture();
  actions.playClip();
  await flushPromises();

  expect(expoAudio.players[0].categoryAtPlay).toBe("playback");
});

it("ignores a late event from an earlier sound", async () => {
  actions.playClip();
  await flushPromises();
  const listener = createPlaybackListener();
  adapters.playback.playClip(2, listener);

  expoAudio.players[0].emitStatus({ didJustFinish: true });

  expect(listener.onEnd).not.toHaveBeenCalled();
});

it("accumulates nothing over 200 attempts", async () => {
  const { playClip, stopPlayback, startCapture, stopCapture, playSamples } = actions;

  for (let attemptIndex = 0; attemptIndex < 200; attemptIndex += 1) {
    for (const act of [playClip, stopPlayback, startCapture, stopCapture, playSamples]) {
      act();
      await flushPromises();
    }
  }
  stopPlayback();
  await flushPromises();

  expect(listHeldResources()).toEqual([]);
  expect([audioApi.recorders.length, audioApi.contexts.length]).toEqual([1, 1]);
});

it("never overlaps or leaks streams, for any order and timing of calls", async () => {
  const actionNames = Object.keys(actions) as (keyof typeof actions)[];
  const step = fc.record({ name: fc.constantFrom(...actionNames), microtaskCount: fc.nat(30) });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 20, size: "max" }), async (steps) => {
      for (const { name, microtaskCount } of steps) {
        actions[name]();
        for (let index = 0; index < microtaskCount; index += 1) {
          await Promise.resolve();
          expect(countRunningStreams()).toBeLessThanOrEqual(1);
        }
      }
      actions.stopCapture();
      actions.stopPlayback();
      await flushPromises();
      expect(listHeldResources()).toEqual([]);
    }),
    { seed: 1, numRuns: 150 },
  );
});
