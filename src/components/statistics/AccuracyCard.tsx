import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { TopicBadge } from "@/components/ui/TopicBadge";
import { PATTERNS, type Pattern } from "@/domain/content";
import { ACCURACY_ATTEMPT_COUNT, type PatternAccuracy } from "@/domain/statistics";
import { colors, topicColors } from "@/theme/colors";
import { useFontScale } from "@/theme/fontScale";
import { spacing } from "@/theme/layout";

export const PATTERN_BADGE_SIZE = 36;

/** At a font scale of 1. The percentage moves to its own line if it would leave the name less. */
const NAME_MIN_WIDTH = 120;

interface AccuracyCardProps {
  accuracies: Record<Pattern, PatternAccuracy>;
}

export function AccuracyCard({ accuracies }: AccuracyCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {t("statistics.accuracy.title")}
      </AppText>
      {PATTERNS.map((pattern) => (
        <AccuracyRow key={pattern} pattern={pattern} {...accuracies[pattern]} />
      ))}
      <AppText variant="label" weight={600} color={colors.secondaryText}>
        {t("statistics.accuracy.caption", { maximum: ACCURACY_ATTEMPT_COUNT })}
      </AppText>
    </Card>
  );
}

interface AccuracyRowProps extends PatternAccuracy {
  pattern: Pattern;
}

function AccuracyRow({
  pattern,
  accuracy,
  correctCount,
  attemptCount,
}: AccuracyRowProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const patternName = t(`topics.${pattern}`);
  // Rounded down, so that a weak spot never shows the threshold's own 60%.
  const percent = accuracy === null ? null : Math.floor((100 * correctCount) / attemptCount);
  const label =
    percent === null
      ? t("statistics.accuracy.notPractisedLabel", { pattern: patternName })
      : t("statistics.accuracy.rowLabel", { pattern: patternName, percent });
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      <TopicBadge topic={pattern} size={PATTERN_BADGE_SIZE} />
      <View style={styles.details}>
        <View style={styles.labels}>
          <AppText
            variant="secondary"
            weight={800}
            style={[styles.name, { flexBasis: NAME_MIN_WIDTH * fontScale }]}
          >
            {patternName}
          </AppText>
          {percent !== null && (
            <AppText variant="secondary" weight={800}>
              {t("statistics.accuracy.percent", { percent })}
            </AppText>
          )}
        </View>
        {accuracy === null ? (
          <AppText variant="label" weight={600} color={colors.secondaryText}>
            {t("statistics.accuracy.notPractised")}
          </AppText>
        ) : (
          <ProgressBar fraction={accuracy} color={topicColors[pattern].base} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  details: { flex: 1, gap: spacing.xxs },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
