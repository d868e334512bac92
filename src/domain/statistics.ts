import { type Pattern, PATTERNS } from "./content";
import { listLocalDates } from "./localDate";
import type { Attempt } from "./progress";

/** A pattern's accuracy covers at most this many of its latest attempts. */
export const ACCURACY_ATTEMPT_COUNT = 50;
const WEAK_SPOT_ACCURACY_THRESHOLD = 0.6;
const WEAK_SPOT_MIN_ATTEMPT_COUNT = 5;
const TREND_DAY_COUNT = 30;

export interface PatternAccuracy {
  attemptCount: number;
  correctCount: number;
  /** From 0 to 1, or null without attempts. */
  accuracy: number | null;
}

export interface LivelinessTrendDay {
  localDate: string;
  /** Null on a day without attempts. */
  meanLivelinessSemitones: number | null;
}

export interface Statistics {
  hasAttempts: boolean;
  patternAccuracies: Record<Pattern, PatternAccuracy>;
  /** Lowest accuracy first. */
  weakPatterns: Pattern[];
  /** Oldest first; the last entry is today. */
  livelinessTrend: LivelinessTrendDay[];
}

export function getTrendDates(today: string): string[] {
  return listLocalDates(today, TREND_DAY_COUNT);
}

/**
 * The latest of `attempts` (oldest first) that count for the accuracy of `pattern`. An unmeasured
 * ending does not count, so that a poor microphone cannot create a weak spot.
 */
export function selectAccuracyAttempts(attempts: readonly Attempt[], pattern: Pattern): Attempt[] {
  return attempts
    .filter((attempt) => attempt.pattern === pattern && attempt.detectedEnding !== "none")
    .slice(-ACCURACY_ATTEMPT_COUNT);
}

/**
 * `attempts` is ordered oldest first and may omit those that affect no figure, which is why
 * `hasAttempts` is left to the caller.
 */
export function computeStatistics(
  attempts: readonly Attempt[],
  today: string,
): Omit<Statistics, "hasAttempts"> {
  const patternAccuracies = Object.fromEntries(
    PATTERNS.map((pattern) => [pattern, computePatternAccuracy(attempts, pattern)]),
  ) as Record<Pattern, PatternAccuracy>;
  return {
    patternAccuracies,
    weakPatterns: selectWeakPatterns(patternAccuracies),
    livelinessTrend: computeLivelinessTrend(attempts, today),
  };
}

function computePatternAccuracy(attempts: readonly Attempt[], pattern: Pattern): PatternAccuracy {
  const countedAttempts = selectAccuracyAttempts(attempts, pattern);
  const attemptCount = countedAttempts.length;
  const correctCount = countedAttempts.filter((attempt) => attempt.endingCorrect).length;
  const accuracy = attemptCount === 0 ? null : correctCount / attemptCount;
  return { attemptCount, correctCount, accuracy };
}

function selectWeakPatterns(accuracies: Record<Pattern, PatternAccuracy>): Pattern[] {
  const getAccuracy = (pattern: Pattern): number => accuracies[pattern].accuracy ?? 1;
  return PATTERNS.filter(
    (pattern) =>
      accuracies[pattern].attemptCount >= WEAK_SPOT_MIN_ATTEMPT_COUNT &&
      getAccuracy(pattern) < WEAK_SPOT_ACCURACY_THRESHOLD,
  ).sort((first, second) => getAccuracy(first) - getAccuracy(second));
}

function computeLivelinessTrend(attempts: readonly Attempt[], today: string): LivelinessTrendDay[] {
  const totalsByDate = new Map(
    getTrendDates(today).map((localDate) => [localDate, { semitoneSum: 0, attemptCount: 0 }]),
  );
  for (const attempt of attempts) {
    const totals = totalsByDate.get(attempt.localDate);
    if (totals === undefined) continue;
    totals.semitoneSum += attempt.liveliness;
    totals.attemptCount += 1;
  }
  return [...totalsByDate].map(([localDate, { semitoneSum, attemptCount }]) => ({
    localDate,
    meanLivelinessSemitones: attemptCount === 0 ? null : semitoneSum / attemptCount,
  }));
}
