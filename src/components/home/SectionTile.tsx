import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useSectionProgress } from "@/components/lesson-list/useSectionProgress";
import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Touchable } from "@/components/ui/Touchable";
import { useRootNavigation } from "@/navigation/routes";
import { colors, sectionColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";

import { SectionArtwork } from "./SectionArtwork";

/** Below this width, the longest section name fits on one line only with less padding and size. */
const NARROW_WINDOW_WIDTH = 360;

export function SectionTile({ section }: { section: "intonation" | "rhythm" }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { completedLessonCount, lessonCount } = useSectionProgress(section);
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const colorSet = sectionColors[section];
  const name = t(`sections.${section}`);
  const status = t("home.lessonProgress", { done: completedLessonCount, count: lessonCount });
  return (
    <Touchable
      aria-label={t("home.sectionLabel", { section: name, status })}
      style={[styles.tile, isNarrow && styles.narrowTile, { backgroundColor: colorSet.soft }]}
      onPress={() => navigation.navigate("LessonList", { section })}
    >
      <SectionArtwork section={section} color={colorSet.base} />
      <View style={styles.text}>
        <AppText variant={isNarrow ? "secondary" : "button"} weight={800}>
          {name}
        </AppText>
        <AppText variant="secondary" weight={700} color={colorSet.strong}>
          {status}
        </AppText>
      </View>
      <ProgressBar
        fraction={completedLessonCount / lessonCount}
        color={colorSet.base}
        trackColor={colors.surface}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacing.lg, borderRadius: radii.card, gap: spacing.sm },
  narrowTile: { padding: spacing.md },
  text: { flexGrow: 1, marginTop: spacing.xs },
});
