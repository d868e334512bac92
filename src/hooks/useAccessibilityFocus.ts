import { useEffect, useRef, type RefObject } from "react";
import { AccessibilityInfo, type View } from "react-native";

import { useIsScreenReaderEnabled } from "./useIsScreenReaderEnabled";

/** Moves the screen reader's focus to the returned ref's view when `shouldFocus` becomes true. */
export function useAccessibilityFocus(shouldFocus: boolean): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  useEffect(() => {
    if (shouldFocus && isScreenReaderEnabled && viewRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(viewRef.current, "focus");
    }
  }, [shouldFocus, isScreenReaderEnabled]);
  return viewRef;
}
