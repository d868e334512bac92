import type { PlaybackListener, PlaybackService } from "@/services/playback";

export type FakeSound = { audioAsset: number } | { samples: Float32Array };

/** A silent player that a test drives by hand. A sound plays until it is ended or stopped. */
export interface FakePlayback extends PlaybackService {
  getCurrentSound(): FakeSound | null;
  emitProgress(positionMs: number): void;
  emitEnd(): void;
  emitError(error: Error): void;
}

export function createFakePlayback(): FakePlayback {
  let current: { sound: FakeSound; listener: PlaybackListener } | null = null;

  function takeListener(): PlaybackListener | undefined {
    const listener = current?.listener;
    current = null;
    return listener;
  }

  function stop(): void {
    takeListener()?.onEnd();
  }

  function playSound(sound: FakeSound, listener: PlaybackListener): void {
    stop();
    current = { sound, listener };
  }

  return {
    playClip: (audioAsset, listener) => playSound({ audioAsset }, listener),
    playSamples: (samples, listener) => playSound({ samples }, listener),
    stop,
    getCurrentSound: () => current?.sound ?? null,
    emitProgress: (positionMs) => current?.listener.onProgress(positionMs),
    emitEnd: stop,
    emitError: (error) => takeListener()?.onError(error),
  };
}
