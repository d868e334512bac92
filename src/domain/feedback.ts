import { MONOTONE_THRESHOLD_SEMITONES } from "@/analysis/constants";
import type { UtteranceAnalysis } from "@/analysis/types";

import type { Sentence } from "./content";
import { getPauseMarks, type RhythmAttempt } from "./pauseMarks";
import { getWord } from "./sentenceWords";

/** A correct ending that moves less than this is hard for a listener to notice. */
const SMALL_ENDING_THRESHOLD_SEMITONES = 2.5;

export type IntonationTip = "right" | "small" | "opposite" | "level" | "notLively";

export type RhythmTip = "right" | "missedPause" | "extraPause" | "fast" | "slow" | "notLively";

export interface Feedback<Tip> {
  tip: Tip;
  /** The word that the tip names. */
  word: string;
}

function isMonotone(analysis: UtteranceAnalysis): boolean {
  return analysis.livelinessSemitones < MONOTONE_THRESHOLD_SEMITONES;
}

function selectIntonationTip(analysis: UtteranceAnalysis, sentence: Sentence): IntonationTip {
  if (analysis.detectedEnding === "level") return "level";
  // The tips "level" and "small" ask for a bigger movement, which a monotone voice always gets.
  if (analysis.detectedEnding !== sentence.expectedEnding) {
    return isMonotone(analysis) ? "level" : "opposite";
  }
  const isSmall = Math.abs(analysis.endingChangeSemitones) < SMALL_ENDING_THRESHOLD_SEMITONES;
  if (isSmall || isMonotone(analysis)) return "small";
  return analysis.lively ? "right" : "notLively";
}

/** Selects the one tip for an Intonation attempt whose ending was measured. */
export function selectIntonationFeedback(
  analysis: UtteranceAnalysis,
  sentence: Sentence,
): Feedback<IntonationTip> {
  return {
    tip: selectIntonationTip(analysis, sentence),
    word: getWord(sentence, sentence.focusWordIndex),
  };
}

/** Selects the one tip for a Rhythm attempt: monotone first, then pauses, speed and liveliness. */
export function selectRhythmFeedback(
  analysis: UtteranceAnalysis,
  attempt: RhythmAttempt,
  sentence: Sentence,
): Feedback<RhythmTip> {
  const { pauseStar, speedCategory } = attempt.rhythm;
  const focusWord = getWord(sentence, sentence.focusWordIndex);
  const marks = getPauseMarks(sentence, attempt);
  const missedMark = marks.find((mark) => mark.status === "missed");
  const extraMark = marks.find((mark) => mark.status === "extra");

  if (isMonotone(analysis)) return { tip: "notLively", word: focusWord };
  if (missedMark) return { tip: "missedPause", word: missedMark.word };
  if (extraMark && !pauseStar) return { tip: "extraPause", word: extraMark.word };
  if (speedCategory !== "natural") return { tip: speedCategory, word: focusWord };
  return { tip: analysis.lively ? "right" : "notLively", word: focusWord };
}
