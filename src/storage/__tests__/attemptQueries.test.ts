import * as fc from "fast-check";

import { PATTERNS } from "@/domain/content";
import { listLocalDates } from "@/domain/localDate";
import type { Attempt } from "@/domain/progress";
import { computeStatistics } from "@/domain/statistics";

import { createMemoryKeyValueStore } from "../../../dev/memoryKeyValueStore";
import { createSampleAttempt } from "../../../dev/sampleAttempt";
import type { AppStore } from "../appStore";
import { readPatternAttempts, readStatistics } from "../attemptQueries";
import { openStore } from "./storageFixtures";

const TODAY = "2027-01-11";

async function openStoreWithAttempts(
  attempts: Attempt[],
  keyValueStore = createMemoryKeyValueStore(),
): Promise<AppStore> {
  const store = await openStore(keyValueStore);
  attempts.forEach((attempt) => store.saveAttempt(attempt));
  await store.flushWrites();
  return store;
}

describe("readStatistics", () => {
  it("reports no attempts on a fresh install", async () => {
    expect((await readStatistics(await openStoreWithAttempts([]), TODAY)).hasAttempts).toBe(false);
  });

  it("reports attempts when the only one is an old Rhythm attempt", async () => {
    const store = await openStoreWithAttempts([
      createSampleAttempt({ pattern: null, localDate: "2026-01-01" }),
    ]);

    expect((await readStatistics(store, TODAY)).hasAttempts).toBe(true);
  });

  it("reads only the trend's days when they hold 50 attempts of each pattern", async () => {
    const attempts = listLocalDates(TODAY, 90).flatMap((localDate) =>
      [...PATTERNS, ...PATTERNS].map((pattern) => createSampleAttempt({ localDate, pattern })),
    );
    const keyValueStore = createMemoryKeyValueStore();
    const store = await openStoreWithAttempts(attempts, keyValueStore);
    const multiGet = jest.spyOn(keyValueStore, "multiGet");

    await readStatistics(store, TODAY);

    expect(multiGet.mock.calls.flat(2)).toHaveLength(30);
  });

  it("equals the statistics of the whole history", async () => {
    const attemptArbitrary = fc.record({
      localDate: fc.constantFrom(...listLocalDates("2027-01-14", 100)),
      pattern: fc.constantFrom("yesno", "yesno", "yesno", "wh", null),
      detectedEnding: fc.constantFrom("rising", "level", "none"),
      endingCorrect: fc.boolean(),
      liveliness: fc.nat(5),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(attemptArbitrary, { maxLength: 600, size: "max" }),
        async (fields) => {
          const attempts = fields.map((overrides) => createSampleAttempt(overrides));
          const store = await openStoreWithAttempts(attempts);
          attempts.sort((first, second) => first.localDate.localeCompare(second.localDate));

          expect(await readStatistics(store, TODAY)).toMatchObject(
            computeStatistics(attempts, TODAY),
          );
        },
      ),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe("readPatternAttempts", () => {
  it("stops reading once it has the last 50 attempts", async () => {
    const attempts = listLocalDates(TODAY, 100).map((localDate) =>
      createSampleAttempt({ localDate }),
    );

    const readAttempts = await readPatternAttempts(await openStoreWithAttempts(attempts), "yesno");

    expect(readAttempts.slice(-50)).toEqual(attempts.slice(-50));
    expect(readAttempts.length).toBeLessThan(60);
  });
});
