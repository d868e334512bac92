import { FRAME_HOP_MS, LIVELY_THRESHOLD_SEMITONES, MIN_PAUSE_MS } from "./constants";
import { measureEnding } from "./ending";
import { findRuns, getFrameCenterMs, SILENCE_DB, type Frame } from "./frame";
import { createPitchContour, isVoiced } from "./pitchContour";
import { trackPitch } from "./pitchTracker";
import { computeStandardDeviation } from "./statistics";
import type { UtteranceAnalysis } from "./types";

export function analyzeFrames(frames: readonly Frame[]): UtteranceAnalysis {
  const f0Hz = trackPitch(frames);
  const contour = createPitchContour(f0Hz, FRAME_HOP_MS);
  const livelinessSemitones = computeStandardDeviation(contour.semitones.filter(isVoiced));
  const voicedFlags = f0Hz.map(isVoiced);
  const voicedSpan = voicedFlags.includes(true)
    ? {
        startMs: getFrameCenterMs(voicedFlags.indexOf(true)),
        endMs: getFrameCenterMs(voicedFlags.lastIndexOf(true)),
      }
    : null;
  const peakDb = frames.reduce((peak, frame) => Math.max(peak, frame.voiceBandDb), SILENCE_DB);
  const pauses = findRuns(
    frames.map(
      (frame, index) =>
        !voicedFlags[index] &&
        Math.max(frame.voiceBandDb, frame.fricativeBandDb + 10) < peakDb - 30,
    ),
  )
    .map((run) => ({
      startMs: getFrameCenterMs(run.startIndex - 1),
      endMs: getFrameCenterMs(run.endIndex),
    }))
    .filter(
      (gap) =>
        voicedSpan &&
        gap.startMs >= voicedSpan.startMs &&
        gap.endMs <= voicedSpan.endMs &&
        gap.endMs - gap.startMs >= MIN_PAUSE_MS,
    );
  return {
    hasSignal: peakDb > SILENCE_DB,
    f0Hz,
    speechSpan: voicedSpan,
    voicedSpan,
    contour,
    pauses,
    ...measureEnding(contour, livelinessSemitones),
    livelinessSemitones,
    lively: livelinessSemitones >= LIVELY_THRESHOLD_SEMITONES,
  };
}
