import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { EndingDirection, UtteranceAnalysis } from "@/analysis/types";
import { getEndingAppearance } from "@/components/ui/endingAppearance";
import { IconDisc } from "@/components/ui/IconDisc";
import { getMaximumSentenceStars, type Sentence } from "@/domain/content";
import { selectIntonationFeedback } from "@/domain/feedback";
import type { SentenceResult } from "@/domain/progress";

import { StarChips } from "./StarChips";
import { StatusCard } from "./StatusCard";

interface IntonationResultCardProps {
  sentence: Sentence;
  analysis: UtteranceAnalysis;
  result: SentenceResult;
  ending: EndingDirection;
}

export function IntonationResultCard({
  sentence,
  analysis,
  result,
  ending,
}: IntonationResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { tip, word } = selectIntonationFeedback(analysis, sentence);
  const { icon, color } = getEndingAppearance(result);
  const title = result.endingCorrect
    ? t(`intonation.${tip === "small" ? "small" : "correct"}.${sentence.expectedEnding}`)
    : t(`intonation.incorrect.${ending}`);
  return (
    <StatusCard
      illustration={<IconDisc icon={icon} backgroundColor={color} />}
      title={title}
      message={t(`intonation.tips.${sentence.expectedEnding}.${tip}`, { word })}
      extraAnnouncement={t("common.starCount", {
        stars: result.stars,
        maximum: getMaximumSentenceStars(sentence.section),
      })}
    >
      <StarChips
        stars={[
          { name: t("stars.ending"), isEarned: result.endingCorrect },
          { name: t("stars.livelyVoice"), isEarned: result.lively },
        ]}
      />
    </StatusCard>
  );
}
