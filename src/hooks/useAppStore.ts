import { createContext, useCallback, useContext, useSyncExternalStore } from "react";

import type { AppData, AppStore } from "@/storage/appStore";

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (store === null) throw new Error("useAppStore requires an AppDataProvider");
  return store;
}

/** `select` must return a primitive or a stored object. The component renders when that changes. */
export function useAppData<Value>(select: (data: AppData) => Value): Value {
  const store = useAppStore();
  const subscribe = useCallback((listener: () => void) => store.subscribe(listener), [store]);
  return useSyncExternalStore(subscribe, () => select(store.getData()));
}
