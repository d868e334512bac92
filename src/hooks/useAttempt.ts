import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useReducer, useRef } from "react";
import { AppState } from "react-native";

import type { Sentence } from "@/domain/content";
import type { SentenceResult } from "@/domain/progress";
import { scoreAttempt } from "@/domain/scoring";
import { AttemptCapture } from "@/services/attemptCapture";
import { playHaptic } from "@/services/haptics";

import {
  isPermissionRefused,
  READY_STATE,
  reduceAttempt,
  type AttemptState,
} from "./attemptReducer";
import { useIsScreenReaderEnabled } from "./useIsScreenReaderEnabled";
import { useOnBlurOrBackground } from "./useOnBlurOrBackground";
import type { Playback } from "./usePlayback";
import { useServices } from "./useServices";

/** Time for a screen reader to finish reading the button, which the microphone would capture. */
const SCREEN_READER_OPENING_DELAY_MS = 1500;

interface AttemptOptions {
  sentence: Sentence;
  playback: Playback;
  /** Called once for each capture that contains speech. */
  onResult(result: SentenceResult): void;
}

export interface AttemptControls {
  state: AttemptState;
  startCapture(): void;
  finishCapture(): void;
  replayAttempt(): void;
}

/** Captures and scores readings of one sentence. Only the latest reading's samples are kept. */
export function useAttempt({ sentence, playback, onResult }: AttemptOptions): AttemptControls {
  const { microphone } = useServices();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [state, dispatch] = useReducer(reduceAttempt, READY_STATE);
  const captureRef = useRef<AttemptCapture | null>(null);
  // React retains previous states, so the samples live in a ref that can really be cleared.
  const samplesRef = useRef<Float32Array | null>(null);

  useOnBlurOrBackground(
    useCallback(() => {
      samplesRef.current = null;
      dispatch({ type: "samplesReleased" });
    }, []),
  );

  // `AttemptCapture` handles backgrounding itself, because its permission dialog also causes that.
  useFocusEffect(
    useCallback(
      () => () => {
        captureRef.current?.cancel();
        captureRef.current = null;
        dispatch({ type: "captureCancelled" });
      },
      [],
    ),
  );

  const isAwaitingPermission = isPermissionRefused(state);
  useEffect(() => {
    if (!isAwaitingPermission) return;
    const subscription = AppState.addEventListener("change", async (status) => {
      if (status === "active" && (await microphone.hasPermission()))
        dispatch({ type: "permissionGranted" });
    });
    return () => subscription.remove();
  }, [isAwaitingPermission, microphone]);

  function endCapture(): void {
    captureRef.current = null;
    playHaptic("captureEnd");
  }

  function startCapture(): void {
    if (captureRef.current !== null) return;
    playback.stop();
    samplesRef.current = null;
    dispatch({ type: "captureRequested" });
    captureRef.current = new AttemptCapture(microphone, {
      // iOS suppresses haptics while it records.
      onOpening: () => playHaptic("captureStart"),
      onStart: (liveCapture) => dispatch({ type: "captureStarted", liveCapture }),
      onSpeech(analysis, samples) {
        endCapture();
        samplesRef.current = samples;
        const score = scoreAttempt(analysis, sentence);
        dispatch({ type: "attemptScored", attempt: { analysis, score } });
        onResult(score.result);
      },
      onProblem(problem) {
        endCapture();
        dispatch({ type: "captureFailed", problem });
      },
    });
    void captureRef.current.start(isScreenReaderEnabled ? SCREEN_READER_OPENING_DELAY_MS : 0);
  }

  function replayAttempt(): void {
    const speechSpan = state.status === "scored" ? state.attempt.analysis.speechSpan : null;
    if (samplesRef.current && speechSpan) playback.playAttempt(samplesRef.current, speechSpan);
  }

  return { state, startCapture, finishCapture: () => captureRef.current?.finish(), replayAttempt };
}
