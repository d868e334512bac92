import {
  FRAME_DURATION_MS,
  FRAME_HOP_MS,
  MAX_PITCH_HZ,
  MIN_PITCH_HZ,
  VOICING_THRESHOLD,
} from "./constants";
import type { TimeRange } from "./types";

/** One dip of YIN's normalized difference function. */
export interface PitchCandidate {
  f0Hz: number;
  /** 0 for a periodic signal and about 1 for noise. */
  aperiodicity: number;
}

/** Levels in dB relative to full scale. */
export interface BandLevels {
  /** 100–1000 Hz, where voicing has its energy. */
  voiceBandDb: number;
  /** Above 3 kHz, where fricatives have theirs. */
  fricativeBandDb: number;
}

/** The measurements of one 40 ms window. They do not depend on any later sample. */
export interface Frame extends BandLevels {
  /** In order of decreasing frequency. */
  candidates: PitchCandidate[];
}

/** Consecutive frames. `endIndex` is exclusive. */
export interface FrameRange {
  startIndex: number;
  endIndex: number;
}

/** The level assigned to digital silence. */
export const SILENCE_DB = -120;

export function getFrameCenterMs(frameIndex: number): number {
  return frameIndex * FRAME_HOP_MS + FRAME_DURATION_MS / 2;
}

export function countFrames(range: FrameRange): number {
  return range.endIndex - range.startIndex;
}

/** Returns each maximal range of true entries, in order. */
export function findRuns(flags: readonly boolean[]): FrameRange[] {
  const runs: FrameRange[] = [];
  for (let index = 0; index < flags.length; index++) {
    if (!flags[index]) continue;
    if (index > 0 && flags[index - 1]) runs[runs.length - 1].endIndex = index + 1;
    else runs.push({ startIndex: index, endIndex: index + 1 });
  }
  return runs;
}

export function getVoiceLevelsDb(frames: readonly Frame[], range: FrameRange): number[] {
  return frames.slice(range.startIndex, range.endIndex).map((frame) => frame.voiceBandDb);
}

export function findPeakDb(frames: readonly Frame[], range: FrameRange): number {
  return Math.max(...getVoiceLevelsDb(frames, range));
}

/** Returns the time from the centre of the first frame of `range` to the centre of its last. */
export function convertToTimeRange(range: FrameRange): TimeRange {
  return {
    startMs: getFrameCenterMs(range.startIndex),
    endMs: getFrameCenterMs(range.endIndex - 1),
  };
}

/** Whether YIN's own rule accepts `candidate`, without support from neighbouring frames. */
export function isClearlyVoiced({ aperiodicity, f0Hz }: PitchCandidate): boolean {
  return aperiodicity < VOICING_THRESHOLD && f0Hz >= MIN_PITCH_HZ && f0Hz <= MAX_PITCH_HZ;
}
