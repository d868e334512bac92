import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { TopicBadge } from "@/components/ui/TopicBadge";
import { PATTERNS } from "@/domain/content";
import { colors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { PATTERN_BADGE_SIZE } from "./AccuracyCard";

/** Shown while the attempts are read. */
export function StatisticsSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t("statistics.loading")} style={styles.card}>
      <AppText variant="heading" color={colors.secondaryText}>
        {t("statistics.loading")}
      </AppText>
      {PATTERNS.map((pattern) => (
        <View key={pattern} style={styles.row}>
          <TopicBadge topic={pattern} size={PATTERN_BADGE_SIZE} />
          <View style={styles.bar}>
            <ProgressBar fraction={0} color={colors.border} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  bar: { flex: 1 },
});
