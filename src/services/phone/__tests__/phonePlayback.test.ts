import { PLAYBACK_STALL_TIMEOUT_MS } from "@/services/createPlaybackService";
import { PLAYBACK_PROGRESS_INTERVAL_MS } from "@/services/playback";

import {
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

const AUDIO_ASSET = 7;
const adapters = setUpAdapters();

async function playClip() {
  const listener = createPlaybackListener();
  adapters.playback.playClip(AUDIO_ASSET, listener);
  await flushPromises();
  return { listener, player: expoAudio.players.at(-1)! };
}

async function playSamples(samples = Float32Array.of(0.25, -0.5)) {
  const listener = createPlaybackListener();
  adapters.playback.playSamples(samples, listener);
  await flushPromises();
  return { listener, source: audioApi.sources.at(-1)!, context: audioApi.contexts.at(-1)! };
}

describe("clip", () => {
  it("plays in the category that ignores the silent switch", async () => {
    const { player } = await playClip();

    expect(player).toMatchObject({ source: AUDIO_ASSET, categoryAtPlay: "playback" });
  });

  it("stops expo-audio from deactivating the session", async () => {
    const { player } = await playClip();

    expect(player.options.keepAudioSessionActive).toBe(true);
  });

  it("leaves the Android audio focus to expo-audio", async () => {
    await playClip();

    expect(audioApi.focusType).toBe(false);
  });

  it("reports a position at every interval, which never moves back", async () => {
    const { listener, player } = await playClip();

    for (const currentTime of [0.05, 0.04, 0.15]) {
      player.currentTime = currentTime;
      jest.advanceTimersByTime(PLAYBACK_PROGRESS_INTERVAL_MS);
    }

    expect(listener.onProgress.mock.calls).toEqual([[50], [50], [150]]);
  });

  it("ends and releases every resource when it finishes", async () => {
    const { listener, player } = await playClip();

    player.emitStatus({ didJustFinish: true });
    await flushPromises();

    expect(listener.onEnd).toHaveBeenCalledTimes(1);
    expect(listHeldResources()).toEqual([]);
  });

  it("ends when the system pauses it", async () => {
    const { listener, player } = await playClip();

    player.emitStatus({ playing: true, timeControlStatus: "playing" });
    player.emitStatus({ timeControlStatus: "paused" });

    expect(listener.onEnd).toHaveBeenCalledTimes(1);
  });

  it("does not end on the paused status that precedes playback", async () => {
    const { listener, player } = await playClip();

    player.emitStatus({ timeControlStatus: "paused" });

    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  it("reports a decoding error in place of the end", async () => {
    const { listener, player } = await playClip();

    player.emitStatus({ error: "Source error" });

    expect(listener.onError.mock.calls).toEqual([[new Error("Source error")]]);
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  it("fails when it never loads", async () => {
    const { listener } = await playClip();

    await jest.advanceTimersByTimeAsync(PLAYBACK_STALL_TIMEOUT_MS);

    expect(listener.onError).toHaveBeenCalledTimes(1);
    expect(listHeldResources()).toEqual([]);
  });

  it("fails and releases every resource when play throws", async () => {
    expoAudio.playError = new Error("Session activation failed");

    const { listener } = await playClip();

    expect(listener.onError.mock.calls).toEqual([[expoAudio.playError]]);
    expect(listHeldResources()).toEqual([]);
  });
});

describe("replay", () => {
  it("runs its context at 16 kHz", async () => {
    const { context } = await playSamples();

    expect(context).toMatchObject({ options: { sampleRate: 16_000 }, state: "running" });
  });

  it("plays only the range of a subarray", async () => {
    const { source } = await playSamples(Float32Array.of(1, 2, 3, 4).subarray(1, 3));

    expect(source.buffer?.getChannelData()).toEqual(Float32Array.of(2, 3));
  });

  it("measures the position from its own start in a reused context", async () => {
    const { context } = await playSamples();
    context.currentTime = 3;
    const { listener } = await playSamples();

    context.currentTime = 3.25;
    jest.advanceTimersByTime(PLAYBACK_PROGRESS_INTERVAL_MS);

    expect(listener.onProgress).toHaveBeenLastCalledWith(250);
  });

  it("ends and keeps no samples when it finishes", async () => {
    const { listener, source } = await playSamples();

    source.onEnded?.();
    await flushPromises();

    expect(listener.onEnd).toHaveBeenCalledTimes(1);
    expect(listHeldResources()).toEqual([]);
  });

  it("ends on an interruption", async () => {
    const { listener } = await playSamples();

    emitSystemEvent("interruption", { type: "began" });

    expect(listener.onEnd).toHaveBeenCalledTimes(1);
  });

  it("replaces a context whose device was disconnected", async () => {
    const first = await playSamples();
    first.context.isDeviceDisconnected = true;

    const second = await playSamples();

    expect([first.context.state, second.context.state]).toEqual(["closed", "running"]);
  });

  it("fails and releases every resource when there are no samples", async () => {
    const { listener } = await playSamples(new Float32Array());

    expect(listener.onError).toHaveBeenCalledTimes(1);
    expect(listHeldResources()).toEqual([]);
  });
});

describe.each([
  ["clip", playClip],
  ["replay", playSamples],
])("stopping a %s", (_name, play) => {
  it("calls onEnd synchronously and once", async () => {
    const { listener } = await play();

    adapters.playback.stop();
    adapters.playback.stop();

    expect(listener.onEnd).toHaveBeenCalledTimes(1);
  });

  it("prevents a pending start", async () => {
    const pendingPlay = play();

    adapters.playback.stop();
    await pendingPlay;

    expect([...expoAudio.players, ...audioApi.sources]).toEqual([]);
  });

  it("happens when another sound starts", async () => {
    const { listener } = await play();

    await playClip();

    expect(listener.onEnd).toHaveBeenCalledTimes(1);
  });

  it("happens on backgrounding, and leaves nothing to resume", async () => {
    const { listener } = await play();

    emitAppState("background");
    await flushPromises();

    expect(listener.onEnd).toHaveBeenCalledTimes(1);
    expect(listHeldResources()).toEqual([]);
  });

  it("does not happen when the app is only inactive", async () => {
    const { listener } = await play();

    emitAppState("inactive");

    expect(listener.onEnd).not.toHaveBeenCalled();
  });
});
