import type { ReactElement, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { Sentence } from "@/domain/content";
import { getPhrases, splitTrailingPunctuation } from "@/domain/sentenceWords";
import { LANGUAGE_TAGS } from "@/i18n/languages";
import { colors } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";

const LINE_HEIGHT_RATIO = 1.3;
const WORD_GAP_RATIO = 0.27;
const MARK_THICKNESS = 4;

/** The sentence is already large, and its longest word must fit on one line. */
const MAX_SENTENCE_FONT_SCALE = 1.4;

interface SentenceTextProps {
  sentence: Sentence;
  fontSize: number;
  color: string;
  /** Fills each line. Otherwise lines break at the pauses where they can. */
  isCompact?: boolean;
  ref?: Ref<View>;
}

/**
 * The sentence with its focus word underlined, or with its pause marks in Rhythm. Each word is its
 * own view, because Android cannot colour a text underline.
 */
export function SentenceText({
  sentence,
  fontSize,
  color,
  isCompact = false,
  ref,
}: SentenceTextProps): ReactElement {
  const renderText = (text: string): ReactElement => (
    <AppText
      variant="sentence"
      language="en"
      color={color}
      maxFontSizeMultiplier={MAX_SENTENCE_FONT_SCALE}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
    >
      {text}
    </AppText>
  );
  const renderWord = (sentenceWord: Sentence["words"][number]): ReactElement => {
    const index = sentence.words.indexOf(sentenceWord);
    const { word, punctuation } = splitTrailingPunctuation(sentenceWord.text);
    const isUnderlined = sentence.section === "intonation" && index === sentence.focusWordIndex;
    return (
      <View key={index} style={styles.word}>
        <View testID={isUnderlined ? "focus-word" : undefined}>
          {isUnderlined && <View style={styles.underline} />}
          {renderText(isUnderlined ? word : sentenceWord.text)}
        </View>
        {isUnderlined && punctuation !== "" && renderText(punctuation)}
        {sentence.pauses.some((pause) => pause.afterWordIndex === index) && (
          <View testID="pause-mark" style={styles.pauseMark} />
        )}
      </View>
    );
  };
  const rowStyle = [styles.row, { columnGap: fontSize * WORD_GAP_RATIO }];

  return (
    <View
      ref={ref}
      accessible
      role="heading"
      aria-label={sentence.text}
      accessibilityLanguage={LANGUAGE_TAGS.en}
      testID="sentence"
      style={rowStyle}
    >
      {(isCompact ? [sentence.words] : getPhrases(sentence)).map((phrase, phraseIndex) => (
        <View key={phraseIndex} style={[rowStyle, styles.phrase]}>
          {phrase.map(renderWord)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  // Without extra width, Yoga's rounding error wraps the last word of a phrase that fits exactly.
  phrase: { flexGrow: 0.05 },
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
