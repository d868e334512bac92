import { useWindowDimensions } from "react-native";

const SHORT_WINDOW_HEIGHT = 620;

/** True on the smallest phones, where decoration would push a screen's choices out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
