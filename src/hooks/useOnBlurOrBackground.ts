import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { AppState } from "react-native";

/** Calls `callback`, which must be stable, when the screen loses focus, unmounts or is backgrounded. */
export function useOnBlurOrBackground(callback: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener("change", (status) => {
        if (status === "background") callback();
      });
      return () => {
        subscription.remove();
        callback();
      };
    }, [callback]),
  );
}
