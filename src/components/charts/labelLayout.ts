import type { TimeRange } from "@/analysis/types";
import type { Sentence } from "@/domain/content";
import { getPhrases, splitTrailingPunctuation, splitWordsAt } from "@/domain/sentenceWords";

import { createTimeScale } from "./chartScale";
import { estimateTextWidth } from "./textWidth";

const WORD_FONT_SIZES = [16, 15, 14, 13, 12];
const PHRASE_FONT_SIZE = 12;
const MIN_WORD_GAP = 4;
const MIN_PHRASE_GAP = 10;

type Word = Sentence["words"][number];
type TimeScale = (modelMs: number) => number;

export interface ChartLabel extends TimeRange {
  text: string;
  left: number;
  width: number;
  hasFocusWord: boolean;
}

export interface LabelLayout {
  fontSize: number;
  labels: ChartLabel[];
}

function createLabel(
  sentence: Sentence,
  words: Word[],
  text: string,
  fontSize: number,
  getX: TimeScale,
): ChartLabel {
  const { startMs } = words[0];
  const { endMs } = words[words.length - 1];
  const width = estimateTextWidth(text, fontSize);
  const left = (getX(startMs) + getX(endMs) - width) / 2;
  const hasFocusWord = words.includes(sentence.words[sentence.focusWordIndex]);
  return { text, startMs, endMs, left, width, hasFocusWord };
}

function getRequiredWidth(labels: ChartLabel[], gap: number): number {
  return labels.reduce((total, label) => total + label.width + gap, -gap);
}

/** Moves overlapping labels apart, and keeps them within 0 and `chartWidth`. */
function separateLabels(labels: ChartLabel[], gap: number, chartWidth: number): ChartLabel[] {
  const separated = labels.map((label) => ({ ...label }));
  let minimumLeft = 0;
  for (const label of separated) {
    label.left = Math.max(label.left, minimumLeft);
    minimumLeft = label.left + label.width + gap;
  }
  let maximumRight = chartWidth;
  for (const label of [...separated].reverse()) {
    label.left = Math.min(label.left, maximumRight - label.width);
    maximumRight = label.left - gap;
  }
  return separated;
}

/** Returns null if the words do not fit, or if a word would lie outside its part of the line. */
function layOutWords(
  sentence: Sentence,
  fontSize: number,
  chartWidth: number,
  getX: TimeScale,
): LabelLayout | null {
  const centered = sentence.words.map((word) =>
    createLabel(sentence, [word], word.text, fontSize, getX),
  );
  if (getRequiredWidth(centered, MIN_WORD_GAP) > chartWidth) return null;
  const labels = separateLabels(centered, MIN_WORD_GAP, chartWidth);
  const isAligned = labels.every(
    (label) => label.left < getX(label.endMs) && label.left + label.width > getX(label.startMs),
  );
  return isAligned ? { fontSize, labels } : null;
}

/** An Intonation sentence has no pauses, so it is divided at its focus word and halfway to it. */
function splitIntoPhrases(sentence: Sentence): Word[][] {
  const { section, words, focusWordIndex } = sentence;
  if (section === "rhythm") return getPhrases(sentence);
  return splitWordsAt(words, [Math.ceil(focusWordIndex / 2), focusWordIndex]);
}

function formatPhrase(phrase: Word[], wordCount: number): string {
  const text = phrase
    .slice(0, wordCount)
    .map((word) => word.text)
    .join(" ");
  return wordCount < phrase.length ? `${splitTrailingPunctuation(text).word}…` : text;
}

/** Shortens the phrase that most exceeds its part of the line, a word at a time, until all fit. */
function layOutPhrases(sentence: Sentence, chartWidth: number, getX: TimeScale): LabelLayout {
  const phrases = splitIntoPhrases(sentence);
  const wordCounts = phrases.map((phrase) => phrase.length);
  for (;;) {
    const labels = phrases.map((phrase, index) =>
      createLabel(
        sentence,
        phrase,
        formatPhrase(phrase, wordCounts[index]),
        PHRASE_FONT_SIZE,
        getX,
      ),
    );
    const overflows = labels.map((label, index) =>
      wordCounts[index] > 1 ? label.width - (getX(label.endMs) - getX(label.startMs)) : -Infinity,
    );
    const largestOverflow = Math.max(...overflows);
    if (getRequiredWidth(labels, MIN_PHRASE_GAP) <= chartWidth || largestOverflow === -Infinity) {
      return {
        fontSize: PHRASE_FONT_SIZE,
        labels: separateLabels(labels, MIN_PHRASE_GAP, chartWidth),
      };
    }
    wordCounts[overflows.indexOf(largestOverflow)] -= 1;
  }
}

/** Labels each word at the largest size that fits; a sentence that is too long labels phrases. */
export function layOutLabels(sentence: Sentence, chartWidth: number): LabelLayout {
  const getX = createTimeScale(chartWidth, sentence.modelDurationMs);
  for (const fontSize of WORD_FONT_SIZES) {
    const layout = layOutWords(sentence, fontSize, chartWidth, getX);
    if (layout) return layout;
  }
  return layOutPhrases(sentence, chartWidth, getX);
}
