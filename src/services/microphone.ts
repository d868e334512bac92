export interface CaptureListener {
  /** Receives mono samples at `SAMPLE_RATE_HZ`. The array is valid only during the call. */
  onSamples(samples: Float32Array): void;
  /** A call or an audio device change ended the capture. The microphone is already released. */
  onInterrupted(): void;
  /** The recorder failed after it had started. The microphone is already released. */
  onError(error: Error): void;
}

export interface Microphone {
  /** Reads the permission without prompting. */
  hasPermission(): Promise<boolean>;
  /** Prompts only if the permission is not yet granted. */
  requestPermission(): Promise<boolean>;
  /** Rejects if the recorder cannot start. Calls to start and stop take effect in call order. */
  startCapture(listener: CaptureListener): Promise<void>;
  /**
   * Releases the microphone, also when `startCapture` is still pending or nothing is running.
   * The listener receives nothing after this call. Never rejects.
   */
  stopCapture(): Promise<void>;
}
