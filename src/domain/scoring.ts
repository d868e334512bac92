import type { UtteranceAnalysis } from "@/analysis/types";

import type { Sentence } from "./content";
import type { SentenceResult } from "./progress";
import { scoreRhythm, type RhythmScore } from "./rhythmScoring";

export interface AttemptScore {
  result: SentenceResult;
  /** Null for an Intonation sentence, and for a capture without speech. */
  rhythm: RhythmScore | null;
}

/** A voiced span below this fraction of the model's is a false start or a noise, not a reading. */
const MIN_READING_DURATION_FRACTION = 0.25;

function isFalseStart({ voicedSpan }: UtteranceAnalysis, sentence: Sentence): boolean {
  const minDurationMs = MIN_READING_DURATION_FRACTION * sentence.modelDurationMs;
  return voicedSpan !== null && voicedSpan.endMs - voicedSpan.startMs < minDurationMs;
}

function countStars(criteria: boolean[]): number {
  return criteria.filter(Boolean).length;
}

/**
 * Intonation earns a star each for the ending and a lively voice, and none if the ending could not
 * be measured or the attempt is a false start. Rhythm earns one each for speed, pauses and a lively
 * voice, whatever the ending.
 */
export function scoreAttempt(analysis: UtteranceAnalysis, sentence: Sentence): AttemptScore {
  const { livelinessSemitones, lively, voicedSpan, pauses } = analysis;
  const isIntonation = sentence.section === "intonation";
  const detectedEnding =
    isIntonation && isFalseStart(analysis, sentence) ? "none" : analysis.detectedEnding;
  const endingCorrect = detectedEnding === sentence.expectedEnding;
  const pitchResult = { detectedEnding, endingCorrect, liveliness: livelinessSemitones, lively };

  if (isIntonation) {
    const stars = detectedEnding === "none" ? 0 : countStars([endingCorrect, lively]);
    return {
      result: { ...pitchResult, syllablesPerSec: null, speedStar: null, pauseStar: null, stars },
      rhythm: null,
    };
  }

  const rhythm = voicedSpan && scoreRhythm(voicedSpan, pauses, sentence);
  const { syllablesPerSec = null, speedStar = false, pauseStar = false } = rhythm ?? {};
  const stars = countStars([speedStar, pauseStar, lively]);
  return { result: { ...pitchResult, syllablesPerSec, speedStar, pauseStar, stars }, rhythm };
}
