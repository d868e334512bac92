import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import type { Sentence } from "@/domain/content";
import { colors, type ColorSet } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { layOutLabels, type ChartLabel } from "./labelLayout";

export const WORD_LABELS_HEIGHT = 24;

interface WordLabelsProps {
  sentence: Sentence;
  colorSet: ColorSet;
  width: number;
  /** The model's playback position, or null while the model is silent. */
  positionMs: SharedValue<number> | null;
}

/** The words under their part of the line. They repeat the sentence above, so they do not scale. */
export function WordLabels({
  sentence,
  colorSet,
  width,
  positionMs,
}: WordLabelsProps): ReactElement {
  const { fontSize, labels } = useMemo(() => layOutLabels(sentence, width), [sentence, width]);
  return (
    <View style={StyleSheet.absoluteFill}>
      {labels.map((label) => (
        <View key={label.startMs} style={[styles.label, { left: label.left, width: label.width }]}>
          {positionMs && (
            <LabelHighlight label={label} color={colorSet.soft} positionMs={positionMs} />
          )}
          <AppText
            testID="chart-label"
            language="en"
            allowFontScaling={false}
            numberOfLines={1}
            align="center"
            weight={label.hasFocusWord ? 800 : 700}
            color={label.hasFocusWord ? colorSet.strong : colors.secondaryText}
            style={[styles.text, { fontSize }]}
          >
            {label.text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface LabelHighlightProps {
  label: ChartLabel;
  color: string;
  positionMs: SharedValue<number>;
}

function LabelHighlight({
  label: { startMs, endMs },
  color,
  positionMs,
}: LabelHighlightProps): ReactElement {
  const visibility = useAnimatedStyle(() => ({
    opacity: positionMs.get() >= startMs && positionMs.get() < endMs ? 1 : 0,
  }));
  return <Animated.View style={[styles.highlight, { backgroundColor: color }, visibility]} />;
}

const styles = StyleSheet.create({
  label: { position: "absolute", height: WORD_LABELS_HEIGHT, justifyContent: "center" },
  // The margin absorbs pixel rounding, which would otherwise truncate a label that just fits.
  text: { maxWidth: "200%", marginHorizontal: -spacing.xxs },
  highlight: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -spacing.xs,
    right: -spacing.xs,
    borderRadius: spacing.sm,
  },
});
