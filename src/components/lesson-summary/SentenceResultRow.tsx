import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getEndingAppearance } from "@/components/ui/endingAppearance";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { getMaximumSentenceStars, type Sentence } from "@/domain/content";
import type { SentenceResult } from "@/domain/progress";
import { colors } from "@/theme/colors";

const ICON_SIZE = 22;

interface SentenceResultRowProps {
  sentence: Sentence;
  /** Absent for a skipped sentence. */
  result?: SentenceResult;
}

export function SentenceResultRow({ sentence, result }: SentenceResultRowProps): ReactElement {
  const { t } = useTranslation();
  if (!result) {
    return (
      <ListRow
        title={sentence.text}
        titleLanguage="en"
        subtitle={t("summary.skipped")}
        leading={<Icon name="minus" color={colors.outline} size={ICON_SIZE} />}
      />
    );
  }

  const maximum = getMaximumSentenceStars(sentence.section);
  const { icon, color } = getEndingAppearance(result);
  const starCount = t("common.starCount", { stars: result.stars, maximum });
  return (
    <ListRow
      title={sentence.text}
      titleLanguage="en"
      aria-label={[sentence.text, t(`endings.${result.detectedEnding}`), starCount].join("\n")}
      leading={<Icon name={icon} color={color} size={ICON_SIZE} />}
      trailing={
        <View style={styles.stars}>
          {Array.from({ length: maximum }, (_, index) =>
            index < result.stars ? (
              <Icon key={index} name="star" color={colors.star} />
            ) : (
              <Icon key={index} name="star-outline" color={colors.outline} />
            ),
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: "row" },
});
