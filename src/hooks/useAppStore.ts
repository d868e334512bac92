import { createContext, useCallback, useContext, useSyncExternalStore } from "react";

import type { AppData, AppStore } from "@/storage/appStore";

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (store === null) throw new Error("useAppStore requires an AppDataProvider");
  return store;
}

/** One field of the store's data. The component renders again only when that field changes. */
export function useAppData<Field extends keyof AppData>(field: Field): AppData[Field] {
  const store = useAppStore();
  const subscribe = useCallback((listener: () => void) => store.subscribe(listener), [store]);
  return useSyncExternalStore(subscribe, () => store.getData()[field]);
}
