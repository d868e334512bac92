import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { AudioRecorder } from "react-native-audio-api";

import { SAMPLE_RATE_HZ } from "@/analysis/constants";
import { createMicrophone } from "@/services/createMicrophone";
import type { CaptureListener, Microphone } from "@/services/microphone";

import {
  CAPTURE_SESSION_OPTIONS,
  observeInterruptions,
  openAudioSession,
  type AddCleanup,
} from "./audioSession";

/** 40 ms, which also bounds what is lost with the last partial buffer at a stop. */
const CHUNK_SAMPLE_COUNT = 640;

/** The analyzer's timeouts count samples, so they cannot end a capture that delivers none. */
export const INPUT_STALL_TIMEOUT_MS = 3000;

/** The recorder returns its failures as values. */
function assertSuccess(result: { status: "success" } | { status: "error"; message: string }): void {
  if (result.status === "error") throw new Error(result.message);
}

async function startRecorder(
  recorder: AudioRecorder,
  listener: CaptureListener,
  addCleanup: AddCleanup,
): Promise<void> {
  addCleanup(observeInterruptions("gainTransientExclusive", listener.onInterrupted));

  addCleanup(() => recorder.clearOnError());
  recorder.onError(({ message }) => listener.onError(new Error(message)));

  let hasRecentSamples = false;
  addCleanup(() => recorder.clearOnAudioReady());
  assertSuccess(
    recorder.onAudioReady(
      { sampleRate: SAMPLE_RATE_HZ, bufferLength: CHUNK_SAMPLE_COUNT, channelCount: 1 },
      ({ buffer }) => {
        hasRecentSamples = true;
        listener.onSamples(buffer.getChannelData(0));
      },
    ),
  );

  assertSuccess(await recorder.start());
  // An error result from `stop` means that the recorder is already idle.
  addCleanup(() => recorder.stop());

  const stallInterval = setInterval(() => {
    if (hasRecentSamples) hasRecentSamples = false;
    else listener.onError(new Error(`No samples arrived for ${INPUT_STALL_TIMEOUT_MS} ms`));
  }, INPUT_STALL_TIMEOUT_MS);
  addCleanup(() => clearInterval(stallInterval));
}

/** Captures into memory only: the recorder's file output is never enabled. */
export function createPhoneMicrophone(): Microphone {
  // Reused, because a recorder holds native threads until it is garbage-collected.
  let recorder: AudioRecorder | undefined;

  return createMicrophone({
    hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
    startRecording: (listener) =>
      openAudioSession(CAPTURE_SESSION_OPTIONS, (addCleanup) => {
        recorder ??= new AudioRecorder();
        return startRecorder(recorder, listener, addCleanup);
      }),
  });
}
