export interface PlaybackListener {
  /** Reports the position within the audio about every `PLAYBACK_PROGRESS_INTERVAL_MS`. */
  onProgress(positionMs: number): void;
  /** The audio finished, or the system or another `play` call stopped it. */
  onEnd(): void;
  onError(error: Error): void;
}

export const PLAYBACK_PROGRESS_INTERVAL_MS = 50;

/** Plays one sound at a time: starting a sound ends the previous one. */
export interface PlaybackService {
  /** `audioAsset` is the result of Metro's `require` for a bundled clip. */
  playClip(audioAsset: number, listener: PlaybackListener): void;
  /** Plays mono samples at `SAMPLE_RATE_HZ` from memory, and keeps no copy afterwards. */
  playSamples(samples: Float32Array, listener: PlaybackListener): void;
  /** Stops the current sound, if any, and calls its listener's `onEnd` synchronously. */
  stop(): void;
}
