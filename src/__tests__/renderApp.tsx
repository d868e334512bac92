import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { App } from "@/App";

import { createFakeBilling } from "../../dev/billing.fake";
import { createMemoryKeyValueStore } from "../../dev/memoryKeyValueStore";
import { createFakeMicrophone } from "../../dev/microphone.fake";
import { createFakePlayback } from "../../dev/playback.fake";
import { seedHistory } from "../../dev/seedHistory";
import { seedSettings } from "../../dev/seedSettings";

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => {
    const entry = { listener };
    appStateListeners.add(entry);
    return { remove: () => appStateListeners.delete(entry) };
  });
});

/** Runs the fake timers for `durationMs`, and the promises that they start. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function changeAppState(status) {
  AppState.currentState = status;
  await act(async () => [...appStateListeners].forEach(({ listener }) => listener(status)));
}

export function countAppStateListeners() {
  return appStateListeners.size;
}

/** Presses the control and lets half a second pass, as between two deliberate taps. */
export async function pressControl(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
  await advanceTime(500);
}

/**
 * Renders the whole app with fake services and fake timers, and returns the services.
 * `settings: null` is a fresh install; otherwise Setup is complete. `history` names a seeded
 * history. Any other option replaces the service of that name.
 */
export async function renderApp({ settings = {}, history, premium = false, ...overrides } = {}) {
  const services = {
    microphone: createFakeMicrophone(),
    playback: createFakePlayback(),
    billing: createFakeBilling(),
    keyValueStore: createMemoryKeyValueStore(),
    moreAppLinks: [],
    isScreenReaderEnabled: async () => false,
    ...overrides,
  };
  if (settings) await seedSettings(services.keyValueStore, settings);
  if (history) await seedHistory(services.keyValueStore, history);
  if (premium) await services.billing.grantSubscription("annual");
  render(<App services={services} />);
  await advanceTime();
  await advanceTime(100);
  return services;
}
