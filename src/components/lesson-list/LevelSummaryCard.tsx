import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useLevelName } from "@/components/settings/useLevelName";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { Section } from "@/domain/content";
import { useSettings } from "@/hooks/useSettings";
import { colors, sectionColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";

import { StarCount } from "./StarCount";
import { useSectionProgress } from "./useSectionProgress";

interface LevelSummaryCardProps {
  section: Section;
  sentencesPerLesson: number;
}

export function LevelSummaryCard({
  section,
  sentencesPerLesson,
}: LevelSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { level } = useSettings();
  const levelName = useLevelName(level);
  const { starCount, maximumStarCount } = useSectionProgress(section);
  const score = { stars: starCount, maximum: maximumStarCount };
  const colorSet = sectionColors[section];
  return (
    <Card backgroundColor={colorSet.soft} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="heading">
          {t("lessonList.level", { number: level, name: levelName.text })}
        </AppText>
        <AppText variant="secondary" weight={700} color={colorSet.strong}>
          {t("lessonList.sentencesPerLesson", { count: sentencesPerLesson })}
        </AppText>
      </View>
      <View accessible role="img" aria-label={t("common.starCount", score)} style={styles.stars}>
        <StarCount {...score} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1 },
  stars: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
