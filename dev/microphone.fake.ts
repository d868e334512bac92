import { createMicrophone } from "@/services/createMicrophone";
import type { CaptureListener, Microphone } from "@/services/microphone";

/** 40 ms at the capture sample rate. */
export const FAKE_CHUNK_SAMPLE_COUNT = 640;

/** A microphone that a test drives by hand. The `emit` methods do nothing while it is closed. */
export interface FakeMicrophone extends Microphone {
  isCapturing(): boolean;
  /** The permission is granted until this is called with false. */
  setPermissionGranted(isGranted: boolean): void;
  /** Makes every later `startCapture` reject with `error`, or succeed again with null. */
  setStartError(error: Error | null): void;
  /** Delivers `samples` synchronously, in chunks, until the listener stops the capture. */
  emitSamples(samples: Float32Array): void;
  /** The listener is notified asynchronously, after the microphone is released. */
  emitInterruption(): void;
  /** The listener is notified asynchronously, after the microphone is released. */
  emitError(error: Error): void;
}

export function createFakeMicrophone(): FakeMicrophone {
  let isPermissionGranted = true;
  let startError: Error | null = null;
  let captureListener: CaptureListener | null = null;

  const microphone = createMicrophone({
    hasPermission: async () => isPermissionGranted,
    requestPermission: async () => isPermissionGranted,
    async startRecording(listener) {
      if (!isPermissionGranted) throw new Error("The microphone permission is not granted");
      if (startError !== null) throw startError;
      captureListener = listener;
      return async () => {
        captureListener = null;
      };
    },
  });

  return {
    ...microphone,
    isCapturing: () => captureListener !== null,
    setPermissionGranted(isGranted) {
      isPermissionGranted = isGranted;
    },
    setStartError(error) {
      startError = error;
    },
    emitSamples(samples) {
      for (let offset = 0; offset < samples.length; offset += FAKE_CHUNK_SAMPLE_COUNT) {
        captureListener?.onSamples(samples.subarray(offset, offset + FAKE_CHUNK_SAMPLE_COUNT));
      }
    },
    emitInterruption: () => captureListener?.onInterrupted(),
    emitError: (error) => captureListener?.onError(error),
  };
}
