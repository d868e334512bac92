import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconDisc } from "@/components/ui/IconDisc";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Touchable } from "@/components/ui/Touchable";
import { getLessonTopic, getMaximumLessonStars } from "@/domain/content";
import type { ContinueTarget } from "@/domain/lessonSelection";
import type { LessonResult } from "@/domain/progress";
import { isWeakSpotLesson } from "@/domain/weakSpotLesson";
import { useLessonResults } from "@/hooks/useProgress";
import { useOpenLesson } from "@/navigation/useOpenLesson";
import { colors, topicColors } from "@/theme/colors";
import { radii, sizes, spacing } from "@/theme/layout";
import { MAX_TITLE_FONT_SCALE } from "@/theme/typography";

interface TargetDescription {
  heading: string;
  detail: string;
  /** The progress bar's value from 0 to 1, or null for no bar. */
  fraction: number | null;
}

function describeTarget(
  target: ContinueTarget,
  lessonResults: Record<string, LessonResult>,
  t: TFunction,
): TargetDescription {
  const { lesson } = target;
  const number = lesson.index;
  const count = lesson.sentenceIds.length;
  switch (target.kind) {
    case "firstRun":
      return {
        heading: t("home.continue.firstRun", { number }),
        detail: t("home.continue.firstRunDetail"),
        fraction: null,
      };
    case "next":
      return {
        heading: t("home.continue.next", { number }),
        detail: t("home.continue.sentenceProgress", { done: 0, count }),
        fraction: 0,
      };
    case "resume": {
      const done = target.progress.nextSentenceIndex;
      return {
        heading: isWeakSpotLesson(lesson)
          ? t("home.continue.resumeWeakSpot")
          : t("home.continue.resume", { number }),
        detail: t("home.continue.sentenceProgress", { done, count }),
        fraction: done / count,
      };
    }
    case "freeLessonsDone":
    case "allDone": {
      const stars = lessonResults[lesson.id].bestStars;
      const maximum = getMaximumLessonStars(lesson);
      return {
        heading: t("home.continue.replay", { number }),
        detail: t("common.starCount", { stars, maximum }),
        fraction: stars / maximum,
      };
    }
  }
}

export function ContinueCard({ target }: { target: ContinueTarget }): ReactElement {
  const { t } = useTranslation();
  const openLesson = useOpenLesson();
  const lessonResults = useLessonResults();
  const { heading, detail, fraction } = describeTarget(target, lessonResults, t);
  const topic = getLessonTopic(target.lesson);
  const topicName = t(`topics.${topic}`);
  const colorSet = topicColors[topic];
  return (
    <Touchable
      aria-label={t("home.continue.label", { heading, topic: topicName, detail })}
      style={[styles.card, { backgroundColor: colorSet.base }]}
      onPress={() => openLesson(target.lesson)}
    >
      <View style={styles.titles}>
        <SectionLabel role="none" color={colors.inverseText}>
          {heading}
        </SectionLabel>
        <AppText
          variant="subtitle"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          color={colors.inverseText}
        >
          {topicName}
        </AppText>
      </View>
      <View style={styles.actionRow}>
        <View style={styles.progress}>
          {fraction !== null && (
            <ProgressBar fraction={fraction} color={colors.star} trackColor={colors.shade} />
          )}
          <AppText variant="secondary" weight={700} color={colors.inverseText}>
            {detail}
          </AppText>
        </View>
        <IconDisc
          icon="play"
          size={sizes.buttonHeight}
          color={colorSet.base}
          backgroundColor={colors.surface}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg + spacing.xs, borderRadius: radii.card, gap: spacing.xs },
  titles: { gap: spacing.xxs },
  actionRow: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  progress: { flex: 1, gap: spacing.sm },
});
