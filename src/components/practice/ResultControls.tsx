import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { createPlaybackAction, useModelActions } from "@/components/charts/useModelActions";
import { Button } from "@/components/ui/Button";
import { getMaximumSentenceStars, getSentenceTopic, type Sentence } from "@/domain/content";
import type { SentenceResult } from "@/domain/progress";
import type { AttemptControls } from "@/hooks/useAttempt";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import type { Playback } from "@/hooks/usePlayback";
import { topicColors } from "@/theme/colors";
import { sizes, spacing } from "@/theme/layout";

import { RoundButton } from "./RoundButton";
import { useIsCompactLayout } from "./useIsCompactLayout";

interface ResultControlsProps {
  sentence: Sentence;
  playback: Playback;
  attempt: AttemptControls;
  result: SentenceResult;
  canReplay: boolean;
  onNext(): void;
}

/** The controls after a result. Next is the prominent one with full stars, and otherwise Retry. */
export function ResultControls({
  sentence,
  playback,
  attempt,
  result,
  canReplay,
  onNext,
}: ResultControlsProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const isGuarded = useDoubleTapGuard("result");
  const modelActions = useModelActions(sentence, playback);
  const replayAction = createPlaybackAction(
    t("playback.attempt"),
    "account-voice",
    playback.activeSource === "attempt",
    {
      play: attempt.replayAttempt,
      stop: playback.stop,
    },
  );
  const playbackActions = [
    modelActions.normal,
    modelActions.slow,
    { ...replayAction, disabled: !canReplay },
  ];
  const hasAllStars = result.stars === getMaximumSentenceStars(sentence.section);
  const mainButtonProps = {
    colorSet: topicColors[getSentenceTopic(sentence)],
    disabled: isGuarded,
    isDimmed: false,
    style: [styles.mainButton, isCompact && styles.shortButton],
  };

  return (
    <>
      <View style={[styles.row, !isCompact && styles.roundRow]}>
        {playbackActions.map((action) =>
          isCompact ? (
            <Button
              key={action.label}
              isCompact
              variant="shaded"
              style={styles.compactAction}
              {...action}
            />
          ) : (
            <RoundButton key={action.label} {...action} />
          ),
        )}
      </View>
      <View style={styles.row}>
        <Button
          {...mainButtonProps}
          variant={hasAllStars ? "shaded" : "inverse"}
          icon="microphone"
          label={t("practice.retry")}
          onPress={attempt.startCapture}
        />
        <Button
          {...mainButtonProps}
          variant={hasAllStars ? "inverse" : "shaded"}
          icon="arrow-right"
          label={t("practice.next")}
          onPress={onNext}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  roundRow: { paddingBottom: spacing.xs },
  compactAction: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  mainButton: { flex: 1 },
  shortButton: { minHeight: sizes.touchTarget },
});
