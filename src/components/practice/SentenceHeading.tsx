import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SentenceText } from "@/components/charts/SentenceText";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { getSentenceTopic, type Sentence } from "@/domain/content";
import { useAccessibilityFocus } from "@/hooks/useAccessibilityFocus";
import { colors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { useIsCompactLayout } from "./useIsCompactLayout";

const COMPACT_FONT_SCALE = 0.83;

function getFontSize(characterCount: number): number {
  if (characterCount <= 19) return 34;
  if (characterCount <= 36) return 30;
  if (characterCount <= 48) return 26;
  return 23;
}

interface SentenceHeadingProps {
  sentence: Sentence;
  /** On a short screen, the result takes the rule's space. */
  hasResult: boolean;
}

export function SentenceHeading({ sentence, hasResult }: SentenceHeadingProps): ReactElement {
  const { t } = useTranslation();
  // The button that opened this sentence is gone, so a screen reader starts again here.
  const sentenceRef = useAccessibilityFocus(true);
  const isCompact = useIsCompactLayout();
  const fontSize = getFontSize(sentence.text.length) * (isCompact ? COMPACT_FONT_SCALE : 1);
  return (
    <View style={[styles.heading, !isCompact && styles.spacious]}>
      {!(isCompact && hasResult) && (
        <SectionLabel color={colors.inverseText} align="center">
          {t(`practice.rule.${getSentenceTopic(sentence)}`)}
        </SectionLabel>
      )}
      <SentenceText
        ref={sentenceRef}
        sentence={sentence}
        fontSize={Math.round(fontSize)}
        isCompact={isCompact}
        color={colors.inverseText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingBottom: spacing.xs },
  spacious: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
