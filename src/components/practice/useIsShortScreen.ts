import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

/** Below this usable height, Practice uses smaller text and a compact row of controls. */
const SHORT_SCREEN_HEIGHT = 720;

export function useIsShortScreen(): boolean {
  const { height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom < SHORT_SCREEN_HEIGHT;
}
