import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import type { Sentence } from "@/domain/content";
import { useIsScreenReaderEnabled } from "@/hooks/useIsScreenReaderEnabled";
import type { Playback } from "@/hooks/usePlayback";
import { useSettings } from "@/hooks/useSettings";
import { useRootNavigation } from "@/navigation/routes";

/** Time for the screen's transition to end, so that the learner sees the line before it is played. */
const OPENING_DELAY_MS = 350;

/** Plays the model once after mount, unless a screen reader is on or the learner has already acted. */
export function useOpeningModel(sentence: Sentence, playback: Playback, isReady: boolean): void {
  const navigation = useRootNavigation();
  const { accent, slowDefault } = useSettings();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  const playModel = useEffectEvent(() => {
    const isVisible = navigation.isFocused() && AppState.currentState !== "background";
    const isIdle = isReady && playback.activeSource === null;
    if (isVisible && isIdle && !isScreenReaderEnabled) {
      playback.playModel(sentence, accent, slowDefault ? "slow" : "normal");
    }
  });
  useEffect(() => {
    const timer = setTimeout(() => playModel(), OPENING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
