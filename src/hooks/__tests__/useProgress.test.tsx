import { act } from "@testing-library/react-native";
import { millisecondsInMinute } from "date-fns/constants";

import { getLessons, getLessonSentences } from "@/data/course";
import { createProgress, createSentenceResult } from "@/domain/__tests__/progressFixtures";
import { readPersistedAttempts } from "@/storage/__tests__/storageFixtures";

import { createMemoryKeyValueStore } from "../../../dev/memoryKeyValueStore";
import { seedHistory } from "../../../dev/seedHistory";
import { useLessonResults, useProgressActions, useUnfinishedLesson } from "../useProgress";
import { useStreak } from "../useStreak";
import { advanceTime, changeAppState, renderAppDataHook } from "./renderAppData";

const [lesson] = getLessons(1, "intonation");
const [sentence] = getLessonSentences(lesson);

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 23, 59) }));

function useProgressHooks() {
  return {
    actions: useProgressActions(),
    lessonResults: useLessonResults(),
    unfinishedLesson: useUnfinishedLesson(),
    streak: useStreak(),
  };
}

describe("useProgressActions", () => {
  it("stores an attempt with an id, the time and the local date", async () => {
    const keyValueStore = createMemoryKeyValueStore();
    const { result } = await renderAppDataHook(useProgressActions, { keyValueStore });
    const createdAt = new Date().toISOString();

    act(() => result.current.saveAttempt(lesson, sentence, createSentenceResult(2)));
    await advanceTime(0);

    expect(await readPersistedAttempts(keyValueStore)).toEqual([
      {
        ...createSentenceResult(2),
        id: expect.stringMatching(/^[0-9a-f-]{36}$/),
        sentenceId: sentence.id,
        lessonId: lesson.id,
        pattern: "yesno",
        createdAt,
        localDate: "2027-01-11",
      },
    ]);
  });

  it("restores the unfinished lesson after a restart", async () => {
    const keyValueStore = createMemoryKeyValueStore();
    const firstRun = await renderAppDataHook(useProgressActions, { keyValueStore });
    act(() => firstRun.result.current.saveUnfinishedLesson(createProgress(lesson, [2, 1])));
    await advanceTime(0);
    firstRun.unmount();

    const { result } = await renderAppDataHook(useProgressHooks, { keyValueStore });

    expect(result.current.unfinishedLesson).toEqual(createProgress(lesson, [2, 1]));
  });

  it("replaces the unfinished lesson with its result on completion", async () => {
    const { result } = await renderAppDataHook(useProgressHooks);
    act(() => result.current.actions.saveUnfinishedLesson(createProgress(lesson, [2])));

    act(() => result.current.actions.completeLesson(createProgress(lesson, [2, 1])));

    expect(result.current).toMatchObject({
      unfinishedLesson: null,
      lessonResults: { [lesson.id]: { bestStars: 3 } },
    });
  });

  it("keeps its identity when the data changes", async () => {
    const { result } = await renderAppDataHook(useProgressHooks);
    const { actions } = result.current;

    act(() => actions.saveUnfinishedLesson(createProgress(lesson, [2])));

    expect(result.current.actions).toBe(actions);
  });
});

describe("useStreak", () => {
  async function renderTwoDayStreak() {
    const keyValueStore = createMemoryKeyValueStore();
    await seedHistory(keyValueStore, "twoDays");
    return renderAppDataHook(useStreak, { keyValueStore });
  }

  it("counts an attempt in the same tick", async () => {
    const { result } = await renderAppDataHook(useProgressHooks);

    act(() => result.current.actions.saveAttempt(lesson, sentence, createSentenceResult(0)));

    expect(result.current.streak.currentDayCount).toBe(1);
  });

  it("moves to the new day at midnight", async () => {
    const { result } = await renderTwoDayStreak();

    await advanceTime(millisecondsInMinute);

    expect(result.current.lastSevenDays[6]).toEqual({ localDate: "2027-01-12", practised: false });
  });

  it("is broken on return to the foreground after a day without practice", async () => {
    const { result } = await renderTwoDayStreak();

    jest.setSystemTime(new Date(2027, 0, 13, 8));
    await changeAppState("active");

    expect(result.current).toMatchObject({ currentDayCount: 0, bestDayCount: 2 });
  });

  it("holds when the clock is set back a day", async () => {
    const { result } = await renderTwoDayStreak();

    jest.setSystemTime(new Date(2027, 0, 10, 8));
    await changeAppState("active");

    expect(result.current.currentDayCount).toBe(2);
  });
});
