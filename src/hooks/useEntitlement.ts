import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { type Entitlement, entitlementSchema, isPremiumActive } from "@/domain/entitlement";

import { useAppData, useAppStore } from "./useAppStore";
import { useClockValue } from "./useClockValue";
import { useServices } from "./useServices";

const REFRESH_QUERY_KEY = ["entitlementRefresh"];

/** The cached entitlement. `isPremium` turns false by itself when the grace period ends. */
export function useEntitlement(): { entitlement: Entitlement | null; isPremium: boolean } {
  const entitlement = useAppData((data) => data.entitlement);
  const isPremium = useClockValue((now) => isPremiumActive(entitlement, now));
  return { entitlement, isPremium };
}

/** Caches the result of a purchase or restore, and cancels any refresh that started before it. */
export function useSaveEntitlement(): (entitlement: Entitlement) => void {
  const store = useAppStore();
  const queryClient = useQueryClient();
  return useCallback(
    (entitlement) => {
      void queryClient.cancelQueries({ queryKey: REFRESH_QUERY_KEY });
      store.saveEntitlement(entitlement);
    },
    [store, queryClient],
  );
}

/** Caches Billing's entitlement, superseding an earlier refresh. A failure changes nothing. */
export function useRefreshEntitlement(): () => Promise<void> {
  const { billing } = useServices();
  const store = useAppStore();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    await queryClient.cancelQueries({ queryKey: REFRESH_QUERY_KEY });
    await queryClient.prefetchQuery({
      queryKey: REFRESH_QUERY_KEY,
      queryFn: async ({ signal }) => {
        const entitlement = entitlementSchema.parse(await billing.getEntitlement());
        if (!signal.aborted) store.saveEntitlement(entitlement);
        return entitlement;
      },
    });
  }, [billing, store, queryClient]);
}
