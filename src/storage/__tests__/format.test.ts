import { createMemoryKeyValueStore } from "../../../dev/memoryKeyValueStore";
import { readStatistics } from "../attemptQueries";
import snapshot from "./format1Snapshot.json";
import { openStore, readAllValues, readPersistedAttempts } from "./storageFixtures";

// The snapshot stands for installed apps. A change that breaks it needs a new format version.
describe("the snapshot of format 1", () => {
  it("opens with every record", async () => {
    const store = await openStore(createMemoryKeyValueStore(snapshot));

    expect(store.getData()).toMatchObject({
      settings: {
        gradeSystem: "hk",
        level: 4,
        accent: "uk",
        slowDefault: true,
        explLang: "ja",
        onboarded: true,
      },
      lessonResults: { "l1-rhythm-1": { bestStars: 2 } },
      unfinishedLesson: { lesson: { id: "l1-intonation-1" }, nextSentenceIndex: 1 },
      entitlement: { premium: true, plan: "annual" },
      practiceDates: ["2027-01-10", "2027-01-11"],
    });
  });

  it("yields every attempt in order", async () => {
    const attempts = await readPersistedAttempts(createMemoryKeyValueStore(snapshot));

    expect(attempts.map((attempt) => attempt.detectedEnding)).toEqual([
      "falling",
      "level",
      "rising",
    ]);
  });

  it("yields its accuracy when it is older than the trend", async () => {
    const store = await openStore(createMemoryKeyValueStore(snapshot));

    expect((await readStatistics(store, "2028-01-01")).patternAccuracies.yesno.accuracy).toBe(0.5);
  });

  it("equals what the app writes for the same data", async () => {
    const sourceKeyValueStore = createMemoryKeyValueStore(snapshot);
    const data = (await openStore(sourceKeyValueStore)).getData();
    const keyValueStore = createMemoryKeyValueStore();
    const store = await openStore(keyValueStore);

    store.updateSettings(data.settings);
    store.saveLessonResult(data.lessonResults["l1-rhythm-1"]);
    store.saveUnfinishedLesson(data.unfinishedLesson);
    store.saveEntitlement(data.entitlement!);
    (await readPersistedAttempts(sourceKeyValueStore)).forEach((attempt) =>
      store.saveAttempt(attempt),
    );
    await store.flushWrites();

    expect(await readAllValues(keyValueStore)).toEqual(snapshot);
  });
});

describe("data of a newer format", () => {
  it.each(["pitchlark:v2:settings", "pitchlark:v10:settings"])(
    "such as %s is refused and left unchanged",
    async (key) => {
      const values = { ...snapshot, [key]: "{}" };
      const keyValueStore = createMemoryKeyValueStore(values);

      await expect(openStore(keyValueStore)).rejects.toThrow(key);
      expect(await readAllValues(keyValueStore)).toEqual(values);
    },
  );
});
