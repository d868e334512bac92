import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type DimensionValue } from "react-native";

import type { TimeRange } from "@/analysis/types";
import { HORIZONTAL_INSET } from "@/components/charts/chartScale";
import { AppText } from "@/components/ui/AppText";
import type { IconName } from "@/components/ui/Icon";
import { IconDisc } from "@/components/ui/IconDisc";
import type { Sentence } from "@/domain/content";
import {
  getPauseMarks,
  getPhraseRanges,
  type PauseStatus,
  type RhythmAttempt,
} from "@/domain/pauseMarks";
import { colors, topicColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";
import { MAX_CHART_FONT_SCALE } from "@/theme/typography";

const BAR_HEIGHT = 10;
const MARK_SIZE = 20;
const LEGEND_MARK_SIZE = 16;

const APPEARANCE_BY_STATUS: Record<PauseStatus, { icon: IconName; color: string }> = {
  expected: { icon: "pause", color: topicColors.rhythm.strong },
  matched: { icon: "check-bold", color: colors.success },
  missed: { icon: "close-thick", color: colors.warning },
  extra: { icon: "plus-thick", color: colors.secondaryText },
};

interface PauseTimelineProps {
  sentence: Sentence;
  attempt: RhythmAttempt | null;
}

/** The model's and the learner's phrases as bars under the chart, with a mark on each pause. */
export function PauseTimeline({ sentence, attempt }: PauseTimelineProps): ReactElement {
  const { t } = useTranslation();
  const marks = getPauseMarks(sentence, attempt);
  const learnerPauses = marks.filter(({ status }) => status === "matched" || status === "extra");
  const statuses = [...new Set(marks.map(({ status }) => status))];
  const description = marks
    .map(({ status, word }) => t(`rhythm.pauseDescriptions.${status}`, { word }))
    .join(" ");
  const getPercentage = (modelMs: number): DimensionValue =>
    `${(modelMs / sentence.modelDurationMs) * 100}%`;

  const renderBars = (pauses: TimeRange[], backgroundColor: string): ReactElement => (
    <View style={styles.track}>
      {getPhraseRanges(sentence.modelDurationMs, pauses).map(({ startMs, endMs }) => (
        <View
          key={startMs}
          style={[
            styles.bar,
            {
              left: getPercentage(startMs),
              width: getPercentage(endMs - startMs),
              backgroundColor,
            },
          ]}
        />
      ))}
    </View>
  );

  return (
    <View accessible role="img" aria-label={description} style={styles.timeline}>
      <View style={styles.tracks}>
        {renderBars(sentence.pauses, topicColors.rhythm.base)}
        {attempt && renderBars(learnerPauses, colors.text)}
        {marks.map(({ status, startMs, endMs }) => (
          <View
            key={`${status}-${startMs}`}
            style={[styles.markColumn, { left: getPercentage((startMs + endMs) / 2) }]}
          >
            <View style={styles.markOutline}>
              <StatusMark status={status} size={MARK_SIZE} />
            </View>
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        {statuses.map((status) => (
          <View key={status} style={styles.legendEntry}>
            <StatusMark status={status} size={LEGEND_MARK_SIZE} />
            <AppText
              variant="caption"
              weight={800}
              color={APPEARANCE_BY_STATUS[status].color}
              maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
            >
              {t(`rhythm.pauses.${status}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

function StatusMark({ status, size }: { status: PauseStatus; size: number }): ReactElement {
  const { icon, color } = APPEARANCE_BY_STATUS[status];
  return <IconDisc icon={icon} backgroundColor={color} size={size} />;
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.xs },
  tracks: {
    height: 2 * BAR_HEIGHT + spacing.xs,
    marginHorizontal: HORIZONTAL_INSET,
    justifyContent: "center",
    gap: spacing.xs,
  },
  track: { height: BAR_HEIGHT },
  bar: { position: "absolute", height: BAR_HEIGHT, borderRadius: radii.pill },
  markColumn: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: 2 * MARK_SIZE,
    marginLeft: -MARK_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  markOutline: { padding: spacing.xxs, borderRadius: radii.pill, backgroundColor: colors.surface },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.md,
  },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
