import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

/** Below this usable height, Practice uses smaller text and a compact row of controls. */
const COMPACT_LAYOUT_HEIGHT = 720;

export function useIsCompactLayout(): boolean {
  const { height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom < COMPACT_LAYOUT_HEIGHT;
}
