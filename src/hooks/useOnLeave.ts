import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { AppState } from "react-native";

/** Calls `onLeave`, which must be stable, when the screen loses focus, unmounts or is backgrounded. */
export function useOnLeave(onLeave: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener("change", (status) => {
        if (status === "background") onLeave();
      });
      return () => {
        subscription.remove();
        onLeave();
      };
    }, [onLeave]),
  );
}
