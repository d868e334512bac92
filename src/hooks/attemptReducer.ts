import type { UtteranceAnalysis } from "@/analysis/types";
import type { AttemptScore } from "@/domain/scoring";
import type { CaptureProblem } from "@/services/attemptCapture";
import type { LiveCapture } from "@/services/liveCapture";

export interface ScoredAttempt {
  analysis: UtteranceAnalysis;
  score: AttemptScore;
}

export type AttemptState =
  | { status: "ready" }
  | { status: "starting" }
  | { status: "capturing"; liveCapture: LiveCapture }
  | { status: "scored"; attempt: ScoredAttempt; canReplay: boolean }
  | { status: "failed"; problem: CaptureProblem };

export type AttemptEvent =
  | { type: "captureRequested" }
  | { type: "captureStarted"; liveCapture: LiveCapture }
  | { type: "captureCancelled" }
  | { type: "attemptScored"; attempt: ScoredAttempt }
  | { type: "captureFailed"; problem: CaptureProblem }
  | { type: "permissionGranted" }
  | { type: "samplesReleased" };

export const READY_STATE: AttemptState = { status: "ready" };

export function isCaptureActive(state: AttemptState): boolean {
  return state.status === "starting" || state.status === "capturing";
}

export function isPermissionRefused(state: AttemptState): boolean {
  return state.status === "failed" && state.problem === "permissionRefused";
}

export function reduceAttempt(state: AttemptState, event: AttemptEvent): AttemptState {
  switch (event.type) {
    case "captureRequested":
      return { status: "starting" };
    case "captureStarted":
      return { status: "capturing", liveCapture: event.liveCapture };
    case "captureCancelled":
      return isCaptureActive(state) ? READY_STATE : state;
    case "attemptScored":
      return { status: "scored", attempt: event.attempt, canReplay: true };
    case "captureFailed":
      return { status: "failed", problem: event.problem };
    case "permissionGranted":
      return isPermissionRefused(state) ? READY_STATE : state;
    case "samplesReleased":
      return state.status === "scored" ? { ...state, canReplay: false } : state;
  }
}
