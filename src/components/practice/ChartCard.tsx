import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { PitchChart } from "@/components/charts/PitchChart";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { getSentenceTopic, type Sentence } from "@/domain/content";
import { isRhythmAttempt, type AlignedAttempt } from "@/domain/pitchLine";
import type { AttemptState } from "@/hooks/attemptReducer";
import type { Playback } from "@/hooks/usePlayback";
import { useSettings } from "@/hooks/useSettings";
import { colors, topicColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";
import { MAX_CHART_FONT_SCALE } from "@/theme/typography";

import { PauseTimeline } from "./PauseTimeline";
import { useIsCompactLayout } from "./useIsCompactLayout";

/** The card grows into free space, up to a height that suits a phone or a tablet. */
const MAX_CARD_HEIGHT = { phone: 350, tablet: 560 };
const MIN_TABLET_HEIGHT = 1000;

interface ChartCardProps {
  sentence: Sentence;
  playback: Playback;
  state: AttemptState;
  alignedAttempt?: AlignedAttempt;
}

export function ChartCard({
  sentence,
  playback,
  state,
  alignedAttempt,
}: ChartCardProps): ReactElement {
  const { t } = useTranslation();
  const { accent } = useSettings();
  const isCompact = useIsCompactLayout();
  const { height } = useWindowDimensions();
  const maxHeight = MAX_CARD_HEIGHT[height < MIN_TABLET_HEIGHT ? "phone" : "tablet"];
  const liveCapture = state.status === "capturing" ? state.liveCapture : undefined;
  return (
    <Card style={[styles.card, isCompact && styles.compactCard, { maxHeight }]}>
      <View style={styles.legend}>
        <LegendEntry
          label={t("chart.model")}
          color={topicColors[getSentenceTopic(sentence)].base}
        />
        {(liveCapture || alignedAttempt) && (
          <LegendEntry label={t("chart.learner")} color={colors.text} />
        )}
        <View style={styles.accent}>
          <LegendText text={t(`chart.accent.${accent}`)} />
        </View>
      </View>
      <PitchChart
        sentence={sentence}
        playback={playback}
        liveCapture={liveCapture}
        attempt={alignedAttempt}
      />
      {sentence.section === "rhythm" && (
        <PauseTimeline
          sentence={sentence}
          attempt={alignedAttempt && isRhythmAttempt(alignedAttempt) ? alignedAttempt : null}
        />
      )}
    </Card>
  );
}

function LegendText({ text }: { text: string }): ReactElement {
  return (
    <AppText
      variant="caption"
      weight={800}
      color={colors.secondaryText}
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

function LegendEntry({ label, color }: { label: string; color: string }): ReactElement {
  return (
    <View aria-hidden style={styles.legendEntry}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <LegendText text={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    paddingVertical: spacing.md,
    gap: spacing.xs,
  },
  compactCard: { paddingVertical: spacing.sm, gap: spacing.xxs },
  legend: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  swatch: { width: spacing.lg, height: spacing.xs, borderRadius: radii.pill },
  accent: {
    marginLeft: "auto",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
