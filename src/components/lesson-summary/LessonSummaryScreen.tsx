import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SaveFailureNotice } from "@/components/app-shell/SaveFailureNotice";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { Screen } from "@/components/ui/Screen";
import { getLessons, getLessonSentences } from "@/data/course";
import { canOpenLesson } from "@/domain/access";
import { getLessonTopic } from "@/domain/content";
import { selectNextLesson } from "@/domain/lessonSelection";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import { useEntitlement } from "@/hooks/useEntitlement";
import type { RootScreenProps } from "@/navigation/routes";
import { useOpenLesson } from "@/navigation/useOpenLesson";
import { topicColors } from "@/theme/colors";
import { sizes, spacing } from "@/theme/layout";

import { SentenceResultRow } from "./SentenceResultRow";
import { SummaryBanner } from "./SummaryBanner";

export function LessonSummaryScreen({
  route,
  navigation,
}: RootScreenProps<"LessonSummary">): ReactElement {
  const { progress, isNewBest } = route.params;
  const { lesson, bestResults } = progress;
  const { t } = useTranslation();
  const { isPremium } = useEntitlement();
  const openLesson = useOpenLesson("replace");
  const isGuarded = useDoubleTapGuard("summary");
  const colorSet = topicColors[getLessonTopic(lesson)];
  const nextLesson = selectNextLesson(lesson, getLessons(lesson.level, lesson.section));
  const isNextLocked = nextLesson !== null && !canOpenLesson(nextLesson, isPremium);
  const buttonProps = { colorSet, disabled: isGuarded, isDimmed: false };

  return (
    <Screen
      banner={{
        color: colorSet.base,
        content: <SummaryBanner progress={progress} isNewBest={isNewBest} colorSet={colorSet} />,
      }}
      footer={
        <>
          {nextLesson && (
            <Button
              {...buttonProps}
              label={t("summary.nextLesson")}
              icon={isNextLocked ? "lock" : undefined}
              accessibilityHint={isNextLocked ? t("common.locked") : undefined}
              onPress={() => openLesson(nextLesson)}
            />
          )}
          <View style={styles.row}>
            <Button
              {...buttonProps}
              variant="surface"
              label={t("summary.redo")}
              onPress={() => openLesson(lesson)}
              style={styles.secondaryButton}
            />
            <Button
              {...buttonProps}
              variant={nextLesson ? "surface" : "primary"}
              label={t("common.back")}
              onPress={() => navigation.goBack()}
              style={styles.secondaryButton}
            />
          </View>
        </>
      }
    >
      <SaveFailureNotice />
      <ListGroup>
        {getLessonSentences(lesson).map((sentence) => (
          <SentenceResultRow
            key={sentence.id}
            sentence={sentence}
            result={bestResults[sentence.id]}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  secondaryButton: { flex: 1, minHeight: sizes.touchTarget },
});
