import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { getSentenceTopic, type Sentence } from "@/domain/content";
import { usePlayback } from "@/hooks/usePlayback";
import { colors, topicColors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { PitchChart } from "./PitchChart";
import { SentenceText } from "./SentenceText";
import { useModelActions } from "./useModelActions";

const SENTENCE_FONT_SIZE = 22;
const CHART_HEIGHT = 196;

/** A sentence to listen to, with its model line. */
export function SentenceExample({ sentence }: { sentence: Sentence }): ReactElement {
  const { t } = useTranslation();
  const playback = usePlayback();
  const modelActions = useModelActions(sentence, playback);
  const colorSet = topicColors[getSentenceTopic(sentence)];
  return (
    <Card style={styles.card}>
      <SentenceText sentence={sentence} fontSize={SENTENCE_FONT_SIZE} color={colors.text} />
      <View style={styles.chart}>
        <PitchChart sentence={sentence} playback={playback} />
      </View>
      {playback.hasFailed && (
        <Notice
          tone="danger"
          icon="volume-off"
          title={t("practice.problems.playbackFailed.title")}
          message={t("practice.problems.playbackFailed.message")}
        />
      )}
      <View style={styles.actions}>
        <Button isCompact colorSet={colorSet} style={styles.action} {...modelActions.normal} />
        <Button
          isCompact
          variant="soft"
          colorSet={colorSet}
          style={styles.action}
          {...modelActions.slow}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  chart: { height: CHART_HEIGHT },
  actions: { flexDirection: "row", gap: spacing.sm },
  action: { flex: 1 },
});
