import { createLesson, createProgress } from "@/domain/__tests__/progressFixtures";

import { createMemoryKeyValueStore } from "../../../dev/memoryKeyValueStore";
import { createSampleAttempt } from "../../../dev/sampleAttempt";
import type { AppStore } from "../appStore";
import { SETTINGS_KEY } from "../keys";
import type { KeyValueStore } from "../keyValueStore";
import snapshot from "./format1Snapshot.json";
import {
  blockNextWrite,
  DEFAULT_SETTINGS,
  openStore,
  readAllValues,
  readPersistedAttempts,
  STORAGE_ERROR,
} from "./storageFixtures";

let keyValueStore: KeyValueStore;
let store: AppStore;

beforeEach(async () => {
  keyValueStore = createMemoryKeyValueStore({ ...snapshot, otherLibraryKey: "value" });
  store = await openStore(keyValueStore);
});

describe("opening", () => {
  it("uses the default settings on a fresh install", async () => {
    expect((await openStore(createMemoryKeyValueStore())).getData().settings).toEqual(
      DEFAULT_SETTINGS,
    );
  });

  it("reads no attempts", async () => {
    const multiGet = jest.spyOn(keyValueStore, "multiGet");

    await openStore(keyValueStore);

    expect(multiGet.mock.calls.flat(2).join()).not.toContain("attempts");
  });
});

describe("saving", () => {
  it("persists without an explicit flush", async () => {
    const progress = createProgress(createLesson("intonation", 2), [2, 1]);

    store.saveUnfinishedLesson(progress);
    await new Promise(setImmediate);

    expect((await openStore(keyValueStore)).getData().unfinishedLesson).toEqual(progress);
  });

  it("removes a cleared unfinished lesson", async () => {
    store.saveUnfinishedLesson(null);
    await store.flushWrites();

    expect((await openStore(keyValueStore)).getData().unfinishedLesson).toBeNull();
  });

  it("keeps every attempt when the level and the grade system change", async () => {
    store.updateSettings({ level: 2, gradeSystem: "adult" });
    await store.flushWrites();

    expect(await readPersistedAttempts(keyValueStore)).toHaveLength(3);
  });

  it("accesses only the attempt's own day", async () => {
    const multiGet = jest.spyOn(keyValueStore, "multiGet");
    const multiSet = jest.spyOn(keyValueStore, "multiSet");

    store.saveAttempt(createSampleAttempt({ localDate: "2027-01-11" }));
    await store.flushWrites();

    expect(multiGet.mock.calls).toEqual([[["pitchlark:v1:attempts:2027-01-11"]]]);
    expect(multiSet.mock.calls).toEqual([
      [[["pitchlark:v1:attempts:2027-01-11", expect.any(String)]]],
    ]);
  });

  it("keeps the practice dates distinct and ascending when the clock is set back", () => {
    store.saveAttempt(createSampleAttempt({ localDate: "2027-01-09" }));
    store.saveAttempt(createSampleAttempt({ localDate: "2027-01-10" }));

    expect(store.getData().practiceDates).toEqual(["2027-01-09", "2027-01-10", "2027-01-11"]);
  });
});

describe("a slow write", () => {
  it("does not overwrite a later value", async () => {
    const write = blockNextWrite(keyValueStore);
    store.updateSettings({ level: 2 });
    await write.started;

    store.updateSettings({ level: 3 });
    await new Promise(setImmediate);
    write.release();
    await store.flushWrites();

    expect((await openStore(keyValueStore)).getData().settings.level).toBe(3);
  });

  it("does not lose an attempt that is saved meanwhile", async () => {
    const attempts = [createSampleAttempt(), createSampleAttempt()];
    const write = blockNextWrite(keyValueStore);
    store.saveAttempt(attempts[0]);
    await write.started;

    store.saveAttempt(attempts[1]);
    write.release();
    await store.flushWrites();

    expect((await readPersistedAttempts(keyValueStore)).slice(3)).toEqual(attempts);
  });
});

describe("clearing", () => {
  it("removes every key of the app and no other", async () => {
    await store.clearData();

    expect(await keyValueStore.getAllKeys()).toEqual(["otherLibraryKey"]);
  });

  it("leaves the data of a fresh install in memory", async () => {
    await store.clearData();

    expect(store.getData()).toEqual((await openStore(createMemoryKeyValueStore())).getData());
  });

  it("is not undone by a write in progress", async () => {
    const write = blockNextWrite(keyValueStore);
    store.saveAttempt(createSampleAttempt());
    await write.started;

    const cleared = store.clearData();
    write.release();
    await cleared;

    expect(await readPersistedAttempts(keyValueStore)).toEqual([]);
  });

  it("is not undone by the retry of a failed write", async () => {
    jest
      .spyOn(keyValueStore, "multiSet")
      .mockRejectedValueOnce(STORAGE_ERROR)
      .mockRejectedValueOnce(STORAGE_ERROR);
    store.updateSettings({ level: 2 });
    store.saveAttempt(createSampleAttempt());
    await store.clearData();

    const newAttempt = createSampleAttempt();
    store.saveAttempt(newAttempt);
    await store.flushWrites();

    expect(await readPersistedAttempts(keyValueStore)).toEqual([newAttempt]);
    expect(await keyValueStore.getAllKeys()).not.toContain(SETTINGS_KEY);
  });

  it("does not let a corrupt value reappear as a copy", async () => {
    await keyValueStore.multiSet([[SETTINGS_KEY, "{corrupt"]]);
    store = await openStore(keyValueStore);

    await store.clearData();
    store.updateSettings({ level: 2 });
    await store.flushWrites();

    expect(Object.values(await readAllValues(keyValueStore))).not.toContain("{corrupt");
  });

  it("rejects and keeps the data when the removal fails", async () => {
    jest.spyOn(keyValueStore, "multiRemove").mockRejectedValue(STORAGE_ERROR);

    await expect(store.clearData()).rejects.toBe(STORAGE_ERROR);
    expect(store.getData().settings.onboarded).toBe(true);
  });
});
