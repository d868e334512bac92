import { AppState } from "react-native";

import {
  PLAYBACK_PROGRESS_INTERVAL_MS,
  type PlaybackListener,
  type PlaybackService,
} from "./playback";

/** A sound whose position does not advance for this long has failed to load or has stalled. */
export const PLAYBACK_STALL_TIMEOUT_MS = 5000;

export type SoundListener = Pick<PlaybackListener, "onEnd" | "onError">;

/** A sound that is loading or playing. */
export interface Sound {
  getPositionMs(): number;
  /** Silences the sound and frees its resources. It is called exactly once. */
  release(): void;
}

/** One platform's audio output. Each function may throw, and calls `listener` asynchronously. */
export interface SoundPlayer {
  startClip(audioAsset: number, listener: SoundListener): Sound;
  startSamples(samples: Float32Array, listener: SoundListener): Sound;
}

/** Polls the position of `sound` until the returned function is called. */
function observeProgress(
  sound: Sound,
  listener: Pick<PlaybackListener, "onProgress" | "onError">,
): () => void {
  let positionMs = 0;
  let stalledDurationMs = 0;
  const interval = setInterval(() => {
    const nextPositionMs = sound.getPositionMs();
    stalledDurationMs =
      nextPositionMs > positionMs ? 0 : stalledDurationMs + PLAYBACK_PROGRESS_INTERVAL_MS;
    positionMs = Math.max(positionMs, nextPositionMs);
    if (stalledDurationMs < PLAYBACK_STALL_TIMEOUT_MS) listener.onProgress(positionMs);
    else listener.onError(new Error(`Playback stalled at positionMs ${positionMs}`));
  }, PLAYBACK_PROGRESS_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Adds the guarantees of `PlaybackService` to a platform's `player`. */
export function createPlaybackService(player: SoundPlayer): PlaybackService {
  let currentPlayback: { listener: PlaybackListener; release(): void } | null = null;

  function releaseCurrentPlayback(): PlaybackListener | undefined {
    const playback = currentPlayback;
    currentPlayback = null;
    playback?.release();
    return playback?.listener;
  }

  function stop(): void {
    releaseCurrentPlayback()?.onEnd();
  }

  function playSound(
    startSound: (listener: SoundListener) => Sound,
    listener: PlaybackListener,
  ): void {
    // A loop, because an `onEnd` callback may itself start a sound.
    while (currentPlayback !== null) stop();

    let isReleased = false;
    const soundListener: SoundListener = {
      onEnd() {
        if (!isReleased) stop();
      },
      onError(error) {
        if (!isReleased) releaseCurrentPlayback()?.onError(error);
      },
    };

    let sound: Sound;
    try {
      sound = startSound(soundListener);
    } catch (cause) {
      listener.onError(new Error("Playback failed to start", { cause }));
      return;
    }

    const stopObservingProgress = observeProgress(sound, {
      onProgress: (positionMs) => listener.onProgress(positionMs),
      onError: soundListener.onError,
    });
    // A player that is only paused in the background would resume on return to the foreground.
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") soundListener.onEnd();
    });
    currentPlayback = {
      listener,
      release() {
        isReleased = true;
        stopObservingProgress();
        appStateSubscription.remove();
        sound.release();
      },
    };
  }

  return {
    playClip: (audioAsset, listener) =>
      playSound((soundListener) => player.startClip(audioAsset, soundListener), listener),
    playSamples: (samples, listener) =>
      playSound((soundListener) => player.startSamples(samples, soundListener), listener),
    stop,
  };
}
