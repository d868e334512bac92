import { useEffect, useRef, type RefObject } from "react";
import { AccessibilityInfo, type View } from "react-native";

import { useIsScreenReaderEnabled } from "./useIsScreenReaderEnabled";

/** Time for the native view to be mounted. */
const FOCUS_DELAY_MS = 100;

/** Moves the screen reader's focus to the returned ref's view when `shouldFocus` becomes true. */
export function useAccessibilityFocus(shouldFocus: boolean): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  useEffect(() => {
    if (!shouldFocus || !isScreenReaderEnabled) return;
    const timer = setTimeout(() => {
      if (viewRef.current) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, "focus");
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldFocus, isScreenReaderEnabled]);
  return viewRef;
}
