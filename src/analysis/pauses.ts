import { FRAME_HOP_MS, MIN_PAUSE_MS } from "./constants";
import { convertToTimeRange, countFrames, findRuns, type Frame, type FrameRange } from "./frame";
import { computeThresholdDb, type ReferenceLevels } from "./referenceLevels";
import type { TimeRange } from "./types";

const SILENCE_RANGE_DB = 30;
const SILENCE_FRICATIVE_RANGE_DB = 38;
const SILENCE_NOISE_MARGIN_DB = 6;

/** Two silences this far apart without voicing enclose a breath; consonants are shorter. */
const MIN_BREATH_PAUSE_MS = 360;

/** The sound stops and resumes within the frames on either side of `silence`. */
function measureSilenceMs(silence: FrameRange): number {
  return (countFrames(silence) + 1) * FRAME_HOP_MS;
}

/** Returns the one pause among the silences of an unvoiced gap, with any breath or click inside it. */
function selectPause(silences: FrameRange[]): FrameRange | null {
  if (silences.length === 0) return null;
  const extent = {
    startIndex: silences[0].startIndex,
    endIndex: silences[silences.length - 1].endIndex,
  };
  if (measureSilenceMs(extent) >= MIN_BREATH_PAUSE_MS) return extent;
  return silences.find((silence) => measureSilenceMs(silence) >= MIN_PAUSE_MS) ?? null;
}

/** Finds the gaps between `voicedRuns` that are quiet in both bands, which a fricative is not. */
export function findPauses(
  frames: readonly Frame[],
  levels: ReferenceLevels,
  voicedRuns: FrameRange[],
): TimeRange[] {
  const voiceThresholdDb = computeThresholdDb(
    levels,
    "voiceBandDb",
    SILENCE_RANGE_DB,
    SILENCE_NOISE_MARGIN_DB,
  );
  const fricativeThresholdDb = computeThresholdDb(
    levels,
    "fricativeBandDb",
    SILENCE_FRICATIVE_RANGE_DB,
    SILENCE_NOISE_MARGIN_DB,
  );
  return voicedRuns.slice(1).flatMap((nextRun, index) => {
    const gapStartIndex = voicedRuns[index].endIndex;
    const silentFlags = frames
      .slice(gapStartIndex, nextRun.startIndex)
      .map(
        (frame) =>
          frame.voiceBandDb < voiceThresholdDb && frame.fricativeBandDb < fricativeThresholdDb,
      );
    const pause = selectPause(findRuns(silentFlags));
    if (!pause) return [];
    return convertToTimeRange({
      startIndex: gapStartIndex + pause.startIndex - 1,
      endIndex: gapStartIndex + pause.endIndex + 1,
    });
  });
}
