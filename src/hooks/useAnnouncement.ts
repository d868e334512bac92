import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** A change of screen often moves the reader's focus, which would cut an announcement off. */
const ANNOUNCEMENT_DELAY_MS = 400;

/** Has a screen reader speak `message` after mount and whenever it changes. Null is silent. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
