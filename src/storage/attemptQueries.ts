import { type Pattern, PATTERNS } from "@/domain/content";
import type { Attempt } from "@/domain/progress";
import {
  ACCURACY_ATTEMPT_COUNT,
  computeStatistics,
  getTrendDates,
  selectAccuracyAttempts,
  type Statistics,
} from "@/domain/statistics";

import type { AppStore } from "./appStore";

/** Bounds the memory of one read, and the time for which parsing blocks the JavaScript thread. */
const DAYS_PER_READ = 7;

/** Derives the statistics of `today`, reading only the days on which they depend. */
export async function readStatistics(store: AppStore, today: string): Promise<Statistics> {
  const { practiceDates } = store.getData();
  const [firstTrendDate] = getTrendDates(today);
  const olderDates = practiceDates.filter((localDate) => localDate < firstTrendDate);
  const trendAttempts = await store.readAttempts(practiceDates.slice(olderDates.length));
  const olderAttempts = await readMissingAttempts(store, olderDates, PATTERNS, trendAttempts);
  return {
    hasAttempts: practiceDates.length > 0,
    ...computeStatistics(olderAttempts.concat(trendAttempts), today),
  };
}

/** Reads, oldest first, at least the attempts on which the accuracy of `pattern` depends. */
export function readPatternAttempts(store: AppStore, pattern: Pattern): Promise<Attempt[]> {
  return readMissingAttempts(store, store.getData().practiceDates, [pattern], []);
}

/** Reads backwards through `localDates` until each of `patterns` has enough for its accuracy. */
async function readMissingAttempts(
  store: AppStore,
  localDates: string[],
  patterns: readonly Pattern[],
  newerAttempts: Attempt[],
): Promise<Attempt[]> {
  let attempts: Attempt[] = [];
  const missingCounts = new Map(patterns.map((pattern) => [pattern, ACCURACY_ATTEMPT_COUNT]));
  subtractAttempts(missingCounts, newerAttempts);
  for (let end = localDates.length; end > 0 && missingCounts.size > 0; end -= DAYS_PER_READ) {
    const batchDates = localDates.slice(Math.max(0, end - DAYS_PER_READ), end);
    const batchAttempts = await store.readAttempts(batchDates, [...missingCounts.keys()]);
    subtractAttempts(missingCounts, batchAttempts);
    attempts = batchAttempts.concat(attempts);
  }
  return attempts;
}

/** Lowers each pattern's count by its share of `attempts`, and deletes it on reaching 0. */
function subtractAttempts(missingCounts: Map<Pattern, number>, attempts: Attempt[]): void {
  for (const [pattern, missingCount] of missingCounts) {
    const remainingCount = missingCount - selectAccuracyAttempts(attempts, pattern).length;
    if (remainingCount > 0) missingCounts.set(pattern, remainingCount);
    else missingCounts.delete(pattern);
  }
}
