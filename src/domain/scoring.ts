import type { UtteranceAnalysis } from "@/analysis/types";

import type { Sentence } from "./content";
import type { SentenceResult } from "./progress";
import { scoreRhythm, type RhythmScore } from "./rhythmScoring";

export interface AttemptScore {
  result: SentenceResult;
  /** Null for an Intonation sentence, and for a capture without speech. */
  rhythm: RhythmScore | null;
}

function countStars(criteria: boolean[]): number {
  return criteria.filter(Boolean).length;
}

/**
 * Intonation earns a star each for the ending and a lively voice, and none if the ending could not
 * be measured. Rhythm earns one each for speed, pauses and a lively voice, whatever the ending.
 */
export function scoreAttempt(analysis: UtteranceAnalysis, sentence: Sentence): AttemptScore {
  const { detectedEnding, livelinessSemitones, lively, voicedSpan, pauses } = analysis;
  const endingCorrect = detectedEnding === sentence.expectedEnding;
  const pitchResult = { detectedEnding, endingCorrect, liveliness: livelinessSemitones, lively };

  if (sentence.section === "intonation") {
    const stars = detectedEnding === "none" ? 0 : countStars([endingCorrect, lively]);
    return {
      result: { ...pitchResult, syllablesPerSec: null, speedStar: null, pauseStar: null, stars },
      rhythm: null,
    };
  }

  const rhythm = voicedSpan && scoreRhythm(voicedSpan, pauses, sentence);
  const { syllablesPerSec = 0, speedStar = false, pauseStar = false } = rhythm ?? {};
  const stars = countStars([speedStar, pauseStar, lively]);
  return { result: { ...pitchResult, syllablesPerSec, speedStar, pauseStar, stars }, rhythm };
}
