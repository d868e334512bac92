import { act, renderHook, type RenderHookResult, waitFor } from "@testing-library/react-native";
import type { ComponentType, PropsWithChildren, ReactNode } from "react";
import { Fragment } from "react";
import { AppState, type AppStateStatus, Text } from "react-native";

import { type Billing, BillingError } from "@/services/billing";
import type { KeyValueStore } from "@/storage/keyValueStore";

import { createMemoryKeyValueStore } from "../../../dev/memoryKeyValueStore";
import { AppDataProvider } from "../AppDataProvider";
import { type Services, ServicesContext } from "../useServices";

interface AppDataOptions {
  keyValueStore?: KeyValueStore;
  /** By default the store is unreachable. */
  getEntitlement?: Billing["getEntitlement"];
  /** Rendered between the provider and the hook. */
  InnerWrapper?: ComponentType<PropsWithChildren>;
}

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

export function createWrapper({
  keyValueStore = createMemoryKeyValueStore(),
  getEntitlement = () => Promise.reject(new BillingError("offline")),
  InnerWrapper = Fragment,
}: AppDataOptions): ComponentType<PropsWithChildren> {
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const services = { keyValueStore, billing: { getEntitlement } } as Services;
  return function Wrapper({ children }): ReactNode {
    return (
      <ServicesContext value={services}>
        <AppDataProvider
          renderLoadError={(retry) => (
            <Text role="button" onPress={retry}>
              Retry
            </Text>
          )}
        >
          <InnerWrapper>{children}</InnerWrapper>
        </AppDataProvider>
      </ServicesContext>
    );
  };
}

/** Renders `useResult` inside AppDataProvider, and resolves once the stored data is read. */
export async function renderAppDataHook<Result>(
  useResult: () => Result,
  options: AppDataOptions = {},
): Promise<RenderHookResult<Result, unknown>> {
  const hook = renderHook(useResult, { wrapper: createWrapper(options) });
  await waitFor(() => expect(hook.result.current).not.toBeNull());
  await advanceTime(0);
  return hook;
}

/** Requires fake timers. Also settles pending promises and query notifications. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs + 1));
}

export async function changeAppState(appState: AppStateStatus): Promise<void> {
  act(() => appStateListeners.forEach((listener) => listener(appState)));
  await advanceTime(0);
}
