import { countFrames, findRuns, type Frame } from "./frame";
import { computeThresholdDb, type ReferenceLevels } from "./referenceLevels";
import { isImpulse } from "./speechRuns";

const MIN_SYLLABLE_FRAME_COUNT = 4;
const SYLLABLE_RANGE_DB = 14;
const SYLLABLE_NOISE_MARGIN_DB = 10;

/** "attached" continues the last tracked syllable; "separate" is a syllable of its own. */
export type UntrackedSyllable = "attached" | "separate";

/**
 * Looks for a vowel without a pitch, such as creak, in frames that follow the last voiced one. It is
 * loud, and unlike a fricative it is louder in the voice band than above 3 kHz.
 */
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
  const vowelFlags = trailingFrames.map(
    ({ voiceBandDb, fricativeBandDb }) => voiceBandDb > Math.max(thresholdDb, fricativeBandDb),
  );
  const lastVowel = findRuns(vowelFlags)
    .filter(
      (run) => countFrames(run) >= MIN_SYLLABLE_FRAME_COUNT && !isImpulse(trailingFrames, run),
    )
    .pop();
  if (!lastVowel) return null;
  return lastVowel.startIndex <= 1 ? "attached" : "separate";
}
