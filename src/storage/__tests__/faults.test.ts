import * as fc from "fast-check";

import { createMemoryKeyValueStore } from "../../../dev/memoryKeyValueStore";
import { createSampleAttempt } from "../../../dev/sampleAttempt";
import type { AppStore } from "../appStore";
import {
  ENTITLEMENT_KEY,
  getAttemptsKey,
  getLessonResultKey,
  SETTINGS_KEY,
  UNFINISHED_LESSON_KEY,
} from "../keys";
import type { KeyValueStore } from "../keyValueStore";
import snapshot from "./format1Snapshot.json";
import {
  DEFAULT_SETTINGS,
  openStore,
  readAllValues,
  readPersistedAttempts,
  STORAGE_ERROR,
} from "./storageFixtures";

const TODAY = "2027-01-11";
const TODAY_KEY = getAttemptsKey(TODAY);
const SNAPSHOT_ATTEMPT_COUNT = 3;
const attempt = createSampleAttempt({ localDate: TODAY });

let keyValueStore: KeyValueStore;
let store: AppStore;

beforeEach(async () => {
  keyValueStore = createMemoryKeyValueStore(snapshot);
  store = await openStore(keyValueStore);
});

async function flushRepeatedly(flushCount: number): Promise<void> {
  for (let index = 0; index < flushCount; index++) await store.flushWrites();
}

describe("a failed write", () => {
  it("keeps the settings in memory", async () => {
    jest.spyOn(keyValueStore, "multiSet").mockRejectedValue(STORAGE_ERROR);

    store.updateSettings({ level: 2 });
    await store.flushWrites();

    expect(store.getData().settings.level).toBe(2);
  });

  it("keeps the attempt readable", async () => {
    jest.spyOn(keyValueStore, "multiSet").mockRejectedValue(STORAGE_ERROR);

    store.saveAttempt(attempt);
    await store.flushWrites();

    expect(await store.readAttempts([TODAY])).toContainEqual(attempt);
  });

  it("is retried on the next save of any record", async () => {
    jest.spyOn(keyValueStore, "multiSet").mockRejectedValueOnce(STORAGE_ERROR);
    store.saveAttempt(attempt);
    await store.flushWrites();

    store.updateSettings({ level: 2 });
    await new Promise(setImmediate);

    expect(await readPersistedAttempts(keyValueStore)).toContainEqual(attempt);
  });

  it("does not block the writes of other keys", async () => {
    jest.spyOn(keyValueStore, "multiSet").mockRejectedValueOnce(STORAGE_ERROR);

    store.updateSettings({ level: 2 });
    store.saveAttempt(attempt);
    await store.flushWrites();

    expect(await readPersistedAttempts(keyValueStore)).toContainEqual(attempt);
  });

  it("does not duplicate an attempt that it stored before rejecting", async () => {
    const { multiSet } = keyValueStore;
    jest.spyOn(keyValueStore, "multiSet").mockImplementationOnce(async (entries) => {
      await multiSet(entries);
      throw STORAGE_ERROR;
    });

    store.saveAttempt(attempt);
    await flushRepeatedly(2);

    expect(await readPersistedAttempts(keyValueStore)).toHaveLength(SNAPSHOT_ATTEMPT_COUNT + 1);
  });
});

describe("isSaveFailing", () => {
  it.each([
    [2, false],
    [3, true],
  ])("after %i failed flushes is %s", async (flushCount, expected) => {
    jest.spyOn(keyValueStore, "multiSet").mockRejectedValue(STORAGE_ERROR);

    store.saveAttempt(attempt);
    await flushRepeatedly(flushCount);

    expect(store.getData().isSaveFailing).toBe(expected);
  });

  it("counts saves of the same tick as one failure", async () => {
    jest.spyOn(keyValueStore, "multiSet").mockRejectedValue(STORAGE_ERROR);

    store.saveAttempt(attempt);
    store.updateSettings({ level: 2 });
    store.saveUnfinishedLesson(null);
    await store.flushWrites();

    expect(store.getData().isSaveFailing).toBe(false);
  });

  it("is false again once the writes succeed", async () => {
    const multiSet = jest.spyOn(keyValueStore, "multiSet").mockRejectedValue(STORAGE_ERROR);
    store.saveAttempt(attempt);
    await flushRepeatedly(3);

    multiSet.mockRestore();
    await store.flushWrites();

    expect(store.getData().isSaveFailing).toBe(false);
  });
});

describe("a failed read", () => {
  it.each(["getAllKeys", "multiGet"] as const)(
    "by %s prevents opening and changes nothing",
    async (method) => {
      jest.spyOn(keyValueStore, method).mockRejectedValueOnce(STORAGE_ERROR);

      await expect(openStore(keyValueStore)).rejects.toBe(STORAGE_ERROR);
      expect(await readAllValues(keyValueStore)).toEqual(snapshot);
    },
  );

  it("of a day is not reported as no attempts", async () => {
    jest.spyOn(keyValueStore, "multiGet").mockRejectedValueOnce(STORAGE_ERROR);

    await expect(store.readAttempts([TODAY])).rejects.toBe(STORAGE_ERROR);
  });

  it("of a day prevents that day from being overwritten", async () => {
    jest.spyOn(keyValueStore, "multiGet").mockRejectedValueOnce(STORAGE_ERROR);

    store.saveAttempt(attempt);
    await store.flushWrites();

    expect(await readAllValues(keyValueStore)).toEqual(snapshot);
  });

  it("of a day is followed by a merge with the new attempt", async () => {
    const earlierAttempts = await readPersistedAttempts(keyValueStore);
    jest.spyOn(keyValueStore, "multiGet").mockRejectedValueOnce(STORAGE_ERROR);

    store.saveAttempt(attempt);
    await flushRepeatedly(2);

    expect(await readPersistedAttempts(keyValueStore)).toEqual([...earlierAttempts, attempt]);
  });
});

describe.each(['{"truncated', '{"stars":"many"}', "null"])(
  "the corrupt value %s",
  (corruptValue) => {
    async function reopenWithValue(key: string, value: string): Promise<void> {
      await keyValueStore.multiSet([[key, value]]);
      store = await openStore(keyValueStore);
    }

    it.each([
      [SETTINGS_KEY, { settings: DEFAULT_SETTINGS }],
      [ENTITLEMENT_KEY, { entitlement: null }],
      [UNFINISHED_LESSON_KEY, { unfinishedLesson: null }],
      [getLessonResultKey("l1-intonation-1"), {}],
    ])("under %s costs only that record", async (key, expectedChanges) => {
      const intactData = store.getData();

      await reopenWithValue(key, corruptValue);

      expect(store.getData()).toEqual({ ...intactData, ...expectedChanges });
    });

    it("is copied once when its record is replaced", async () => {
      await reopenWithValue(SETTINGS_KEY, corruptValue);

      store.updateSettings({ level: 2 });
      await store.flushWrites();
      store.updateSettings({ level: 3 });
      await store.flushWrites();

      const entries = Object.entries(await readAllValues(keyValueStore));
      expect(entries.filter(([, value]) => value === corruptValue)).toEqual([
        [expect.stringMatching(/^pitchlark:v1:corrupt:settings:/), corruptValue],
      ]);
    });

    it("stays in place when the copy fails", async () => {
      await reopenWithValue(SETTINGS_KEY, corruptValue);
      jest.spyOn(keyValueStore, "multiSet").mockRejectedValueOnce(STORAGE_ERROR);

      store.updateSettings({ level: 2 });
      await store.flushWrites();

      expect((await readAllValues(keyValueStore))[SETTINGS_KEY]).toBe(corruptValue);
    });

    it("among a day's attempts costs only its own line", async () => {
      const laterAttempt = createSampleAttempt({ localDate: TODAY });

      await reopenWithValue(TODAY_KEY, `${JSON.stringify(attempt)}\n${corruptValue}`);
      store.saveAttempt(laterAttempt);
      await store.flushWrites();

      expect(await store.readAttempts([TODAY])).toEqual([attempt, laterAttempt]);
    });

    it("among a day's attempts is kept when the day is written", async () => {
      await reopenWithValue(TODAY_KEY, corruptValue);

      store.saveAttempt(attempt);
      await store.flushWrites();

      expect((await readAllValues(keyValueStore))[TODAY_KEY]?.split("\n")).toEqual([
        corruptValue,
        JSON.stringify(attempt),
      ]);
    });
  },
);

it("stores every attempt once and in order under any sequence of failures", async () => {
  const stepsArbitrary = fc.array(
    fc.record({
      failingMethod: fc.constantFrom("multiGet", "multiSet", null),
      microtaskCount: fc.nat(12),
    }),
    { maxLength: 20 },
  );

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const faultyKeyValueStore = createMemoryKeyValueStore();
      const faultyStore = await openStore(faultyKeyValueStore);
      const attempts = steps.map(() => createSampleAttempt());
      for (const [index, { failingMethod, microtaskCount }] of steps.entries()) {
        if (failingMethod)
          jest.spyOn(faultyKeyValueStore, failingMethod).mockRejectedValueOnce(STORAGE_ERROR);
        faultyStore.saveAttempt(attempts[index]);
        for (let count = 0; count < microtaskCount; count++) await Promise.resolve();
      }
      jest.restoreAllMocks();
      await faultyStore.flushWrites();

      expect(await readPersistedAttempts(faultyKeyValueStore)).toEqual(attempts);
    }),
    { seed: 1 },
  );
});
