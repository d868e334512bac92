import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { TopicBadge } from "@/components/ui/TopicBadge";
import { Touchable } from "@/components/ui/Touchable";
import { canOpenLesson } from "@/domain/access";
import {
  EXPECTED_ENDING_BY_PATTERN,
  getLessonTopic,
  getMaximumLessonStars,
  type Lesson,
} from "@/domain/content";
import { useEntitlement } from "@/hooks/useEntitlement";
import { useLessonResults, useUnfinishedLessonId } from "@/hooks/useProgress";
import { useRootNavigation } from "@/navigation/routes";
import { useOpenLesson } from "@/navigation/useOpenLesson";
import { colors, topicColors } from "@/theme/colors";
import { useFontScale } from "@/theme/fontScale";
import { sizes, spacing } from "@/theme/layout";
import { MAX_ROW_LAYOUT_FONT_SCALE } from "@/theme/typography";

import { StarCount } from "./StarCount";

/** At text scale 1, the width below which the titles move the stars to the next line. */
const MIN_TITLE_WIDTH = 140;

function describeLesson(lesson: Lesson, t: TFunction): { title: string; subtitle: string } {
  const topic = getLessonTopic(lesson);
  const number = lesson.index;
  if (topic === "rhythm" || topic === "mixed") {
    return { title: t("common.lessonNumber", { number }), subtitle: t(`lessonList.${topic}`) };
  }
  return {
    title: t(`topics.${topic}`),
    subtitle: t(`lessonList.${EXPECTED_ENDING_BY_PATTERN[topic]}`, { number }),
  };
}

export function LessonRow({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const navigation = useRootNavigation();
  const openLesson = useOpenLesson();
  const { isPremium } = useEntitlement();
  const lessonResults = useLessonResults();
  const unfinishedLessonId = useUnfinishedLessonId();

  const topic = getLessonTopic(lesson);
  const { title, subtitle } = describeLesson(lesson, t);
  const isBadgeVisible = fontScale <= MAX_ROW_LAYOUT_FONT_SCALE;
  const isLocked = !canOpenLesson(lesson, isPremium);
  const isInProgress = !isLocked && unfinishedLessonId === lesson.id;
  const bestScore =
    lesson.id in lessonResults
      ? { stars: lessonResults[lesson.id].bestStars, maximum: getMaximumLessonStars(lesson) }
      : null;

  function describeStatus(): string {
    if (isLocked) return t("common.locked");
    if (isInProgress) return t("lessonList.inProgress");
    return bestScore ? t("common.starCount", bestScore) : t("lessonList.notStarted");
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t("lessonList.lessonLabel", { title, subtitle, status: describeStatus() })}
        style={[styles.lesson, topic === "mixed" && styles.fullWidthLesson]}
        onPress={() => openLesson(lesson)}
      >
        {isBadgeVisible && <TopicBadge topic={topic} />}
        <View style={styles.content}>
          <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
            <AppText weight={800}>{title}</AppText>
            <AppText variant="secondary" color={colors.secondaryText}>
              {subtitle}
            </AppText>
            {isInProgress && (
              <AppText variant="secondary" weight={800} color={topicColors[topic].base}>
                {t("lessonList.inProgress")}
              </AppText>
            )}
          </View>
          {bestScore && <StarCount {...bestScore} />}
        </View>
        {isLocked && <Icon name="lock" color={colors.secondaryText} size={sizes.iconSmall} />}
      </Touchable>
      {topic !== "mixed" && (
        <IconButton
          icon="help-circle-outline"
          color={colors.secondaryText}
          label={t("lessonList.explanationLabel", { topic: t(`topics.${topic}`) })}
          onPress={() => navigation.navigate("Explanation", { topic })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  lesson: {
    flex: 1,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  fullWidthLesson: { paddingRight: spacing.lg },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
