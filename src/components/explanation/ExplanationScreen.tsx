import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SentenceExample } from "@/components/charts/SentenceExample";
import { AppText } from "@/components/ui/AppText";
import { NoteCard } from "@/components/ui/NoteCard";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { TopicBadge } from "@/components/ui/TopicBadge";
import { getExampleSentence } from "@/data/course";
import { useSettings } from "@/hooks/useSettings";
import type { RootScreenProps } from "@/navigation/routes";
import { colors, topicColors } from "@/theme/colors";
import { useFontScale } from "@/theme/fontScale";
import { spacing } from "@/theme/layout";
import { MAX_TITLE_FONT_SCALE } from "@/theme/typography";

const BADGE_SIZE = 60;

/** At text scale 1, the width below which the title moves under the badge. */
const MIN_TITLE_WIDTH = 200;

export function ExplanationScreen({ route }: RootScreenProps<"Explanation">): ReactElement {
  const { topic } = route.params;
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const { level } = useSettings();
  return (
    <Screen header={<ScreenHeader />}>
      <View style={styles.titleRow}>
        <TopicBadge topic={topic} size={BADGE_SIZE} />
        <AppText
          role="heading"
          variant="subtitle"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
        >
          {t(`explanation.${topic}.title`)}
        </AppText>
      </View>
      <SentenceExample sentence={getExampleSentence(level, topic)} />
      <AppText weight={700} style={styles.rule}>
        {t(`explanation.${topic}.rule`)}
      </AppText>
      <NoteCard
        icon="alert-circle-outline"
        heading={t("explanation.mistakeHeading")}
        body={t(`explanation.${topic}.mistake`)}
        color={topicColors[topic].strong}
      />
      <NoteCard
        icon="human-male-child"
        heading={t("explanation.parentHeading")}
        body={t(`explanation.${topic}.parentTip`)}
        color={colors.starStrong}
        backgroundColor={colors.starSoft}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1 },
  rule: { margin: spacing.xs },
});
