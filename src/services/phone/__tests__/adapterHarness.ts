import { AppState, type AppStateStatus } from "react-native";

import { createPhoneMicrophone } from "../phoneMicrophone";
import { createPhonePlayback } from "../phonePlayback";
import { audioApi, resetAudioApi } from "./audioApiMock";
import { expoAudio, resetExpoAudio } from "./expoAudioMock";

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

export function emitAppState(appState: AppStateStatus): void {
  appStateListeners.forEach((listener) => listener(appState));
}

/** Lets every pending promise chain run to its end, without advancing the clock. */
export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

export function createCaptureListener() {
  return { onSamples: jest.fn(), onInterrupted: jest.fn(), onError: jest.fn() };
}

export function createPlaybackListener() {
  return { onProgress: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
}

/** Names every native resource, listener and timer that is in use. */
export function listHeldResources(): string[] {
  const { recorders, contexts, sources } = audioApi;
  const { players } = expoAudio;
  const isHeldByName = {
    recorder: recorders.some((recorder) => recorder.isRunning),
    recorderCallback: recorders.some(
      (recorder) => recorder.audioCallback ?? recorder.errorCallback,
    ),
    audioFocus: audioApi.focusType !== false,
    systemListener: audioApi.subscriptions.size > 0,
    player: players.some((player) => player.isPlaying || player.isRegistered || !player.isReleased),
    playerListener: players.some((player) => player.listeners.size > 0),
    context: contexts.some((context) => context.state === "running"),
    source: sources.some((source) => source.isPlaying || source.isConnected || source.onEnded),
    buffer: sources.some((source) => source.buffer !== null),
    appStateListener: appStateListeners.size > 0,
    timer: jest.getTimerCount() > 0,
  };
  return Object.entries(isHeldByName).flatMap(([name, isHeld]) => (isHeld ? [name] : []));
}

/** Registers hooks that give each test new adapters over reset mocks, with fake timers. */
export function setUpAdapters() {
  const adapters = { microphone: createPhoneMicrophone(), playback: createPhonePlayback() };

  beforeEach(() => {
    jest.useFakeTimers();
    resetAudioApi();
    resetExpoAudio();
    jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => void appStateListeners.delete(listener) };
    });
    adapters.microphone = createPhoneMicrophone();
    adapters.playback = createPhonePlayback();
  });

  afterEach(async () => {
    adapters.playback.stop();
    await adapters.microphone.stopCapture();
    await flushPromises();
  });

  return adapters;
}
