import { formatLocalDate } from "@/domain/localDate";
import type { Statistics } from "@/domain/statistics";
import { openStore, readAllValues } from "@/storage/__tests__/storageFixtures";
import { readStatistics } from "@/storage/attemptQueries";

import { createMemoryKeyValueStore } from "../memoryKeyValueStore";
import { HISTORY_NAMES, type HistoryName, seedHistory } from "../seedHistory";
import { seedSettings } from "../seedSettings";

async function readSeededStatistics(name: HistoryName): Promise<Statistics> {
  const keyValueStore = createMemoryKeyValueStore();
  await seedHistory(keyValueStore, name);
  return readStatistics(await openStore(keyValueStore), formatLocalDate(new Date()));
}

describe("seedHistory", () => {
  it.each(HISTORY_NAMES)("writes readable attempts for %s", async (name) => {
    const { livelinessTrend } = await readSeededStatistics(name);

    expect(livelinessTrend.some((day) => day.meanLivelinessSemitones !== null)).toBe(true);
  });

  it("writes exactly 5 wrong wh- attempts for weakSpot", async () => {
    const { patternAccuracies } = await readSeededStatistics("weakSpot");

    expect(patternAccuracies.wh).toEqual({ attemptCount: 5, correctCount: 0, accuracy: 0 });
  });

  it("writes one weak spot for month", async () => {
    expect((await readSeededStatistics("month")).weakPatterns).toEqual(["wh"]);
  });

  it("writes an improving trend for month", async () => {
    const { livelinessTrend } = await readSeededStatistics("month");

    expect(livelinessTrend[0].meanLivelinessSemitones).toBeLessThan(2);
    expect(livelinessTrend[29].meanLivelinessSemitones).toBeGreaterThan(2);
  });

  it("leaves an existing history unchanged", async () => {
    const keyValueStore = createMemoryKeyValueStore();
    await seedHistory(keyValueStore, "one");
    const values = await readAllValues(keyValueStore);

    await seedHistory(keyValueStore, "month");

    expect(await readAllValues(keyValueStore)).toEqual(values);
  });
});

describe("seedSettings", () => {
  it("applies different settings over the stored ones", async () => {
    const keyValueStore = createMemoryKeyValueStore();
    await seedSettings(keyValueStore, { level: 3 });

    await seedSettings(keyValueStore, { explLang: "ja" });

    expect((await openStore(keyValueStore)).getData().settings).toMatchObject({
      level: 3,
      explLang: "ja",
    });
  });

  it("keeps a change made in the app when it is repeated", async () => {
    const keyValueStore = createMemoryKeyValueStore();
    await seedSettings(keyValueStore, { level: 3 });
    const store = await openStore(keyValueStore);
    store.updateSettings({ level: 5 });
    await store.flushWrites();

    await seedSettings(keyValueStore, { level: 3 });

    expect((await openStore(keyValueStore)).getData().settings.level).toBe(5);
  });
});
