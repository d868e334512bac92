import { analyzeSamples } from "@/analysis/captureAnalyzer";
import { LIVELY_THRESHOLD_SEMITONES } from "@/analysis/constants";
import { getFrameCenterMs } from "@/analysis/frame";
import type { TimeRange, UtteranceAnalysis } from "@/analysis/types";

import { simulateStops, type StopSimulation } from "./captureSimulation";
import type { CorpusClip } from "./corpus";
import type { Measure, Tally } from "./measure";

const SPEECH_GROUPS = ["natural", "resynthesized", "degraded"];

/** A reference this close to the lively threshold could fall on either side of it. */
const LIVELY_UNCERTAINTY_SEMITONES = 0.3;
const FLAT_REFERENCE_SEMITONES = 1.2;
const GROSS_PITCH_ERROR_FRACTION = 0.2;
const PAUSE_BOUNDARY_TOLERANCE_MS = 100;

export interface AnalyzedClip extends Omit<CorpusClip, "samples"> {
  analysis: UtteranceAnalysis;
  /** Null for a clip without speech. */
  stops: StopSimulation | null;
}

export function analyzeClip({ samples, ...clip }: CorpusClip): AnalyzedClip {
  const { speechStartMs: startMs, speechEndMs: endMs } = clip;
  const stops =
    startMs === null || endMs === null ? null : simulateStops(samples, { startMs, endMs });
  return { ...clip, analysis: analyzeSamples(samples), stops };
}

function hasEndingLabel({ expectedEnding }: AnalyzedClip): boolean {
  return expectedEnding !== null && expectedEnding !== "none";
}

function checkEnding(clip: AnalyzedClip): boolean | null {
  return hasEndingLabel(clip) ? clip.analysis.detectedEnding === clip.expectedEnding : null;
}

function checkOppositeEnding(clip: AnalyzedClip): boolean | null {
  const endings = [clip.expectedEnding, clip.analysis.detectedEnding];
  return hasEndingLabel(clip) ? endings.includes("rising") && endings.includes("falling") : null;
}

function checkLively({
  referenceLivelinessSemitones: reference,
  analysis,
}: AnalyzedClip): boolean | null {
  if (reference === null) return null;
  const distance = reference - LIVELY_THRESHOLD_SEMITONES;
  return Math.abs(distance) < LIVELY_UNCERTAINTY_SEMITONES
    ? null
    : analysis.lively === distance > 0;
}

/** Compares the frames that are voiced in both the analysis and the reference. */
function tallyGrossPitchErrors({ referencePitch, analysis }: AnalyzedClip): Tally | null {
  if (!referencePitch) return null;
  const relativeErrors = analysis.f0Hz.flatMap((pitchHz, frameIndex) => {
    const offsetMs = getFrameCenterMs(frameIndex) - referencePitch.firstFrameCenterMs;
    const referenceHz = referencePitch.f0Hz[Math.round(offsetMs / referencePitch.hopMs)];
    return pitchHz && referenceHz ? [Math.abs(pitchHz / referenceHz - 1)] : [];
  });
  const count = relativeErrors.filter((error) => error > GROSS_PITCH_ERROR_FRACTION).length;
  return { count, total: relativeErrors.length };
}

function tallyFoundPauses({ referencePausesMs, analysis }: AnalyzedClip): Tally {
  const isFound = (reference: TimeRange): boolean =>
    analysis.pauses.some(
      (pause) =>
        Math.abs(pause.startMs - reference.startMs) <= PAUSE_BOUNDARY_TOLERANCE_MS &&
        Math.abs(pause.endMs - reference.endMs) <= PAUSE_BOUNDARY_TOLERANCE_MS,
    );
  return { count: referencePausesMs.filter(isFound).length, total: referencePausesMs.length };
}

const ENDING: Measure<AnalyzedClip> = {
  name: "Ending right",
  target: { minPercent: 98 },
  tallySubject: checkEnding,
};

const OPPOSITE_ENDING: Measure<AnalyzedClip> = {
  name: "Opposite direction",
  target: { maxPercent: 1 },
  tallySubject: checkOppositeEnding,
};

const LIVELY: Measure<AnalyzedClip> = {
  name: "Lively agrees",
  target: { minPercent: 96 },
  tallySubject: checkLively,
};

const GROSS_PITCH_ERROR: Measure<AnalyzedClip> = {
  name: "Frames over 20% off",
  target: { maxPercent: 0.6 },
  tallySubject: tallyGrossPitchErrors,
};

const AUTOMATIC_STOP: Measure<AnalyzedClip> = {
  name: "Stop after 1.0–1.6 s",
  target: { minPercent: 96 },
  tallySubject: ({ stops }) => stops && stops.stopDelayMs >= 1000 && stops.stopDelayMs <= 1600,
};

/** The measures that are shown for each group, condition and speaker type. */
export const BREAKDOWN_MEASURES = [
  ENDING,
  OPPOSITE_ENDING,
  LIVELY,
  GROSS_PITCH_ERROR,
  AUTOMATIC_STOP,
];

export const TARGET_MEASURES: Measure<AnalyzedClip>[] = [
  ...SPEECH_GROUPS.map((group) => ({
    ...ENDING,
    name: `${ENDING.name}, ${group}`,
    tallySubject: (clip: AnalyzedClip) => (clip.group === group ? checkEnding(clip) : null),
  })),
  OPPOSITE_ENDING,
  {
    name: "Non-speech with a verdict or a star",
    target: { maxCount: 0 },
    tallySubject: ({ expectedEnding, analysis }) =>
      expectedEnding === "none" ? analysis.speechSpan !== null : null,
  },
  {
    name: "Monotone lively or not level",
    target: { maxCount: 1 },
    tallySubject: ({ condition, analysis }) =>
      condition === "monotone" ? analysis.lively || analysis.detectedEnding !== "level" : null,
  },
  LIVELY,
  {
    name: "Flat natural clip called lively",
    target: { maxCount: 0 },
    tallySubject: ({ group, referenceLivelinessSemitones: reference, analysis }) =>
      group === "natural" && reference !== null && reference < FLAT_REFERENCE_SEMITONES
        ? analysis.lively
        : null,
  },
  GROSS_PITCH_ERROR,
  AUTOMATIC_STOP,
  {
    name: "Stop during speech",
    target: { maxCount: 0 },
    tallySubject: ({ stops }) => stops && stops.stopDelayMs < 0,
  },
  {
    name: "Stop in a 1.0 s gap",
    target: { maxPercent: 1 },
    tallySubject: ({ stops }) => stops && stops.stopsInHesitation,
  },
  {
    name: "Inserted pause found within 100 ms",
    target: { minPercent: 100 },
    tallySubject: tallyFoundPauses,
  },
];
