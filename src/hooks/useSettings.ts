import { useCallback } from "react";

import type { Settings } from "@/domain/settings";

import { useAppData, useAppStore } from "./useAppStore";

/** Before Setup, these are the defaults for the device's locale, with `onboarded` false. */
export function useSettings(): Settings {
  return useAppData((data) => data.settings);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const store = useAppStore();
  return useCallback((changes) => store.updateSettings(changes), [store]);
}
