import type { PitchContour } from "@/analysis/types";

const LEVEL_HISTORY_LENGTH = 7;

export interface LiveSnapshot {
  /** The last `LEVEL_HISTORY_LENGTH` input levels, newest first. */
  inputLevels: number[];
  contour: PitchContour;
}

/** An external store, so that a running capture re-renders only the components that subscribe. */
export interface LiveCapture {
  subscribe(onChange: () => void): () => void;
  getSnapshot(): LiveSnapshot;
  publish(inputLevel: number, contour: PitchContour): void;
}

export function createLiveCapture(initialContour: PitchContour): LiveCapture {
  const subscribers = new Set<() => void>();
  let snapshot: LiveSnapshot = {
    inputLevels: new Array<number>(LEVEL_HISTORY_LENGTH).fill(0),
    contour: initialContour,
  };
  return {
    subscribe(onChange) {
      subscribers.add(onChange);
      return () => subscribers.delete(onChange);
    },
    getSnapshot: () => snapshot,
    publish(inputLevel, contour) {
      snapshot = { inputLevels: [inputLevel, ...snapshot.inputLevels.slice(0, -1)], contour };
      subscribers.forEach((onChange) => onChange());
    },
  };
}
