/** Separates a quiet last phrase from a distant voice, which can have the same level. */
import { findRuns, type Frame } from "./frame";
import { convertToSemitones, isVoiced } from "./pitchContour";
import { trackPitch, VOICING_RANGE_DB } from "./pitchTracker";
import type { ReferenceLevels } from "./referenceLevels";
import { DISTANT_PHRASE_DB, groupRuns, MAX_PHRASE_GAP_FRAME_COUNT } from "./speechRuns";
import { computeMedian } from "./statistics";

/** A phrase that starts within 700 ms of the speech can continue the sentence. */
export const MAX_CONTINUATION_GAP_FRAME_COUNT = 35;

/** The level below the peak that such a phrase must reach, and that its median must exceed. */
export const CONTINUATION_RANGE_DB = 19;
const CONTINUATION_MEDIAN_RANGE_DB = 21;

/** A median pitch further than this from the speaker's belongs to another voice. */
const MAX_SAME_VOICE_SEMITONES = 6;

/** Reverberation makes a distant voice at least this many times as aperiodic as the speaker's. */
const DISTANT_APERIODICITY_RATIO = 3;

/** A continuation has 300 ms of voicing within `VOICING_RANGE_DB`. Less than 140 ms is ignored. */
const MIN_CONTINUATION_FRAME_COUNT = 15;
const MIN_AMBIGUOUS_FRAME_COUNT = 7;

type PhraseSource = "speaker" | "background" | "ambiguous";

export interface SpeechTrack {
  f0Hz: (number | null)[];
  /** Whether an excluded phrase after the last voiced frame may be the end of the sentence. */
  hasAmbiguousTail: boolean;
}

/**
 * Tracks phrases down to `rangeDb` below the peak. Returns no pitch unless its median is near that
 * of non-empty `speakerPitchesHz`.
 */
export function trackQuietPitch(
  frames: readonly Frame[],
  levels: ReferenceLevels,
  speakerPitchesHz: readonly number[],
  rangeDb: number,
): (number | null)[] {
  const peakDb = levels.peakDb - (rangeDb - DISTANT_PHRASE_DB);
  const f0Hz = trackPitch(frames, { ...levels, peakDb });
  const pitchesHz = f0Hz.filter(isVoiced);
  if (pitchesHz.length === 0) return f0Hz;
  const semitones = convertToSemitones(computeMedian(pitchesHz), computeMedian(speakerPitchesHz));
  return Math.abs(semitones) <= MAX_SAME_VOICE_SEMITONES ? f0Hz : f0Hz.fill(null);
}

/** Trims `tailF0Hz`, which starts one phrase gap after the speech, to the voicing that is nearby. */
function selectNearbyPhrase(tailF0Hz: (number | null)[]): (number | null)[] {
  const [runs] = groupRuns(findRuns(tailF0Hz.map(isVoiced)), MAX_CONTINUATION_GAP_FRAME_COUNT);
  if (!runs) return [];
  const gapFrameCount = MAX_PHRASE_GAP_FRAME_COUNT + runs[0].startIndex;
  if (gapFrameCount > MAX_CONTINUATION_GAP_FRAME_COUNT) return [];
  return tailF0Hz.slice(0, runs[runs.length - 1].endIndex);
}

function selectVoicedFrames(frames: readonly Frame[], f0Hz: (number | null)[]): Frame[] {
  return frames.slice(0, f0Hz.length).filter((_, index) => isVoiced(f0Hz[index]));
}

function measureAperiodicity(voicedFrames: Frame[]): number {
  return computeMedian(
    voicedFrames.map(({ candidates }) =>
      Math.min(...candidates.map(({ aperiodicity }) => aperiodicity)),
    ),
  );
}

/** Compares the voiced frames of a quiet phrase with those of the speech before it. */
function classifyPhrase(
  phraseFrames: Frame[],
  speechFrames: Frame[],
  peakDb: number,
): PhraseSource {
  const depthsDb = phraseFrames.map((frame) => peakDb - frame.voiceBandDb);
  const inRangeFrameCount = depthsDb.filter((depthDb) => depthDb < VOICING_RANGE_DB).length;
  if (inRangeFrameCount < MIN_AMBIGUOUS_FRAME_COUNT) return "background";

  const isInContinuationRange =
    Math.min(...depthsDb) < CONTINUATION_RANGE_DB &&
    computeMedian(depthsDb) < CONTINUATION_MEDIAN_RANGE_DB;
  if (isInContinuationRange)
    return inRangeFrameCount >= MIN_CONTINUATION_FRAME_COUNT ? "speaker" : "ambiguous";

  const aperiodicityRatio = measureAperiodicity(phraseFrames) / measureAperiodicity(speechFrames);
  return aperiodicityRatio >= DISTANT_APERIODICITY_RATIO ? "background" : "ambiguous";
}

/** Tracks a whole capture, including a quiet phrase that closely follows the rest of the speech. */
export function trackSpeech(frames: readonly Frame[], levels: ReferenceLevels): SpeechTrack {
  const f0Hz = trackPitch(frames, levels);
  const pitchesHz = f0Hz.filter(isVoiced);
  if (pitchesHz.length === 0) return { f0Hz, hasAmbiguousTail: false };

  const tailStartIndex = f0Hz.map(isVoiced).lastIndexOf(true) + 1 + MAX_PHRASE_GAP_FRAME_COUNT;
  const tailFrames = frames.slice(tailStartIndex);
  const phraseF0Hz = selectNearbyPhrase(
    trackQuietPitch(tailFrames, levels, pitchesHz, VOICING_RANGE_DB),
  );
  const source = classifyPhrase(
    selectVoicedFrames(tailFrames, phraseF0Hz),
    selectVoicedFrames(frames, f0Hz),
    levels.peakDb,
  );
  if (source === "speaker") f0Hz.splice(tailStartIndex, phraseF0Hz.length, ...phraseF0Hz);
  return { f0Hz, hasAmbiguousTail: source === "ambiguous" };
}
