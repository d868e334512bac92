import { millisecondsInMinute } from "date-fns/constants";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Calls `listener` at the start of each minute, and when the app's state changes. */
function subscribeToClock(listener: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    timeout = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }
  scheduleTick();
  const subscription = AppState.addEventListener("change", listener);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

/** A value derived from the current time. The component renders again only when it changes. */
export function useClockValue<Value extends string | boolean>(
  deriveValue: (now: Date) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => deriveValue(new Date()));
}
