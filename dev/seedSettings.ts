import { createDefaultSettings, type Settings } from "@/domain/settings";
import { AppStore } from "@/storage/appStore";
import { SETTINGS_KEY } from "@/storage/keys";
import type { KeyValueStore } from "@/storage/keyValueStore";

export const BASE_SETTINGS: Settings = {
  ...createDefaultSettings({ languageTag: "en", regionCode: null }),
  onboarded: true,
};

/** Holds the last argument of `seedSettings`. Reset data removes it with the app's own keys. */
const SEEDED_SETTINGS_KEY = `${SETTINGS_KEY}:seed`;

/**
 * Applies `settings` over the stored ones, or over English defaults with Setup completed. A repeated
 * call with the same `settings` does nothing, so a reload keeps changes made in the app.
 */
export async function seedSettings(
  keyValueStore: KeyValueStore,
  settings: Partial<Settings>,
): Promise<void> {
  const [[, previousSeed]] = await keyValueStore.multiGet([SEEDED_SETTINGS_KEY]);
  if (previousSeed === JSON.stringify(settings)) return;
  const store = await AppStore.open(keyValueStore, BASE_SETTINGS);
  store.updateSettings(settings);
  await store.flushWrites();
  await keyValueStore.multiSet([[SEEDED_SETTINGS_KEY, JSON.stringify(settings)]]);
}
