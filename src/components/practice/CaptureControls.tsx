import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useModelActions } from "@/components/charts/useModelActions";
import { Button } from "@/components/ui/Button";
import { getSentenceTopic, type Sentence } from "@/domain/content";
import { isCaptureActive } from "@/hooks/attemptReducer";
import type { AttemptControls } from "@/hooks/useAttempt";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import type { Playback } from "@/hooks/usePlayback";
import { topicColors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { MicrophoneButton } from "./MicrophoneButton";
import { RoundButton } from "./RoundButton";

interface CaptureControlsProps {
  sentence: Sentence;
  playback: Playback;
  attempt: AttemptControls;
  /** True when an earlier reading of this sentence was scored, so that Skip becomes Next. */
  hasResult: boolean;
  onNext(): void;
}

/** The controls before a result: Play model, the microphone, Slow and Skip. */
export function CaptureControls({
  sentence,
  playback,
  attempt,
  hasResult,
  onNext,
}: CaptureControlsProps): ReactElement {
  const { t } = useTranslation();
  const modelActions = useModelActions(sentence, playback);
  const isCapturing = isCaptureActive(attempt.state);
  const isGuarded = useDoubleTapGuard(isCapturing ? "capturing" : "idle");

  // An early tap is ignored rather than disabled: TalkBack speaks a change of the disabled state.
  function toggleCapture(): void {
    if (!isCapturing) attempt.startCapture();
    else if (attempt.state.status === "capturing" && !isGuarded) attempt.finishCapture();
  }

  return (
    <View>
      <View style={styles.row}>
        <RoundButton {...modelActions.normal} disabled={isCapturing} />
        <MicrophoneButton
          isCapturing={isCapturing}
          color={topicColors[getSentenceTopic(sentence)].base}
          onPress={toggleCapture}
        />
        <RoundButton {...modelActions.slow} disabled={isCapturing} />
      </View>
      <Button
        isCompact
        variant="inverseText"
        label={t(hasResult ? "practice.next" : "practice.skip")}
        disabled={isCapturing || isGuarded}
        isDimmed={isCapturing}
        onPress={onNext}
        style={styles.skip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  skip: { alignSelf: "center", paddingHorizontal: spacing.xxl },
});
