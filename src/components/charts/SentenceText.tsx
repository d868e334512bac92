import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { Sentence } from "@/domain/content";
import { splitTrailingPunctuation } from "@/domain/sentenceWords";
import { LANGUAGE_TAGS } from "@/i18n/languages";
import { colors } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";

const LINE_HEIGHT_RATIO = 1.3;
const WORD_GAP_RATIO = 0.27;
const MARK_THICKNESS = 4;

/** The sentence is already large, and its longest word must fit on one line. */
const MAXIMUM_SENTENCE_FONT_SCALE = 1.4;

interface SentenceTextProps {
  sentence: Sentence;
  fontSize: number;
  color: string;
}

/**
 * The sentence with its focus word underlined, or with its pause marks in Rhythm. Each word is its
 * own view, because Android cannot colour a text underline.
 */
export function SentenceText({ sentence, fontSize, color }: SentenceTextProps): ReactElement {
  const renderText = (text: string): ReactElement => (
    <AppText
      variant="sentence"
      language="en"
      color={color}
      maxFontSizeMultiplier={MAXIMUM_SENTENCE_FONT_SCALE}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
    >
      {text}
    </AppText>
  );
  return (
    <View
      accessible
      role="heading"
      aria-label={sentence.text}
      accessibilityLanguage={LANGUAGE_TAGS.en}
      testID="sentence"
      style={[styles.sentence, { columnGap: fontSize * WORD_GAP_RATIO }]}
    >
      {sentence.words.map(({ text }, index) => {
        const { word, punctuation } = splitTrailingPunctuation(text);
        const isUnderlined = sentence.section === "intonation" && index === sentence.focusWordIndex;
        return (
          <View key={index} style={styles.word}>
            <View>
              {isUnderlined && <View testID="focus-underline" style={styles.underline} />}
              {renderText(isUnderlined ? word : text)}
            </View>
            {isUnderlined && punctuation !== "" && renderText(punctuation)}
            {sentence.pauses.some((pause) => pause.afterWordIndex === index) && (
              <View testID="pause-mark" style={styles.pauseMark} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  word: { flexDirection: "row" },
  underline: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: -1,
    height: MARK_THICKNESS,
    borderRadius: radii.pill,
    backgroundColor: colors.star,
  },
  pauseMark: {
    width: MARK_THICKNESS,
    marginLeft: spacing.sm,
    marginRight: spacing.xxs,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.star,
  },
});
