import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Mascot } from "@/components/ui/Mascot";
import { getSentenceTopic, type Sentence } from "@/domain/content";
import { createModelLine, type AlignedAttempt } from "@/domain/pitchLine";
import { getWord } from "@/domain/sentenceWords";
import type { Playback } from "@/hooks/usePlayback";
import type { LiveCapture } from "@/services/liveCapture";
import { topicColors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { createChartScale, type ChartSize } from "./chartScale";
import { LearnerMarker, LiveLine, SettledLine } from "./LearnerLine";
import { ModelLayer } from "./ModelLayer";
import { Playhead } from "./Playhead";
import { WORD_LABELS_HEIGHT, WordLabels } from "./WordLabels";

const MASCOT_SIZE = 38;

/** Intonation leaves room under the line for the ending zone's label. */
const BOTTOM_INSET_BY_SECTION = { intonation: 32, rhythm: 10 };
const MIN_PLOT_HEIGHT_BY_SECTION = { intonation: 104, rhythm: 64 };

interface PitchChartProps {
  sentence: Sentence;
  playback: Playback;
  liveCapture?: LiveCapture;
  attempt?: AlignedAttempt;
}

/** The model's pitch line with its words and the learner's line. It grows to fill its parent. */
export function PitchChart({
  sentence,
  playback,
  liveCapture,
  attempt,
}: PitchChartProps): ReactElement {
  const { t } = useTranslation();
  const [size, setSize] = useState<ChartSize | null>(null);
  const modelLine = useMemo(() => createModelLine(sentence), [sentence]);
  const colorSet = topicColors[getSentenceTopic(sentence)];
  const { activeSource, positionMs } = playback;
  const isModelPlaying = activeSource === "normal" || activeSource === "slow";
  const lines = attempt ? [modelLine, attempt.line] : [modelLine];
  const scale =
    size &&
    createChartScale(
      size,
      BOTTOM_INSET_BY_SECTION[sentence.section],
      sentence.modelDurationMs,
      lines,
    );
  const description = t(`chart.description.${sentence.expectedEnding}`, {
    word: getWord(sentence, sentence.focusWordIndex),
  });

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View
        testID="pitch-plot"
        style={[styles.plot, { minHeight: MIN_PLOT_HEIGHT_BY_SECTION[sentence.section] }]}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that another covers can report a width of 0.
          if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
        }}
      >
        {scale && (
          <>
            <ModelLayer sentence={sentence} line={modelLine} scale={scale} colorSet={colorSet} />
            {liveCapture && (
              <LiveLine liveCapture={liveCapture} sentence={sentence} scale={scale} />
            )}
            {attempt && <SettledLine attempt={attempt} sentence={sentence} scale={scale} />}
            {isModelPlaying && (
              <Playhead line={modelLine} scale={scale} positionMs={positionMs}>
                <View style={styles.mascot}>
                  <Mascot size={MASCOT_SIZE} />
                </View>
              </Playhead>
            )}
            {attempt && activeSource === "attempt" && (
              <Playhead line={attempt.line} scale={scale} positionMs={positionMs}>
                <LearnerMarker />
              </Playhead>
            )}
          </>
        )}
      </View>
      <View style={styles.labels}>
        {size && (
          <WordLabels
            sentence={sentence}
            colorSet={colorSet}
            width={size.width}
            positionMs={isModelPlaying ? positionMs : null}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, gap: spacing.xxs },
  plot: { flexGrow: 1 },
  labels: { height: WORD_LABELS_HEIGHT },
  mascot: { top: -MASCOT_SIZE, left: -MASCOT_SIZE / 2 },
});
