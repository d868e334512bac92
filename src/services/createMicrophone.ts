import type { CaptureListener, Microphone } from "./microphone";

export type StopRecording = () => Promise<void>;

/** One platform's access to the input device. It is never asked to record twice at once. */
export interface Recorder extends Pick<Microphone, "hasPermission" | "requestPermission"> {
  /** Holds no resource after it rejects. The returned function must not reject. */
  startRecording(listener: CaptureListener): Promise<StopRecording>;
}

/** Adds the ordering and delivery guarantees of `Microphone` to a platform's `recorder`. */
export function createMicrophone(recorder: Recorder): Microphone {
  let lastOperation: Promise<unknown> = Promise.resolve();
  let stopRecording: StopRecording | null = null;
  /** Incremented by every start and stop, which invalidates the earlier capture. */
  let currentCaptureId = 0;

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  async function releaseRecorder(): Promise<void> {
    await stopRecording?.();
    stopRecording = null;
  }

  function stopCapture(): Promise<void> {
    currentCaptureId += 1;
    return enqueueOperation(releaseRecorder);
  }

  /** Stops the capture and then calls `notify`, unless the caller started or stopped meanwhile. */
  async function abortCapture(captureId: number, notify: () => void): Promise<void> {
    if (captureId !== currentCaptureId) return;
    const release = stopCapture();
    const stopId = currentCaptureId;
    await release;
    if (stopId === currentCaptureId) notify();
  }

  function startCapture(listener: CaptureListener): Promise<void> {
    currentCaptureId += 1;
    const captureId = currentCaptureId;
    return enqueueOperation(async () => {
      await releaseRecorder();
      if (captureId !== currentCaptureId) return;
      stopRecording = await recorder.startRecording({
        onSamples(samples) {
          if (captureId === currentCaptureId) listener.onSamples(samples);
        },
        onInterrupted: () => abortCapture(captureId, () => listener.onInterrupted()),
        onError: (error) => abortCapture(captureId, () => listener.onError(error)),
      });
    });
  }

  return {
    hasPermission: recorder.hasPermission,
    requestPermission: async () => (await recorder.hasPermission()) || recorder.requestPermission(),
    startCapture,
    stopCapture,
  };
}
