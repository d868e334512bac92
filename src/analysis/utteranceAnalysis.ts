import { FRAME_HOP_MS, LIVELY_THRESHOLD_SEMITONES } from "./constants";
import { measureEnding, UNMEASURED_ENDING, type Ending } from "./ending";
import { convertToTimeRange, type Frame, type FrameRange } from "./frame";
import { findPauses } from "./pauses";
import { createPitchContour, isVoiced } from "./pitchContour";
import type { ReferenceLevels } from "./referenceLevels";
import { findSpeechBoundary } from "./speechExtent";
import { computeStandardDeviation } from "./statistics";
import { trackSpeech } from "./trailingPhrase";
import type { UtteranceAnalysis } from "./types";
import { findUntrackedSyllable } from "./untrackedSyllable";

/** Speech that was voiced within 300 ms of the duration limit may continue after a consonant. */
const MIN_FINISHED_FRAME_COUNT = 15;

/** A sound within 500 ms of the last voicing may be the last syllable. */
const LAST_SYLLABLE_FRAME_COUNT = 25;

/** Whether `ending` describes the end of the speech, given the frames after the last voiced one. */
function isEndingMeasurable(
  ending: Ending,
  trailingFrames: Frame[],
  levels: ReferenceLevels,
  isTruncated: boolean,
): boolean {
  if (isTruncated && trailingFrames.length < MIN_FINISHED_FRAME_COUNT) return false;
  const untrackedSyllable = findUntrackedSyllable(
    trailingFrames.slice(0, LAST_SYLLABLE_FRAME_COUNT),
    levels,
  );
  // Creak is the usual continuation of a fall, but it contradicts a rise.
  if (untrackedSyllable === "attached") return ending.detectedEnding === "falling";
  return untrackedSyllable === null;
}

function includeConsonants(
  frames: readonly Frame[],
  levels: ReferenceLevels,
  voicedRange: FrameRange,
): FrameRange {
  return {
    startIndex: findSpeechBoundary(frames, levels, voicedRange.startIndex, -1),
    endIndex: findSpeechBoundary(frames, levels, voicedRange.endIndex - 1, 1) + 1,
  };
}

/** Analyzes a whole capture. `isTruncated` is true if the duration limit ended it. */
export function analyzeFrames(
  frames: readonly Frame[],
  levels: ReferenceLevels,
  isTruncated: boolean,
): Omit<UtteranceAnalysis, "hasSignal"> {
  const { f0Hz, hasAmbiguousTail } = trackSpeech(frames, levels);
  const contour = createPitchContour(f0Hz, FRAME_HOP_MS);
  const livelinessSemitones = computeStandardDeviation(contour.semitones.filter(isVoiced));
  const pitch = {
    f0Hz,
    contour,
    livelinessSemitones,
    lively: livelinessSemitones >= LIVELY_THRESHOLD_SEMITONES,
  };

  const voicedFlags = f0Hz.map(isVoiced);
  if (!voicedFlags.includes(true))
    return { ...pitch, ...UNMEASURED_ENDING, speechSpan: null, voicedSpan: null, pauses: [] };

  const voicedRange = {
    startIndex: voicedFlags.indexOf(true),
    endIndex: voicedFlags.lastIndexOf(true) + 1,
  };
  const ending = measureEnding(contour, livelinessSemitones);
  const trailingFrames = frames.slice(voicedRange.endIndex);
  const hasEnding =
    !hasAmbiguousTail && isEndingMeasurable(ending, trailingFrames, levels, isTruncated);
  return {
    ...pitch,
    ...(hasEnding ? ending : UNMEASURED_ENDING),
    speechSpan: convertToTimeRange(includeConsonants(frames, levels, voicedRange)),
    voicedSpan: convertToTimeRange(voicedRange),
    pauses: findPauses(frames, levels, f0Hz, voicedRange),
  };
}
