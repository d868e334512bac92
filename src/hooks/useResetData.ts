import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useAppStore } from "./useAppStore";
import { useRefreshEntitlement } from "./useEntitlement";
import { STATISTICS_QUERY_KEY } from "./useStatistics";

/** Erases all stored data, which returns the app to Setup. Rejects if the data remains. */
export function useResetData(): () => Promise<void> {
  const store = useAppStore();
  const queryClient = useQueryClient();
  const refreshEntitlement = useRefreshEntitlement();
  return useCallback(async () => {
    await store.clearData();
    void queryClient.resetQueries({ queryKey: STATISTICS_QUERY_KEY });
    void refreshEntitlement();
  }, [store, queryClient, refreshEntitlement]);
}
