import { useIsFocused } from "@react-navigation/native";
import {
  keepPreviousData,
  type QueryClient,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { Statistics } from "@/domain/statistics";
import { readStatistics } from "@/storage/attemptQueries";

import { useAppStore } from "./useAppStore";
import { useToday } from "./useToday";

export const STATISTICS_QUERY_KEY = ["statistics"];

/** Must be called in a navigator's screen. It reads attempts only while that screen is focused. */
export function useStatistics(): UseQueryResult<Statistics> {
  const store = useAppStore();
  const today = useToday();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [...STATISTICS_QUERY_KEY, today],
    queryFn: () => readStatistics(store, today),
    enabled: isFocused,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}

/** Marks the statistics as stale. A read in progress is cancelled, as it may predate the change. */
export function invalidateStatistics(queryClient: QueryClient): void {
  void queryClient.cancelQueries({ queryKey: STATISTICS_QUERY_KEY });
  void queryClient.invalidateQueries({ queryKey: STATISTICS_QUERY_KEY });
}
