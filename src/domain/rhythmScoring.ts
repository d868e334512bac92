import type { TimeRange } from "@/analysis/types";

import type { Sentence } from "./content";

export type SpeedCategory = "slow" | "natural" | "fast";

/** The learner's rate is natural within this fraction of the model's rate. */
export const SPEED_TOLERANCE = 0.2;

const PAUSE_POSITION_TOLERANCE_MS = 300;

/** Consonant closures reach 150 ms, so an unmatched gap counts as a pause only from this length. */
const MIN_EXTRA_PAUSE_MS = 200;

const MAX_EXTRA_PAUSE_COUNT = 1;

export interface RhythmScore {
  syllablesPerSec: number;
  /** The learner's rate divided by the normal model's rate. */
  speedRatio: number;
  speedCategory: SpeedCategory;
  speedStar: boolean;
  /** One entry for each of the sentence's pauses, in capture time; null is a missed pause. */
  matchedPauses: (TimeRange | null)[];
  extraPauses: TimeRange[];
  pauseStar: boolean;
}

interface PositionedPause {
  pause: TimeRange;
  /** The speaking time before the pause, scaled to the model's speaking time. */
  positionMs: number;
}

function getDurationMs(range: TimeRange): number {
  return range.endMs - range.startMs;
}

function sumDurationsMs(ranges: readonly TimeRange[]): number {
  return ranges.reduce((total, range) => total + getDurationMs(range), 0);
}

/** Returns `timeMs` less the duration of those of `pauses` that end by then. */
export function computeSpeakingTimeMs(timeMs: number, pauses: readonly TimeRange[]): number {
  return timeMs - sumDurationsMs(pauses.filter((pause) => pause.endMs <= timeMs));
}

function classifySpeed(speedRatio: number): SpeedCategory {
  if (speedRatio < 1 - SPEED_TOLERANCE) return "slow";
  if (speedRatio > 1 + SPEED_TOLERANCE) return "fast";
  return "natural";
}

function positionPauses(
  voicedSpan: TimeRange,
  pauses: TimeRange[],
  sentence: Sentence,
): PositionedPause[] {
  const modelSpeakingMs = sentence.modelDurationMs - sumDurationsMs(sentence.pauses);
  const learnerSpeakingMs = getDurationMs(voicedSpan) - sumDurationsMs(pauses);
  return pauses.map((pause) => {
    const speakingMs = computeSpeakingTimeMs(pause.startMs, pauses) - voicedSpan.startMs;
    return { pause, positionMs: (speakingMs * modelSpeakingMs) / learnerSpeakingMs };
  });
}

/**
 * Assigns pauses to expected positions one to one and in order. The assignment with the most matches
 * wins, then the one with the most silence, so that a closure beside a real pause is not chosen.
 */
function matchPauses(
  expectedPositionsMs: number[],
  pauses: PositionedPause[],
): (TimeRange | null)[] {
  if (expectedPositionsMs.length === 0) return [];
  const [expectedMs, ...laterPositionsMs] = expectedPositionsMs;
  const assignments = pauses.flatMap(({ pause, positionMs }, index) =>
    Math.abs(positionMs - expectedMs) <= PAUSE_POSITION_TOLERANCE_MS
      ? [[pause, ...matchPauses(laterPositionsMs, pauses.slice(index + 1))]]
      : [],
  );
  return [...assignments, [null, ...matchPauses(laterPositionsMs, pauses)]].reduce(
    (best, assignment) => (isBetterAssignment(assignment, best) ? assignment : best),
  );
}

function isBetterAssignment(
  assignment: (TimeRange | null)[],
  other: (TimeRange | null)[],
): boolean {
  const matches = assignment.filter((pause) => pause !== null);
  const otherMatches = other.filter((pause) => pause !== null);
  if (matches.length !== otherMatches.length) return matches.length > otherMatches.length;
  return sumDurationsMs(matches) > sumDurationsMs(otherMatches);
}

/** Scores the speed and the pauses of an utterance against the sentence's normal model clip. */
export function scoreRhythm(
  voicedSpan: TimeRange,
  pauses: TimeRange[],
  sentence: Sentence,
): RhythmScore {
  const speedRatio = sentence.modelDurationMs / getDurationMs(voicedSpan);
  const speedCategory = classifySpeed(speedRatio);
  const matchedPauses = matchPauses(
    sentence.expectedPausesMs,
    positionPauses(voicedSpan, pauses, sentence),
  );
  const extraPauses = pauses.filter(
    (pause) => !matchedPauses.includes(pause) && getDurationMs(pause) >= MIN_EXTRA_PAUSE_MS,
  );
  return {
    syllablesPerSec: (sentence.syllableCount * 1000) / getDurationMs(voicedSpan),
    speedRatio,
    speedCategory,
    speedStar: speedCategory === "natural",
    matchedPauses,
    extraPauses,
    pauseStar: !matchedPauses.includes(null) && extraPauses.length <= MAX_EXTRA_PAUSE_COUNT,
  };
}
