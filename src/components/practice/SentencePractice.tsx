import { useEffect, useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/ui/Screen";
import { getSentenceTopic, type Sentence } from "@/domain/content";
import { alignAttempt } from "@/domain/pitchLine";
import type { LessonProgress, SentenceResult } from "@/domain/progress";
import { isCaptureActive } from "@/hooks/attemptReducer";
import { useAttempt } from "@/hooks/useAttempt";
import { usePlayback } from "@/hooks/usePlayback";
import { useRootNavigation } from "@/navigation/routes";
import { topicColors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { CaptureControls } from "./CaptureControls";
import { ChartCard } from "./ChartCard";
import { PracticeHeader } from "./PracticeHeader";
import { PracticeStatus } from "./PracticeStatus";
import { ResultControls } from "./ResultControls";
import { SentenceHeading } from "./SentenceHeading";
import { useOpeningModel } from "./useOpeningModel";
import { useOutcomeScroll } from "./useOutcomeScroll";

interface SentencePracticeProps {
  sentence: Sentence;
  sentenceIndex: number;
  progress: LessonProgress;
  onResult(result: SentenceResult): void;
  onNext(): void;
}

/** Listen, say it and see the result, for one sentence. Unmounting releases all of its audio. */
export function SentencePractice({
  sentence,
  sentenceIndex,
  progress,
  onResult,
  onNext,
}: SentencePracticeProps): ReactElement {
  const navigation = useRootNavigation();
  const playback = usePlayback();
  const attempt = useAttempt({ sentence, playback, onResult });
  const { state } = attempt;
  const isCapturing = isCaptureActive(state);
  const scoredAttempt = state.status === "scored" ? state.attempt : undefined;
  const alignedAttempt = useMemo(
    () =>
      scoredAttempt && alignAttempt(scoredAttempt.analysis, scoredAttempt.score.rhythm, sentence),
    [scoredAttempt, sentence],
  );
  const topic = getSentenceTopic(sentence);

  useOpeningModel(sentence, playback, state.status === "ready");

  // A grip on the phone's edge must not start the iOS back gesture and cancel the capture.
  useEffect(() => {
    if (!isCapturing) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isCapturing]);

  const { scrollViewRef, onStatusLayout } = useOutcomeScroll(
    state.status === "scored" || state.status === "failed" || playback.hasFailed,
  );

  const controlProps = { sentence, playback, attempt, onNext };
  return (
    <Screen
      backgroundColor={topicColors[topic].base}
      scrollViewRef={scrollViewRef}
      contentStyle={styles.content}
      header={<PracticeHeader progress={progress} sentenceIndex={sentenceIndex} topic={topic} />}
      footer={
        state.status === "scored" ? (
          <ResultControls
            {...controlProps}
            result={state.attempt.score.result}
            canReplay={state.canReplay}
          />
        ) : (
          <CaptureControls {...controlProps} hasResult={sentence.id in progress.bestResults} />
        )
      }
    >
      <SentenceHeading sentence={sentence} hasResult={scoredAttempt !== undefined} />
      <ChartCard
        sentence={sentence}
        playback={playback}
        state={state}
        alignedAttempt={alignedAttempt}
      />
      <View style={styles.content} onLayout={onStatusLayout}>
        <PracticeStatus
          sentence={sentence}
          state={state}
          alignedAttempt={alignedAttempt}
          hasPlaybackFailed={playback.hasFailed}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
