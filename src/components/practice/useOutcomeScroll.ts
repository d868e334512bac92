import { useEffect, useRef, type RefObject } from "react";
import type { LayoutChangeEvent, ScrollView } from "react-native";

/** Android applies a scroll command before that frame's layout, and clamps it to the old height. */
const SCROLL_DELAY_MS = 100;

interface OutcomeScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  onStatusLayout(event: LayoutChangeEvent): void;
}

/** Where Practice overflows, shows the status area while `hasOutcome`, and otherwise the sentence. */
export function useOutcomeScroll(hasOutcome: boolean): OutcomeScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const statusTopRef = useRef(0);
  useEffect(() => {
    const timer = setTimeout(
      () =>
        scrollViewRef.current?.scrollTo({
          y: hasOutcome ? statusTopRef.current : 0,
          animated: false,
        }),
      SCROLL_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [hasOutcome]);
  return {
    scrollViewRef,
    onStatusLayout({ nativeEvent }) {
      statusTopRef.current = nativeEvent.layout.y;
    },
  };
}
