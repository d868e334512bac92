import { FRAME_HOP_MS, MIN_PAUSE_MS } from "./constants";
import {
  convertToTimeRange,
  countFrames,
  findRuns,
  type BandLevels,
  type Frame,
  type FrameRange,
} from "./frame";
import { computeThresholdDb, type ReferenceLevels } from "./referenceLevels";
import type { TimeRange } from "./types";

const SILENCE_RANGE_DB = 30;
const SILENCE_FRICATIVE_RANGE_DB = 45;
const SILENCE_NOISE_MARGIN_DB = 6;

/** A sound this far below the peak can be a breath. */
const BREATH_RANGE_DB = 18;

/** Two silences that span this long enclose a breath or a click; consonant clusters are shorter. */
const MIN_BREATH_PAUSE_MS = 360;

/** The sound stops and resumes within the frames on either side of `silence`. */
function measureSilenceMs(silence: FrameRange): number {
  return (countFrames(silence) + 1) * FRAME_HOP_MS;
}

/** Returns the one pause among the silences of a gap, with any breath inside it. */
function selectPause(silences: FrameRange[]): FrameRange | null {
  if (silences.length === 0) return null;
  const extent = {
    startIndex: silences[0].startIndex,
    endIndex: silences[silences.length - 1].endIndex,
  };
  if (measureSilenceMs(extent) >= MIN_BREATH_PAUSE_MS) return extent;
  return silences.find((silence) => measureSilenceMs(silence) >= MIN_PAUSE_MS) ?? null;
}

/** Finds the unvoiced gaps within `voicedRange` that are quiet in both bands, unlike a fricative. */
export function findPauses(
  frames: readonly Frame[],
  levels: ReferenceLevels,
  f0Hz: readonly (number | null)[],
  voicedRange: FrameRange,
): TimeRange[] {
  const getThresholdDb = (band: keyof BandLevels, rangeDb: number): number =>
    computeThresholdDb(levels, band, rangeDb, SILENCE_NOISE_MARGIN_DB);
  const breathThresholdDb = getThresholdDb("voiceBandDb", BREATH_RANGE_DB);
  const voiceThresholdDb = getThresholdDb("voiceBandDb", SILENCE_RANGE_DB);
  const fricativeThresholdDb = getThresholdDb("fricativeBandDb", SILENCE_FRICATIVE_RANGE_DB);
  const isSilent = (frame: Frame): boolean =>
    frame.voiceBandDb < voiceThresholdDb && frame.fricativeBandDb < fricativeThresholdDb;

  return findRuns(
    frames.map((frame, index) => f0Hz[index] === null && frame.voiceBandDb < breathThresholdDb),
  )
    .filter((gap) => gap.startIndex > voicedRange.startIndex && gap.endIndex < voicedRange.endIndex)
    .flatMap(({ startIndex, endIndex }) => {
      const pause = selectPause(findRuns(frames.slice(startIndex, endIndex).map(isSilent)));
      if (!pause) return [];
      return convertToTimeRange({
        startIndex: startIndex + pause.startIndex - 1,
        endIndex: startIndex + pause.endIndex + 1,
      });
    });
}
