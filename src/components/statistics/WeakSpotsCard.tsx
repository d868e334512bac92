import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconDisc } from "@/components/ui/IconDisc";
import { SectionLabel } from "@/components/ui/SectionLabel";
import type { Pattern } from "@/domain/content";
import type { PatternAccuracy } from "@/domain/statistics";
import { useBuildWeakSpotLesson } from "@/hooks/useBuildWeakSpotLesson";
import { useEntitlement } from "@/hooks/useEntitlement";
import { useOpenLesson } from "@/navigation/useOpenLesson";
import { colors, topicColors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { PATTERN_BADGE_SIZE } from "./AccuracyCard";

/** Makes the text take a row's spare width, while a button that wraps still fills its own line. */
const TEXT_FLEX_GROW = 100;

interface WeakSpotsCardProps {
  weakPatterns: Pattern[];
  accuracies: Record<Pattern, PatternAccuracy>;
}

export function WeakSpotsCard({ weakPatterns, accuracies }: WeakSpotsCardProps): ReactElement {
  const { t } = useTranslation();
  if (weakPatterns.length === 0) return <NoWeakSpotsCard />;
  return (
    <Card backgroundColor={colors.starSoft} style={styles.card}>
      <SectionLabel color={colors.starStrong}>{t("statistics.weakSpots.title")}</SectionLabel>
      <View style={styles.list}>
        {weakPatterns.map((pattern) => (
          <WeakSpotRow key={pattern} pattern={pattern} {...accuracies[pattern]} />
        ))}
      </View>
    </Card>
  );
}

function WeakSpotRow({
  pattern,
  correctCount,
  attemptCount,
}: PatternAccuracy & { pattern: Pattern }): ReactElement {
  const { t } = useTranslation();
  const { isPremium } = useEntitlement();
  const buildWeakSpotLesson = useBuildWeakSpotLesson();
  const openLesson = useOpenLesson();
  const patternName = t(`topics.${pattern}`);
  const labelKey = isPremium ? "practiseLabel" : "practiseLockedLabel";
  return (
    <View style={styles.row}>
      <View accessible style={styles.rowText}>
        <AppText weight={800}>{patternName}</AppText>
        <AppText variant="secondary" color={colors.starStrong}>
          {t("statistics.weakSpots.result", { correctCount, count: attemptCount })}
        </AppText>
      </View>
      <Button
        isCompact
        variant="dark"
        icon={isPremium ? "play" : "lock"}
        label={t("common.practiseThis")}
        aria-label={t(`statistics.weakSpots.${labelKey}`, { pattern: patternName })}
        style={styles.button}
        onPress={() => void buildWeakSpotLesson(pattern).then(openLesson)}
      />
    </View>
  );
}

function NoWeakSpotsCard(): ReactElement {
  const { t } = useTranslation();
  const { base, soft, strong } = topicColors.rhythm;
  return (
    <Card backgroundColor={soft} style={styles.emptyCard}>
      <IconDisc icon="thumb-up" backgroundColor={base} size={PATTERN_BADGE_SIZE} />
      <View style={styles.emptyText}>
        <AppText role="heading" weight={800}>
          {t("statistics.weakSpots.noneTitle")}
        </AppText>
        <AppText variant="secondary" color={strong}>
          {t("statistics.weakSpots.noneMessage")}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  list: { gap: spacing.md },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  rowText: { flexGrow: TEXT_FLEX_GROW, flexShrink: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
  emptyCard: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  emptyText: { flex: 1 },
});
