import { millisecondsInDay } from "date-fns/constants";

import { listLocalDates } from "./localDate";

export interface Streak {
  currentDayCount: number;
  bestDayCount: number;
  /** Oldest first; the last entry is today. */
  lastSevenDays: { localDate: string; practised: boolean }[];
}

/** Days since 1970. A date without a time parses as UTC, so no time zone affects the result. */
function getDayNumber(localDate: string): number {
  return Date.parse(localDate) / millisecondsInDay;
}

/**
 * `practiceDates` must be distinct and ascending. A run of consecutive dates is current if it has
 * a date within one day of `today`. Its dates after `today` count too: they arise when the clock
 * is set back or the learner travels west.
 */
export function computeStreak(practiceDates: readonly string[], today: string): Streak {
  const todayNumber = getDayNumber(today);
  let currentDayCount = 0;
  let bestDayCount = 0;
  let runStart = -Infinity;
  let runEnd = -Infinity;
  for (const localDate of practiceDates) {
    const dayNumber = getDayNumber(localDate);
    if (dayNumber !== runEnd + 1) runStart = dayNumber;
    runEnd = dayNumber;
    const runDayCount = runEnd - runStart + 1;
    bestDayCount = Math.max(bestDayCount, runDayCount);
    if (runStart <= todayNumber + 1 && runEnd >= todayNumber - 1) {
      currentDayCount = Math.max(currentDayCount, runDayCount);
    }
  }
  const lastSevenDays = listLocalDates(today, 7).map((localDate) => ({
    localDate,
    practised: practiceDates.includes(localDate),
  }));
  return { currentDayCount, bestDayCount, lastSevenDays };
}
