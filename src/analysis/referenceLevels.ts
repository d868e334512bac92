import { isClearlyVoiced, SILENCE_DB, type BandLevels, type Frame } from "./frame";

/** A level must last this long to set the peak, which a tap does not. */
const PEAK_FRAME_COUNT = 4;
const NOISE_FRAME_COUNT = 3;

/** The harmonics of 50 and 60 Hz mains that YIN can report as a pitch. */
const MAINS_HARMONICS_HZ = [100, 120, 150, 180];
const MAINS_TOLERANCE_FRACTION = 0.015;
const HUM_FRAME_COUNT = 8;

/** The levels with which each frame is compared, so that microphone gain does not matter. */
export interface ReferenceLevels {
  /** The highest sustained voice-band level of periodic sound. */
  peakDb: number;
  /** The lowest levels of the background, or null while only voice has occurred. */
  noiseFloor: BandLevels | null;
}

export const INITIAL_REFERENCE_LEVELS: ReferenceLevels = { peakDb: SILENCE_DB, noiseFloor: null };

function endsWith(
  frames: readonly Frame[],
  frameCount: number,
  predicate: (frame: Frame) => boolean,
): boolean {
  return frames.length >= frameCount && frames.slice(-frameCount).every(predicate);
}

function isNearFrequency(frame: Frame, frequencyHz: number): boolean {
  return frame.candidates.some(
    ({ f0Hz }) => Math.abs(f0Hz / frequencyHz - 1) < MAINS_TOLERANCE_FRACTION,
  );
}

/** Background is either noise, which has no clear pitch, or hum, which stays on a mains harmonic. */
function endsWithBackground(frames: readonly Frame[]): boolean {
  return (
    endsWith(frames, NOISE_FRAME_COUNT, (frame) => !frame.candidates.some(isClearlyVoiced)) ||
    MAINS_HARMONICS_HZ.some((harmonicHz) =>
      endsWith(frames, HUM_FRAME_COUNT, (frame) => isNearFrequency(frame, harmonicHz)),
    )
  );
}

function raisePeak(peakDb: number, frames: readonly Frame[]): number {
  if (!endsWith(frames, PEAK_FRAME_COUNT, (frame) => frame.candidates.length > 0)) return peakDb;
  return Math.max(
    peakDb,
    Math.min(...frames.slice(-PEAK_FRAME_COUNT).map((frame) => frame.voiceBandDb)),
  );
}

function lowerNoiseFloor(
  noiseFloor: BandLevels | null,
  frames: readonly Frame[],
): BandLevels | null {
  if (!endsWithBackground(frames)) return noiseFloor;
  const lowerLevel = (band: keyof BandLevels): number =>
    Math.min(
      noiseFloor?.[band] ?? Infinity,
      Math.max(...frames.slice(-NOISE_FRAME_COUNT).map((frame) => frame[band])),
    );
  return { voiceBandDb: lowerLevel("voiceBandDb"), fricativeBandDb: lowerLevel("fricativeBandDb") };
}

/** Returns `levels` updated with the newest of `frames`. Call it once for each frame. */
export function updateReferenceLevels(
  levels: ReferenceLevels,
  frames: readonly Frame[],
): ReferenceLevels {
  // A Bluetooth microphone starts with zeros, which do not measure the noise floor.
  const hasZeros = frames
    .slice(-NOISE_FRAME_COUNT)
    .some((frame) => frame.voiceBandDb === SILENCE_DB);
  if (hasZeros && levels.peakDb === SILENCE_DB) return levels;
  return {
    peakDb: raisePeak(levels.peakDb, frames),
    noiseFloor: lowerNoiseFloor(levels.noiseFloor, frames),
  };
}

/** Returns the level that is both within `rangeDb` of the peak and `marginDb` above the noise. */
export function computeThresholdDb(
  levels: ReferenceLevels,
  band: keyof BandLevels,
  rangeDb: number,
  marginDb: number,
): number {
  return Math.max(levels.peakDb - rangeDb, (levels.noiseFloor?.[band] ?? SILENCE_DB) + marginDb);
}
