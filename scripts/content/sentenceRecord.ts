import type { TimeRange, UtteranceAnalysis } from "@/analysis/types";
import type { Sentence } from "@/domain/content";
import { EXPECTED_ENDING_BY_PATTERN } from "@/domain/content";
import { computeSpeakingTimeMs } from "@/domain/rhythmScoring";

import { getClipPath } from "./clipVariants";
import type { ParsedMarkup } from "./markup";
import { interpolateGaps, smoothValues } from "./series";
import type { SourceSentence } from "./sources";
import { getFinalPattern } from "./sources";

/** Removes the jitter at consonants from the drawn line. */
const CONTOUR_SMOOTHING_FRAMES = 2;

export interface SentenceMeasurements {
  /** Each token's position in the normal clips. */
  tokenTimes: TimeRange[];
  syllableCount: number;
  /** Of the encoded US normal clip. */
  analysis: UtteranceAnalysis;
}

function buildWords(
  { words, tokens }: ParsedMarkup,
  tokenTimes: TimeRange[],
  originMs: number,
): Sentence["words"] {
  return words.map((text, wordIndex) => {
    const times = tokenTimes.filter((_, index) => tokens[index].wordIndex === wordIndex);
    return {
      text,
      startMs: times[0].startMs - originMs,
      endMs: times[times.length - 1].endMs - originMs,
    };
  });
}

function findPauses(words: Sentence["words"]): Sentence["pauses"] {
  return words
    .slice(1)
    .map((word, index) => ({
      startMs: words[index].endMs,
      endMs: word.startMs,
      afterWordIndex: index,
    }))
    .filter((gap) => gap.endMs > gap.startMs);
}

export function buildSentenceRecord(
  source: SourceSentence,
  markup: ParsedMarkup,
  { tokenTimes, syllableCount, analysis }: SentenceMeasurements,
): Sentence {
  const { voicedSpan, contour } = analysis;
  if (!voicedSpan) throw new Error("The analyzer found no speech in the us normal clip");
  const words = buildWords(markup, tokenTimes, voicedSpan.startMs);
  const pauses = findPauses(words);
  const nuclei = markup.tokens.filter((token) => token.pitchAccent === "nuclear");
  const modelContour = smoothValues(interpolateGaps(contour.semitones), CONTOUR_SMOOTHING_FRAMES);

  return {
    id: source.id,
    level: source.level,
    section: source.section,
    pattern: source.pattern,
    text: markup.words.join(" "),
    modelAudioUS: getClipPath(source, { accent: "us", speed: "normal" }),
    modelAudioUK: getClipPath(source, { accent: "uk", speed: "normal" }),
    slowAudioUS: getClipPath(source, { accent: "us", speed: "slow" }),
    slowAudioUK: getClipPath(source, { accent: "uk", speed: "slow" }),
    modelContour: modelContour.map((semitones) => Number(semitones.toFixed(1))),
    modelDurationMs: voicedSpan.endMs - voicedSpan.startMs,
    syllableCount,
    expectedPausesMs: pauses.map((pause) => computeSpeakingTimeMs(pause.startMs, pauses)),
    expectedEnding: EXPECTED_ENDING_BY_PATTERN[getFinalPattern(source)],
    audioOffsetMs: voicedSpan.startMs,
    words,
    focusWordIndex: nuclei[nuclei.length - 1].wordIndex,
    pauses,
  };
}
