import type { TimeRange } from "@/analysis/types";

import type { Sentence } from "./content";
import type { RhythmScore } from "./rhythmScoring";
import { findWordIndexAt, getWord } from "./sentenceWords";
import type { TimeAlignment } from "./timeAlignment";

/** "expected" is a model pause before the learner has spoken. */
export type PauseStatus = "expected" | "matched" | "missed" | "extra";

/** A pause on the model timeline. */
export interface PauseMark extends TimeRange {
  status: PauseStatus;
  /** The word before the pause. */
  word: string;
}

export interface RhythmAttempt {
  rhythm: RhythmScore;
  alignTime: TimeAlignment;
}

function getModelPauseStatus(attempt: RhythmAttempt | null, pauseIndex: number): PauseStatus {
  if (attempt === null) return "expected";
  return attempt.rhythm.matchedPauses[pauseIndex] === null ? "missed" : "matched";
}

function getExtraPauseMarks(sentence: Sentence, { rhythm, alignTime }: RhythmAttempt): PauseMark[] {
  return rhythm.extraPauses.map((pause) => {
    const startMs = alignTime(pause.startMs);
    const word = getWord(sentence, findWordIndexAt(sentence, startMs));
    return { status: "extra", startMs, endMs: alignTime(pause.endMs), word };
  });
}

/** Returns the model's pauses and the learner's extra ones, in time order. */
export function getPauseMarks(sentence: Sentence, attempt: RhythmAttempt | null): PauseMark[] {
  const modelMarks = sentence.pauses.map(({ startMs, endMs, afterWordIndex }, index) => ({
    status: getModelPauseStatus(attempt, index),
    startMs,
    endMs,
    word: getWord(sentence, afterWordIndex),
  }));
  const extraMarks = attempt ? getExtraPauseMarks(sentence, attempt) : [];
  return [...modelMarks, ...extraMarks].sort((first, second) => first.startMs - second.startMs);
}

/** Returns the stretches of speech between `pauses`, which must be in time order. */
export function getPhraseRanges(durationMs: number, pauses: TimeRange[]): TimeRange[] {
  return [0, ...pauses.map((pause) => pause.endMs)].map((startMs, index) => ({
    startMs,
    endMs: pauses[index]?.startMs ?? durationMs,
  }));
}
