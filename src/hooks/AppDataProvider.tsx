import { QueryClient, QueryClientProvider, useQuery } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";

import { AppStore } from "@/storage/appStore";

import { getDeviceSettings } from "./deviceSettings";
import { AppStoreContext, useAppStore } from "./useAppStore";
import { useRefreshEntitlement } from "./useEntitlement";
import { useServices } from "./useServices";

interface AppDataProviderProps {
  /** Rendered instead of `children` when the stored data cannot be read. */
  renderLoadError: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** Renders nothing until the stored data is read, so the data hooks have no loading state. */
export function AppDataProvider(props: AppDataProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <AppStoreLoader {...props} />
    </QueryClientProvider>
  );
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default network mode would pause storage reads while the device is offline.
      queries: { networkMode: "always", retry: false, gcTime: Infinity },
      mutations: { networkMode: "always", gcTime: Infinity },
    },
  });
}

function AppStoreLoader({ renderLoadError, children }: AppDataProviderProps): ReactNode {
  const { keyValueStore } = useServices();
  const storeQuery = useQuery({
    queryKey: ["appStore"],
    queryFn: () => AppStore.open(keyValueStore, getDeviceSettings()),
    // The store holds unsaved writes, so no invalidation may replace it.
    staleTime: "static",
  });

  if (storeQuery.isPending) return null;
  if (storeQuery.isError) return renderLoadError(() => void storeQuery.refetch());
  return (
    <AppStoreContext value={storeQuery.data}>
      <AppStateEffects />
      {children}
    </AppStoreContext>
  );
}

/** Refreshes the entitlement at launch and in the foreground; retries writes on leaving it. */
function AppStateEffects(): null {
  const store = useAppStore();
  const refreshEntitlement = useRefreshEntitlement();

  useEffect(() => {
    void refreshEntitlement();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void refreshEntitlement();
      else void store.flushWrites();
    });
    return () => subscription.remove();
  }, [store, refreshEntitlement]);

  return null;
}
