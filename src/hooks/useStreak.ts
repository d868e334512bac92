import { useMemo } from "react";

import { computeStreak, type Streak } from "@/domain/streak";

import { useAppData } from "./useAppStore";
import { useToday } from "./useToday";

export function useStreak(): Streak {
  const practiceDates = useAppData((data) => data.practiceDates);
  const today = useToday();
  return useMemo(() => computeStreak(practiceDates, today), [practiceDates, today]);
}
