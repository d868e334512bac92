import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import type { ExplanationTopic } from "@/domain/content";
import type { LessonProgress } from "@/domain/progress";
import { useRootNavigation } from "@/navigation/routes";
import { colors } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";

interface PracticeHeaderProps {
  progress: LessonProgress;
  sentenceIndex: number;
  topic: ExplanationTopic;
}

export function PracticeHeader({
  progress,
  sentenceIndex,
  topic,
}: PracticeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { sentenceIds } = progress.lesson;

  function getStepColor(sentenceId: string, index: number): string {
    if (index === sentenceIndex) return colors.surface;
    if (index > sentenceIndex) return colors.shade;
    return sentenceId in progress.bestResults ? colors.star : colors.halo;
  }

  return (
    <View style={styles.header}>
      <IconButton
        icon="close"
        label={t("practice.closeLesson")}
        color={colors.inverseText}
        onPress={() => navigation.goBack()}
      />
      <View
        accessible
        role="progressbar"
        aria-label={t("practice.progress", {
          number: sentenceIndex + 1,
          total: sentenceIds.length,
        })}
        style={styles.steps}
      >
        {sentenceIds.map((sentenceId, index) => (
          <View
            key={sentenceId}
            style={[styles.step, { backgroundColor: getStepColor(sentenceId, index) }]}
          />
        ))}
      </View>
      <IconButton
        icon="help-circle-outline"
        label={t("practice.explanation")}
        color={colors.inverseText}
        onPress={() => navigation.navigate("Explanation", { topic })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", marginHorizontal: -spacing.md },
  steps: { flex: 1, flexDirection: "row", gap: spacing.xs, paddingVertical: spacing.lg },
  step: { flex: 1, height: spacing.sm, borderRadius: radii.pill },
});
