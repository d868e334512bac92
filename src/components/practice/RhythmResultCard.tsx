import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { UtteranceAnalysis } from "@/analysis/types";
import { AppText } from "@/components/ui/AppText";
import { getEndingAppearance } from "@/components/ui/endingAppearance";
import { Icon } from "@/components/ui/Icon";
import { getMaximumSentenceStars, type Sentence } from "@/domain/content";
import { selectRhythmFeedback } from "@/domain/feedback";
import type { RhythmAttempt } from "@/domain/pauseMarks";
import type { SentenceResult } from "@/domain/progress";
import { sizes, spacing } from "@/theme/layout";

import { SpeedGauge } from "./SpeedGauge";
import { StarChips } from "./StarChips";
import { StatusCard } from "./StatusCard";

interface RhythmResultCardProps {
  sentence: Sentence;
  analysis: UtteranceAnalysis;
  result: SentenceResult;
  attempt: RhythmAttempt;
}

export function RhythmResultCard({
  sentence,
  analysis,
  result,
  attempt,
}: RhythmResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { rhythm } = attempt;
  const { tip, word } = selectRhythmFeedback(analysis, attempt, sentence);
  const { icon, color } = getEndingAppearance(result);
  return (
    <StatusCard
      illustration={
        <SpeedGauge speedRatio={rhythm.speedRatio} speedCategory={rhythm.speedCategory} />
      }
      title={t(`rhythm.speed.${rhythm.speedCategory}`)}
      message={t(`rhythm.tips.${tip}`, { word })}
      extraAnnouncement={t("common.starCount", {
        stars: result.stars,
        maximum: getMaximumSentenceStars(sentence.section),
      })}
      detail={
        <View style={styles.ending}>
          <Icon name={icon} color={color} size={sizes.iconSmall} />
          <AppText variant="label" color={color} style={styles.endingText}>
            {t(`endings.${result.detectedEnding}`)}
          </AppText>
        </View>
      }
    >
      <StarChips
        stars={[
          { name: t("stars.speed"), isEarned: rhythm.speedStar },
          { name: t("stars.pauses"), isEarned: rhythm.pauseStar },
          { name: t("stars.lively"), isEarned: result.lively },
        ]}
      />
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  ending: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
  endingText: { flexShrink: 1 },
});
