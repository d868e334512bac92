import type { Attempt } from "@/domain/progress";
import { createDefaultSettings } from "@/domain/settings";

import { AppStore } from "../appStore";
import type { KeyValueStore } from "../keyValueStore";

export const DEFAULT_SETTINGS = createDefaultSettings({ languageTag: "en", regionCode: null });
export const STORAGE_ERROR = new Error("Injected storage failure");

export function openStore(keyValueStore: KeyValueStore): Promise<AppStore> {
  return AppStore.open(keyValueStore, DEFAULT_SETTINGS);
}

export async function readAllValues(
  keyValueStore: KeyValueStore,
): Promise<Record<string, string | null>> {
  return Object.fromEntries(await keyValueStore.multiGet(await keyValueStore.getAllKeys()));
}

/** The attempts that the app finds after a restart. */
export async function readPersistedAttempts(keyValueStore: KeyValueStore): Promise<Attempt[]> {
  const store = await openStore(keyValueStore);
  return store.readAttempts(store.getData().practiceDates);
}

/** Blocks the next write until `release` is called. `started` resolves when that write begins. */
export function blockNextWrite(keyValueStore: KeyValueStore): {
  started: Promise<void>;
  release: () => void;
} {
  const { multiSet } = keyValueStore;
  let release = (): void => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const started = new Promise<void>((resolve) => {
    jest.spyOn(keyValueStore, "multiSet").mockImplementationOnce(async (entries) => {
      resolve();
      await released;
      await multiSet(entries);
    });
  });
  return { started, release };
}
