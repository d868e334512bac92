import { useCallback, useRef, useState } from "react";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

import { countSamples } from "@/analysis/countSamples";
import type { TimeRange } from "@/analysis/types";
import { getClipAsset } from "@/data/course";
import { SLOW_TIME_SCALE, type Accent, type ClipSpeed, type Sentence } from "@/domain/content";
import { PLAYBACK_PROGRESS_INTERVAL_MS, type PlaybackListener } from "@/services/playback";

import { useOnBlurOrBackground } from "./useOnBlurOrBackground";
import { useServices } from "./useServices";

/** Audio kept before and after the speech in a replay, so that no soft consonant is cut. */
const REPLAY_MARGIN_MS = 200;
const POSITION_TIMING = { duration: PLAYBACK_PROGRESS_INTERVAL_MS, easing: Easing.linear };

export type PlaybackSource = ClipSpeed | "attempt";

export interface Playback {
  activeSource: PlaybackSource | null;
  /** True from a failed playback until the next `play` or `stop` call. */
  hasFailed: boolean;
  /** On the model timeline for a model clip, and in capture time for an attempt. */
  positionMs: SharedValue<number>;
  playModel(sentence: Sentence, accent: Accent, speed: ClipSpeed): void;
  playAttempt(samples: Float32Array, speechSpan: TimeRange): void;
  stop(): void;
}

/** Plays sound for one screen, and stops it when the learner leaves that screen or the app. */
export function usePlayback(): Playback {
  const { playback } = useServices();
  const [status, setStatus] = useState<PlaybackSource | "idle" | "failed">("idle");
  const positionMs = useSharedValue(0);
  // The service is shared, so this hook stops it only while the sound is its own.
  const ownsSound = useRef(false);

  const stop = useCallback(() => {
    if (ownsSound.current) playback.stop();
    setStatus("idle");
  }, [playback]);
  useOnBlurOrBackground(stop);

  const beginSound = useCallback(
    (source: PlaybackSource, convertPosition: (audioMs: number) => number): PlaybackListener => {
      const endSound = (endStatus: "idle" | "failed"): void => {
        ownsSound.current = false;
        setStatus(endStatus);
      };
      playback.stop();
      ownsSound.current = true;
      positionMs.set(convertPosition(0));
      setStatus(source);
      return {
        onProgress: (audioMs) =>
          positionMs.set(withTiming(convertPosition(audioMs), POSITION_TIMING)),
        onEnd: () => endSound("idle"),
        onError: () => endSound("failed"),
      };
    },
    [playback, positionMs],
  );

  const playModel = useCallback(
    (sentence: Sentence, accent: Accent, speed: ClipSpeed) => {
      const timeScale = speed === "slow" ? SLOW_TIME_SCALE : 1;
      const listener = beginSound(speed, (audioMs) => audioMs / timeScale - sentence.audioOffsetMs);
      playback.playClip(getClipAsset(sentence, accent, speed), listener);
    },
    [beginSound, playback],
  );

  function playAttempt(samples: Float32Array, speechSpan: TimeRange): void {
    const startMs = Math.max(0, speechSpan.startMs - REPLAY_MARGIN_MS);
    const endMs = speechSpan.endMs + REPLAY_MARGIN_MS;
    const listener = beginSound("attempt", (audioMs) => startMs + audioMs);
    playback.playSamples(samples.subarray(countSamples(startMs), countSamples(endMs)), listener);
  }

  return {
    activeSource: status === "idle" || status === "failed" ? null : status,
    hasFailed: status === "failed",
    positionMs,
    playModel,
    playAttempt,
    stop,
  };
}
