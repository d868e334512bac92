/** Separates the learner's voice from other periodic sound: taps, echoes and distant voices. */
import { countFrames, findPeakDb, getVoiceLevelsDb, type Frame, type FrameRange } from "./frame";

const MIN_RUN_FRAME_COUNT = 2;

/** A short or unclear run this far below the peak is an echo or noise. */
const LOW_LEVEL_RUN_DB = 19;
const SHORT_RUN_FRAME_COUNT = 5;

/** An impulse loses at least this much in each frame after its attack. */
const IMPULSE_DECAY_DB = 3;
const IMPULSE_ATTACK_FRAME_COUNT = 2;
const IMPULSE_DECAY_FRAME_COUNT = 5;

/** A vowel holds its level for 60 ms, or lasts 140 ms. Any other run must be within 160 ms of one. */
const VOWEL_LEVEL_RANGE_DB = 8;
const VOWEL_STEADY_FRAME_COUNT = 3;
const VOWEL_FRAME_COUNT = 7;
const MAX_SYLLABLE_GAP_FRAME_COUNT = 8;

/** A gap of more than 300 ms separates two phrases. */
export const MAX_PHRASE_GAP_FRAME_COUNT = 15;

/** A phrase that stays this far below the peak is another voice; see also `trailingPhrase.ts`. */
export const DISTANT_PHRASE_DB = 13;

/** Low rumble passes YIN's threshold in a few frames by chance. */
const MIN_SPEECH_CLEAR_FRAME_COUNT = 4;

export interface VoicedRun extends FrameRange {
  /** The frames that pass YIN's threshold within the pitch range. */
  clearFrameCount: number;
}

/** Splits `runs` at each gap of more than `maxGapFrameCount`. */
export function groupRuns<Run extends FrameRange>(runs: Run[], maxGapFrameCount: number): Run[][] {
  const groups: Run[][] = [];
  runs.forEach((run, index) => {
    if (index === 0 || run.startIndex - runs[index - 1].endIndex > maxGapFrameCount)
      groups.push([]);
    groups[groups.length - 1].push(run);
  });
  return groups;
}

function countClearFrames(runs: VoicedRun[]): number {
  return runs.reduce((total, run) => total + run.clearFrameCount, 0);
}

/** Whether the sound in `range` only decays, like a tap or a knock. */
export function isImpulse(frames: readonly Frame[], range: FrameRange): boolean {
  const levelsDb = getVoiceLevelsDb(frames, range);
  const decayDb = levelsDb
    .slice(IMPULSE_ATTACK_FRAME_COUNT, IMPULSE_ATTACK_FRAME_COUNT + IMPULSE_DECAY_FRAME_COUNT)
    .map((levelDb, index) => levelsDb[IMPULSE_ATTACK_FRAME_COUNT + index - 1] - levelDb);
  return decayDb.length > 1 && decayDb.every((lossDb) => lossDb > IMPULSE_DECAY_DB);
}

function isLowLevelRun(frames: readonly Frame[], run: VoicedRun, peakDb: number): boolean {
  const isLowConfidence = run.clearFrameCount === 0 || countFrames(run) < SHORT_RUN_FRAME_COUNT;
  return isLowConfidence && findPeakDb(frames, run) < peakDb - LOW_LEVEL_RUN_DB;
}

function isVowel(frames: readonly Frame[], run: FrameRange): boolean {
  if (countFrames(run) >= VOWEL_FRAME_COUNT) return true;
  const thresholdDb = findPeakDb(frames, run) - VOWEL_LEVEL_RANGE_DB;
  const steadyLevelsDb = getVoiceLevelsDb(frames, run).filter((levelDb) => levelDb > thresholdDb);
  return steadyLevelsDb.length >= VOWEL_STEADY_FRAME_COUNT;
}

/** Returns those of `runs` that are the speech whose peak level is `peakDb`. */
export function selectSpeechRuns(
  frames: readonly Frame[],
  runs: VoicedRun[],
  peakDb: number,
): VoicedRun[] {
  const plausibleRuns = runs.filter(
    (run) =>
      countFrames(run) >= MIN_RUN_FRAME_COUNT &&
      !isImpulse(frames, run) &&
      !isLowLevelRun(frames, run, peakDb),
  );
  const syllableRuns = groupRuns(plausibleRuns, MAX_SYLLABLE_GAP_FRAME_COUNT)
    .filter((neighbours) => neighbours.some((run) => isVowel(frames, run)))
    .flat();
  const speechRuns = groupRuns(syllableRuns, MAX_PHRASE_GAP_FRAME_COUNT)
    .filter((phrase) => countClearFrames(phrase) > 0)
    .filter((phrase) => phrase.some((run) => findPeakDb(frames, run) > peakDb - DISTANT_PHRASE_DB))
    .flat();
  return countClearFrames(speechRuns) >= MIN_SPEECH_CLEAR_FRAME_COUNT ? speechRuns : [];
}
