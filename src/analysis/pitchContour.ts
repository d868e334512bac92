import { computeMedian } from "./statistics";
import type { PitchContour } from "./types";

/** Returns the signed interval from `referenceHz` to `frequencyHz`. */
export function convertToSemitones(frequencyHz: number, referenceHz: number): number {
  return 12 * Math.log2(frequencyHz / referenceHz);
}

export function isVoiced(pitch: number | null): pitch is number {
  return pitch !== null;
}

/** Trims `f0Hz` to its first and last voiced entries and converts it to semitones from its median. */
export function createPitchContour(f0Hz: readonly (number | null)[], hopMs: number): PitchContour {
  const voicedFlags = f0Hz.map(isVoiced);
  if (!voicedFlags.includes(true)) return { hopMs, semitones: [] };
  const medianHz = computeMedian(f0Hz.filter(isVoiced));
  const semitones = f0Hz
    .slice(voicedFlags.indexOf(true), voicedFlags.lastIndexOf(true) + 1)
    .map((pitchHz) => (pitchHz === null ? null : convertToSemitones(pitchHz, medianHz)));
  return { hopMs, semitones };
}
