import { createDefaultSettings } from "@/domain/settings";
import { AppStore } from "@/storage/appStore";
import type { KeyValueStore } from "@/storage/keyValueStore";

import { createFakeBilling } from "../billing.fake";
import { createMemoryKeyValueStore } from "../memoryKeyValueStore";
import { seedScenario } from "../seedScenario";

function openStore(keyValueStore: KeyValueStore): Promise<AppStore> {
  const defaultSettings = createDefaultSettings({ languageTag: "en", regionCode: null });
  return AppStore.open(keyValueStore, defaultSettings);
}

it("writes nothing without a scenario", async () => {
  const keyValueStore = createMemoryKeyValueStore();

  await seedScenario({}, keyValueStore);

  expect(await keyValueStore.getAllKeys()).toEqual([]);
});

it("completes Setup when the scenario names one setting", async () => {
  const keyValueStore = createMemoryKeyValueStore();

  await seedScenario({ language: "ja" }, keyValueStore);

  const { settings } = (await openStore(keyValueStore)).getData();
  expect(settings).toMatchObject({ explLang: "ja", level: 1, onboarded: true });
});

it("keeps a setting that was changed before a reload", async () => {
  const keyValueStore = createMemoryKeyValueStore();
  await seedScenario({ level: 2 }, keyValueStore);
  const store = await openStore(keyValueStore);
  store.updateSettings({ level: 5 });
  await store.flushWrites();

  await seedScenario({ level: 2 }, keyValueStore);

  expect((await openStore(keyValueStore)).getData().settings.level).toBe(5);
});

it("seeds a subscription that survives Reset data", async () => {
  const keyValueStore = createMemoryKeyValueStore();
  await seedScenario({ premium: true }, keyValueStore);

  await (await openStore(keyValueStore)).clearData();

  expect(await createFakeBilling({ keyValueStore }).restore()).toMatchObject({ premium: true });
});
