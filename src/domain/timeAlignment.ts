import type { TimeRange } from "@/analysis/types";

import type { Sentence } from "./content";

/** Converts a capture time to the model timeline. */
export type TimeAlignment = (captureMs: number) => number;

/**
 * Stretches the learner's voiced span onto the model's, piecewise linearly, so that each matched
 * pause lies on the model's pause. `matchedPauses` has one entry for each of `sentence.pauses`.
 */
export function createTimeAlignment(
  sentence: Sentence,
  voicedSpan: TimeRange,
  matchedPauses: (TimeRange | null)[],
): TimeAlignment {
  const pauseAnchors = matchedPauses.flatMap((pause, index) =>
    pause === null
      ? []
      : [
          { captureMs: pause.startMs, modelMs: sentence.pauses[index].startMs },
          { captureMs: pause.endMs, modelMs: sentence.pauses[index].endMs },
        ],
  );
  const anchors = [
    { captureMs: voicedSpan.startMs, modelMs: 0 },
    ...pauseAnchors,
    { captureMs: voicedSpan.endMs, modelMs: sentence.modelDurationMs },
  ];

  return (captureMs) => {
    const nextIndex = anchors.findIndex((anchor) => anchor.captureMs > captureMs);
    if (nextIndex === 0) return 0;
    if (nextIndex === -1) return sentence.modelDurationMs;
    const previous = anchors[nextIndex - 1];
    const next = anchors[nextIndex];
    const fraction = (captureMs - previous.captureMs) / (next.captureMs - previous.captureMs);
    return previous.modelMs + fraction * (next.modelMs - previous.modelMs);
  };
}
