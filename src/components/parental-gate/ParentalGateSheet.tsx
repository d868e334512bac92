import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { IconDisc } from "@/components/ui/IconDisc";
import { Sheet } from "@/components/ui/Sheet";
import {
  isGateAnswerCorrect,
  MAX_ANSWER_DIGIT_COUNT,
  selectGateQuestion,
} from "@/domain/parentalGate";
import { colors, primaryColors } from "@/theme/colors";
import { radii, sizes, spacing } from "@/theme/layout";

import { Keypad } from "./Keypad";

const ANSWER_MIN_WIDTH = 96;

interface ParentalGateSheetProps {
  onPass: () => void;
  onClose: () => void;
}

export function ParentalGateSheet({ onPass, onClose }: ParentalGateSheetProps): ReactElement {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(() => selectGateQuestion(Math.random()));
  const [answer, setAnswer] = useState("");
  const [hasAnsweredWrongly, setHasAnsweredWrongly] = useState(false);

  function submitAnswer(): void {
    if (isGateAnswerCorrect(question, answer)) {
      onPass();
      return;
    }
    const nextQuestion = selectGateQuestion(Math.random(), question);
    setQuestion(nextQuestion);
    setAnswer("");
    setHasAnsweredWrongly(true);
    AccessibilityInfo.announceForAccessibility(
      t("parentalGate.wrongAnswerAnnouncement", { ...nextQuestion }),
    );
  }

  function changeAnswer(nextAnswer: string): void {
    setAnswer(nextAnswer.slice(0, MAX_ANSWER_DIGIT_COUNT));
    setHasAnsweredWrongly(false);
  }

  return (
    <Sheet onClose={onClose}>
      <View style={styles.header}>
        <IconDisc
          icon="human-male-child"
          backgroundColor={primaryColors.soft}
          color={primaryColors.strong}
        />
        <AppText role="heading" variant="heading" style={styles.title}>
          {t("parentalGate.title")}
        </AppText>
        <IconButton icon="close" label={t("common.cancel")} onPress={onClose} />
      </View>
      <AppText
        align="center"
        weight={hasAnsweredWrongly ? 800 : 600}
        color={hasAnsweredWrongly ? colors.danger : colors.secondaryText}
      >
        {t(hasAnsweredWrongly ? "parentalGate.wrongAnswer" : "parentalGate.message")}
      </AppText>
      <View style={styles.equation}>
        <AppText variant="title" aria-label={t("parentalGate.questionLabel", { ...question })}>
          {`${question.multiplicand} × ${question.multiplier} =`}
        </AppText>
        <View style={[styles.answer, hasAnsweredWrongly && styles.wrongAnswer]}>
          <AppText
            variant="title"
            align="center"
            color={answer === "" ? colors.secondaryText : primaryColors.strong}
            aria-label={
              answer === ""
                ? t("parentalGate.emptyAnswerLabel")
                : t("parentalGate.answerLabel", { answer })
            }
          >
            {answer === "" ? "?" : answer}
          </AppText>
        </View>
      </View>
      <Keypad digits={answer} onChange={changeAnswer} onSubmit={submitAnswer} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginRight: -spacing.sm },
  title: { flex: 1 },
  equation: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  answer: {
    minWidth: ANSWER_MIN_WIDTH,
    minHeight: sizes.buttonHeight,
    paddingHorizontal: spacing.md,
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radii.medium,
    borderColor: primaryColors.base,
    backgroundColor: colors.surface,
  },
  wrongAnswer: { borderColor: colors.danger },
});
