import type { Frame } from "./frame";
import { computeThresholdDb, type ReferenceLevels } from "./referenceLevels";

const AUDIBLE_RANGE_DB = 30;
const AUDIBLE_FRICATIVE_RANGE_DB = 38;
const AUDIBLE_NOISE_MARGIN_DB = 8;

/** Unvoiced consonants reach at most 400 ms from a vowel, with closures of up to 100 ms. */
const MAX_CONSONANT_FRAME_COUNT = 20;
const MAX_CLOSURE_FRAME_COUNT = 5;

/** Whether `frame` is loud enough, in either band, to be part of the speech. */
export function isAudible(frame: Frame, levels: ReferenceLevels): boolean {
  return (
    frame.voiceBandDb >
      computeThresholdDb(levels, "voiceBandDb", AUDIBLE_RANGE_DB, AUDIBLE_NOISE_MARGIN_DB) ||
    frame.fricativeBandDb >
      computeThresholdDb(
        levels,
        "fricativeBandDb",
        AUDIBLE_FRICATIVE_RANGE_DB,
        AUDIBLE_NOISE_MARGIN_DB,
      )
  );
}

/** Returns the index of the outermost consonant frame before (-1) or after (1) `voicedIndex`. */
export function findSpeechBoundary(
  frames: readonly Frame[],
  levels: ReferenceLevels,
  voicedIndex: number,
  direction: -1 | 1,
): number {
  let boundaryDistance = 0;
  for (let distance = 1; distance <= MAX_CONSONANT_FRAME_COUNT; distance++) {
    const frame: Frame | undefined = frames[voicedIndex + direction * distance];
    if (!frame || distance - boundaryDistance - 1 > MAX_CLOSURE_FRAME_COUNT) break;
    if (isAudible(frame, levels)) boundaryDistance = distance;
  }
  return voicedIndex + direction * boundaryDistance;
}
