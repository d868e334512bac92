import { countFrames, findRuns, type Frame } from "./frame";
import { computeThresholdDb, type ReferenceLevels } from "./referenceLevels";
import { isImpulse } from "./speechRuns";

const SEARCH_FRAME_COUNT = 25;
const MIN_SYLLABLE_FRAME_COUNT = 4;
const SYLLABLE_RANGE_DB = 14;
const SYLLABLE_NOISE_MARGIN_DB = 10;

/** A vowel's voice band exceeds its fricative band by this much; a final consonant's does not. */
const VOWEL_BAND_RATIO_DB = 6;

/** "attached" continues the last tracked syllable; "separate" is a syllable of its own. */
export type UntrackedSyllable = "attached" | "separate";

/** Looks for a loud vowel without a pitch, such as creak, in the frames after the last voiced one. */
export function findUntrackedSyllable(
  trailingFrames: readonly Frame[],
  levels: ReferenceLevels,
): UntrackedSyllable | null {
  const thresholdDb = computeThresholdDb(
    levels,
    "voiceBandDb",
    SYLLABLE_RANGE_DB,
    SYLLABLE_NOISE_MARGIN_DB,
  );
  const vowelFlags = trailingFrames
    .slice(0, SEARCH_FRAME_COUNT)
    .map(
      ({ voiceBandDb, fricativeBandDb }) =>
        voiceBandDb > Math.max(thresholdDb, fricativeBandDb + VOWEL_BAND_RATIO_DB),
    );
  const lastVowel = findRuns(vowelFlags)
    .filter(
      (run) => countFrames(run) >= MIN_SYLLABLE_FRAME_COUNT && !isImpulse(trailingFrames, run),
    )
    .pop();
  if (!lastVowel) return null;
  return lastVowel.startIndex <= 1 ? "attached" : "separate";
}
