import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { Text } from "react-native";

import snapshot from "@/storage/__tests__/format1Snapshot.json";
import { openStore, STORAGE_ERROR } from "@/storage/__tests__/storageFixtures";

import { createMemoryKeyValueStore } from "../../../dev/memoryKeyValueStore";
import { useEntitlement } from "../useEntitlement";
import { useIsSaveFailing } from "../useIsSaveFailing";
import { useResetData } from "../useResetData";
import { useSettings, useUpdateSettings } from "../useSettings";
import { advanceTime, changeAppState, createWrapper, renderAppDataHook } from "./renderAppData";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "zh-Hant-TW", regionCode: "TW" }],
}));

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 12) }));
afterEach(() => onlineManager.setOnline(true));

function LevelText(): ReactNode {
  return <Text>Level {useSettings().level}</Text>;
}

function useDataHooks() {
  return {
    settings: useSettings(),
    updateSettings: useUpdateSettings(),
    isSaveFailing: useIsSaveFailing(),
    resetData: useResetData(),
    ...useEntitlement(),
  };
}

describe("loading", () => {
  it("renders nothing before the stored settings", async () => {
    render(<LevelText />, {
      wrapper: createWrapper({ keyValueStore: createMemoryKeyValueStore(snapshot) }),
    });

    expect(screen.toJSON()).toBeNull();
    expect(await screen.findByText("Level 4")).toBeOnTheScreen();
  });

  it("works offline", async () => {
    onlineManager.setOnline(false);

    render(<LevelText />, { wrapper: createWrapper({}) });

    expect(await screen.findByText("Level 1")).toBeOnTheScreen();
  });

  it("recovers from a failed read on retry", async () => {
    const keyValueStore = createMemoryKeyValueStore(snapshot);
    jest.spyOn(keyValueStore, "multiGet").mockRejectedValueOnce(STORAGE_ERROR);
    render(<LevelText />, { wrapper: createWrapper({ keyValueStore }) });

    fireEvent.press(await screen.findByRole("button", { name: "Retry" }));

    expect(await screen.findByText("Level 4")).toBeOnTheScreen();
  });
});

describe("settings", () => {
  it("follow the device locale before Setup", async () => {
    const { result } = await renderAppDataHook(useSettings);

    expect(result.current).toMatchObject({
      explLang: "zhHant",
      gradeSystem: "tw",
      onboarded: false,
    });
  });

  it("apply successive changes in the same tick", async () => {
    const { result } = await renderAppDataHook(useDataHooks);

    act(() => {
      result.current.updateSettings({ level: 3 });
      result.current.updateSettings({ accent: "uk" });
    });

    expect(result.current.settings).toMatchObject({ level: 3, accent: "uk" });
  });
});

describe("a failed write", () => {
  it("is retried on backgrounding", async () => {
    const keyValueStore = createMemoryKeyValueStore();
    const { result } = await renderAppDataHook(useDataHooks, { keyValueStore });
    jest.spyOn(keyValueStore, "multiSet").mockRejectedValueOnce(STORAGE_ERROR);
    act(() => result.current.updateSettings({ level: 3 }));
    await advanceTime(0);

    await changeAppState("background");

    expect((await openStore(keyValueStore)).getData().settings.level).toBe(3);
  });

  it("is reported only from the third failure in a row", async () => {
    const keyValueStore = createMemoryKeyValueStore();
    const { result } = await renderAppDataHook(useDataHooks, { keyValueStore });
    jest.spyOn(keyValueStore, "multiSet").mockRejectedValue(STORAGE_ERROR);

    const reports = [];
    for (const level of [2, 3, 4] as const) {
      act(() => result.current.updateSettings({ level }));
      await advanceTime(0);
      reports.push(result.current.isSaveFailing);
    }

    expect(reports).toEqual([false, false, true]);
  });
});

describe("useResetData", () => {
  it("returns to Setup", async () => {
    const { result } = await renderAppDataHook(useDataHooks, {
      keyValueStore: createMemoryKeyValueStore(snapshot),
    });

    await act(() => result.current.resetData());

    expect(result.current.settings.onboarded).toBe(false);
  });

  it("recovers the subscription from Billing", async () => {
    const getEntitlement = async () => JSON.parse(snapshot["pitchlark:v1:entitlement"]);
    const { result } = await renderAppDataHook(useDataHooks, { getEntitlement });

    await act(() => result.current.resetData());
    await advanceTime(0);

    expect(result.current.isPremium).toBe(true);
  });

  it("rejects when the keys cannot be removed", async () => {
    const keyValueStore = createMemoryKeyValueStore(snapshot);
    const { result } = await renderAppDataHook(useResetData, { keyValueStore });
    jest.spyOn(keyValueStore, "multiRemove").mockRejectedValue(STORAGE_ERROR);

    await expect(result.current()).rejects.toBe(STORAGE_ERROR);
  });
});
