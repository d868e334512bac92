import { LIVELY_THRESHOLD_SEMITONES } from "@/analysis/constants";
import { clamp, computeMedian } from "@/analysis/statistics";
import type { UtteranceAnalysis } from "@/analysis/types";
import type { ClipSpeed, Sentence } from "@/domain/content";
import { scoreAttempt } from "@/domain/scoring";

import { TIME_SCALES } from "./clipVariants";
import { computeMean } from "./series";

/** Both are stricter than the app's thresholds, so that no model passes narrowly. */
const MIN_LIVELINESS_SEMITONES = LIVELY_THRESHOLD_SEMITONES + 0.25;
const MIN_ENDING_CHANGE_SEMITONES = 2.75;

const MAX_CONTOUR_ERROR_SEMITONES = 1.25;

/** The accents share word times, but a vowel may start this many frames apart within a word. */
const CONTOUR_TOLERANCE_FRAMES = 2;

/** A larger step between frames of the model line is a tracking error. */
const MAX_CONTOUR_STEP_SEMITONES = 2.5;

const MAX_DURATION_MS = 6000;

/** The condition that must hold, and the failure to report when it does not. */
type Check = [passed: boolean, failure: string];

function listFailures(checks: Check[]): string[] {
  return checks.filter(([passed]) => !passed).map(([, failure]) => failure);
}

/** Returns the RMS distance of a clip's voiced frames from the model line, ignoring an offset. */
function measureContourError(
  { contour, voicedSpan }: UtteranceAnalysis,
  { modelContour, audioOffsetMs }: Sentence,
  speed: ClipSpeed,
): number {
  const frames = contour.semitones.flatMap((semitones, index) => {
    if (semitones === null || !voicedSpan) return [];
    const clipTimeMs = voicedSpan.startMs + index * contour.hopMs;
    const modelTimeMs = clipTimeMs / TIME_SCALES[speed] - audioOffsetMs;
    const modelIndex = clamp(Math.round(modelTimeMs / contour.hopMs), 0, modelContour.length - 1);
    return { semitones, modelIndex };
  });
  const offset = computeMedian(
    frames.map(({ semitones, modelIndex }) => semitones - modelContour[modelIndex]),
  );
  const squaredErrors = frames.map(({ semitones, modelIndex }) => {
    const nearbyValues = modelContour.slice(
      Math.max(0, modelIndex - CONTOUR_TOLERANCE_FRAMES),
      modelIndex + CONTOUR_TOLERANCE_FRAMES + 1,
    );
    return Math.min(...nearbyValues.map((value) => (semitones - offset - value) ** 2));
  });
  return Math.sqrt(computeMean(squaredErrors));
}

/** Returns the reasons why a clip would not pass as a learner's attempt at `sentence`. */
export function checkClip(
  analysis: UtteranceAnalysis,
  sentence: Sentence,
  speed: ClipSpeed,
): string[] {
  const { detectedEnding, endingChangeSemitones, livelinessSemitones, pauses } = analysis;
  const { result, rhythm } = scoreAttempt(analysis, sentence);
  const contourError = measureContourError(analysis, sentence, speed);
  const checks: Check[] = [
    [result.endingCorrect, `the ending is ${detectedEnding}, expected ${sentence.expectedEnding}`],
    [
      Math.abs(endingChangeSemitones) >= MIN_ENDING_CHANGE_SEMITONES,
      `the ending moves only ${endingChangeSemitones.toFixed(1)} semitones`,
    ],
    [
      livelinessSemitones >= MIN_LIVELINESS_SEMITONES,
      `liveliness is only ${livelinessSemitones.toFixed(2)} semitones`,
    ],
    [
      contourError <= MAX_CONTOUR_ERROR_SEMITONES,
      `the pitch departs from modelContour by ${contourError.toFixed(2)} semitones`,
    ],
  ];
  if (rhythm) {
    const expectedCategory = speed === "slow" ? "slow" : "natural";
    checks.push(
      [
        rhythm.speedCategory === expectedCategory,
        `the speed is ${rhythm.speedCategory}, expected ${expectedCategory}`,
      ],
      [
        rhythm.pauseStar && (speed === "slow" || pauses.length === sentence.pauses.length),
        `pauses start at ${pauses.map((pause) => pause.startMs - sentence.audioOffsetMs)} ms, ` +
          `expected ${sentence.pauses.map((pause) => pause.startMs)} ms`,
      ],
    );
  }
  return listFailures(checks);
}

export function checkSentence({ modelContour, modelDurationMs }: Sentence): string[] {
  const steps = modelContour.slice(1).map((value, index) => Math.abs(value - modelContour[index]));
  const largestStep = Math.max(...steps);
  return listFailures([
    [
      largestStep <= MAX_CONTOUR_STEP_SEMITONES,
      `modelContour jumps by ${largestStep.toFixed(1)} semitones`,
    ],
    [
      modelDurationMs <= MAX_DURATION_MS,
      `modelDurationMs is ${modelDurationMs}, above ${MAX_DURATION_MS}`,
    ],
  ]);
}
