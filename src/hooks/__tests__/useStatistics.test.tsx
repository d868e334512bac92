import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act } from "@testing-library/react-native";
import { millisecondsInMinute } from "date-fns/constants";
import type { PropsWithChildren, ReactNode } from "react";

import { getLessons, getLessonSentences } from "@/data/course";
import { createSentenceResult } from "@/domain/__tests__/progressFixtures";
import { LEVELS, PATTERNS } from "@/domain/content";
import { STORAGE_ERROR } from "@/storage/__tests__/storageFixtures";
import type { KeyValueStore } from "@/storage/keyValueStore";

import { createMemoryKeyValueStore } from "../../../dev/memoryKeyValueStore";
import { seedHistory } from "../../../dev/seedHistory";
import { seedSettings } from "../../../dev/seedSettings";
import { useBuildWeakSpotLesson } from "../useBuildWeakSpotLesson";
import { useProgressActions } from "../useProgress";
import { useResetData } from "../useResetData";
import { useStatistics } from "../useStatistics";
import { advanceTime, renderAppDataHook } from "./renderAppData";

type Routes = { Statistics: undefined; Practice: undefined };
const Stack = createNativeStackNavigator<Routes>();
const navigation = createNavigationContainerRef<Routes>();
const [, whLesson] = getLessons(1, "intonation");
const [whSentence] = getLessonSentences(whLesson);

let keyValueStore: KeyValueStore;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 23, 59) });
  keyValueStore = createMemoryKeyValueStore();
  await seedHistory(keyValueStore, "weakSpot");
});

function StatisticsRoute({ children }: PropsWithChildren): ReactNode {
  return (
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Statistics">{() => children}</Stack.Screen>
        <Stack.Screen name="Practice">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

async function renderStatistics() {
  const { result } = await renderAppDataHook(
    () => {
      const { data, isError, refetch } = useStatistics();
      return { data, isError, refetch, resetData: useResetData(), ...useProgressActions() };
    },
    { keyValueStore, InnerWrapper: StatisticsRoute },
  );
  return result;
}

describe("useStatistics", () => {
  it("derives the weak spots from the stored attempts", async () => {
    const result = await renderStatistics();

    expect(result.current.data?.weakPatterns).toEqual(["wh"]);
  });

  it("is not recomputed while another screen is focused", async () => {
    const result = await renderStatistics();
    act(() => navigation.navigate("Practice"));

    act(() => result.current.saveAttempt(whLesson, whSentence, createSentenceResult(2)));
    await advanceTime(0);

    expect(result.current.data?.patternAccuracies.wh.attemptCount).toBe(5);
  });

  it("is current on return from a lesson", async () => {
    const result = await renderStatistics();
    act(() => navigation.navigate("Practice"));
    act(() => result.current.saveAttempt(whLesson, whSentence, createSentenceResult(2)));

    act(() => navigation.goBack());
    await advanceTime(0);

    expect(result.current.data?.patternAccuracies.wh.attemptCount).toBe(6);
  });

  it("is current after midnight", async () => {
    const result = await renderStatistics();

    await advanceTime(millisecondsInMinute);
    await advanceTime(0);

    expect(result.current.data?.livelinessTrend[29].localDate).toBe("2027-01-12");
  });

  it("is empty after Reset data", async () => {
    const result = await renderStatistics();

    await act(() => result.current.resetData());
    await advanceTime(0);

    expect(result.current.data?.hasAttempts).toBe(false);
  });

  it("reports a failed read as an error", async () => {
    const result = await renderStatistics();
    jest.spyOn(keyValueStore, "multiGet").mockRejectedValue(STORAGE_ERROR);

    await act(() => result.current.refetch());
    await advanceTime(0);

    expect(result.current.isError).toBe(true);
  });
});

describe("useBuildWeakSpotLesson", () => {
  it("starts with the most recently missed sentence", async () => {
    const { result } = await renderAppDataHook(useBuildWeakSpotLesson, { keyValueStore });

    expect((await result.current("wh")).sentenceIds[0]).toBe(whLesson.sentenceIds[4]);
  });

  it.each(LEVELS)("builds 8 distinct sentences of each pattern at level %i", async (level) => {
    await seedSettings(keyValueStore, { level });
    const { result } = await renderAppDataHook(useBuildWeakSpotLesson, { keyValueStore });

    for (const pattern of PATTERNS) {
      const sentences = [...new Set(getLessonSentences(await result.current(pattern)))];
      expect(sentences).toMatchObject(Array(8).fill({ level, pattern }));
    }
  });

  it("builds a lesson when the attempts cannot be read", async () => {
    const { result } = await renderAppDataHook(useBuildWeakSpotLesson, { keyValueStore });
    jest.spyOn(keyValueStore, "multiGet").mockRejectedValue(STORAGE_ERROR);

    expect((await result.current("wh")).sentenceIds).toHaveLength(8);
  });
});
