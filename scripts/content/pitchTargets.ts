import type { Pattern } from "@/domain/content";

import type { RandomSampler } from "./seededRandom";

/** Times are in milliseconds on the normal clip's timeline. */
export interface AccentTiming {
  onsetMs: number;
  vowelStartMs: number;
  vowelEndMs: number;
}

export interface PhraseTiming {
  startMs: number;
  prenuclearAccents: AccentTiming[];
  nucleus: AccentTiming;
  /** End of the last voiced vowel or sonorant, where a pitch tracker loses the voice. */
  endMs: number;
}

export interface PitchTarget {
  timeMs: number;
  /** Relative to the voice's base frequency. */
  semitones: number;
}

/** A lesson's pattern, or the rise that ends a non-final phrase. */
export type Tune = Pattern | "continuation";

type Range = [minimum: number, maximum: number];

interface TuneShape {
  /** The peak of the first prenuclear accent. */
  headPeak: Range;
  /** The pitch on the nuclear vowel: a peak in a fall, a trough in a rise. */
  nucleus: Range;
  /** The pitch at the end of the phrase. */
  boundary: Range;
}

/** In semitones. In ToBI terms the falls are H* L-L%, the questions L* H-H%, continuation L* L-H%. */
const TUNE_SHAPES: Record<Tune, TuneShape> = {
  statement: { headPeak: [4.4, 5.8], nucleus: [4.2, 5.6], boundary: [-6, -5.2] },
  wh: { headPeak: [5.4, 7], nucleus: [4.4, 5.8], boundary: [-6, -5.2] },
  instruction: { headPeak: [5, 6.4], nucleus: [4, 5.2], boundary: [-6.2, -5.4] },
  yesno: { headPeak: [3, 4.4], nucleus: [-2.6, -1.8], boundary: [6.6, 7.8] },
  surprised: { headPeak: [4, 5.5], nucleus: [-4, -3.2], boundary: [11.5, 12.8] },
  continuation: { headPeak: [3.8, 5.6], nucleus: [-2.4, -1.4], boundary: [2.6, 4.2] },
};

const PREHEAD: Range = [-1.5, -0.3];

/** Each prenuclear peak is this fraction of the previous one. */
const DOWNSTEP_RATIO: Range = [0.68, 0.84];
const LOWEST_PRENUCLEAR_PEAK = 2.2;
const LOWEST_VALLEY = -0.5;

/** The fractions of the emphasis by which valleys sink and a nuclear peak rises. */
const EMPHASIS_FRACTIONS = { valley: 0.5, nuclearPeak: 0.25 };

/** Positions within the accented vowel, as fractions of its length. */
const PRENUCLEAR_PEAK_POSITION: Range = [0.6, 1];
const NUCLEAR_PEAK_POSITION: Range = [0.12, 0.3];
const NUCLEAR_TROUGH_POSITION: Range = [0.18, 0.35];

/** The pitch sags after a peak at this rate, up to a limit, so adjacent accents form a plateau. */
const SAG_SEMITONES_PER_SECOND = 18;
const MAX_SAG: Range = [3.2, 4.4];

/** A fall steps up from just before its syllable, which makes the focus word stand out. */
const NUCLEAR_STEP_UP: Range = [2.6, 3.8];
const NUCLEAR_ONSET_LEAD_MS = 20;

/** A pitch tracker rejects steeper glides. */
const MAX_FALL_SEMITONES_PER_SECOND = 38;

/** A tail, the speech after the nuclear vowel, changes slope this long after it starts. */
const ELBOW_DELAY_MS = 60;

/** The part of the whole movement that is complete at the elbow. */
const ELBOW_FRACTION = 0.36;

/** A long tail keeps part of the movement for this final stretch, on which the ending is judged. */
const FINAL_MOVEMENT_MS = 340;
const FINAL_MOVEMENT_START_FRACTION = 0.44;

/** The movement ends this early, because the voice fades in the last frames. */
const FINAL_TARGET_LEAD_MS = 36;

function getVowelTime({ vowelStartMs, vowelEndMs }: AccentTiming, position: number): number {
  return vowelStartMs + position * (vowelEndMs - vowelStartMs);
}

function buildHead(
  phrase: PhraseTiming,
  shape: TuneShape,
  emphasis: number,
  sampleRandom: RandomSampler,
): PitchTarget[] {
  const startsAccented = (phrase.prenuclearAccents[0] ?? phrase.nucleus).onsetMs === phrase.startMs;
  let previous = {
    timeMs: phrase.startMs,
    semitones: startsAccented ? 1 : sampleRandom(...PREHEAD),
  };
  let peak = sampleRandom(...shape.headPeak) + emphasis;
  const lowestValley = LOWEST_VALLEY - emphasis * EMPHASIS_FRACTIONS.valley;
  const targets = [previous];
  for (const accent of phrase.prenuclearAccents) {
    const sag = Math.min(
      (SAG_SEMITONES_PER_SECOND * (accent.onsetMs - previous.timeMs)) / 1000,
      sampleRandom(...MAX_SAG) + emphasis * EMPHASIS_FRACTIONS.valley,
    );
    const valley = {
      timeMs: accent.onsetMs,
      semitones: Math.max(lowestValley, previous.semitones - sag),
    };
    previous = {
      timeMs: getVowelTime(accent, sampleRandom(...PRENUCLEAR_PEAK_POSITION)),
      semitones: peak,
    };
    targets.push(valley, previous);
    peak = Math.max(LOWEST_PRENUCLEAR_PEAK, peak * sampleRandom(...DOWNSTEP_RATIO));
  }
  return targets;
}

/** Moves from `nucleus` to `boundary`: directly in a short tail, by a gentler middle in a long one. */
function buildTail(phrase: PhraseTiming, nucleus: PitchTarget, boundary: number): PitchTarget[] {
  const endMs = phrase.endMs - FINAL_TARGET_LEAD_MS;
  const createTarget = (timeMs: number, fraction: number): PitchTarget => ({
    timeMs,
    semitones: nucleus.semitones + fraction * (boundary - nucleus.semitones),
  });
  const elbowMs = phrase.nucleus.vowelEndMs + ELBOW_DELAY_MS;
  const finalMovementStartMs = endMs - FINAL_MOVEMENT_MS;
  if (finalMovementStartMs <= elbowMs) return [nucleus, createTarget(endMs, 1)];
  return [
    nucleus,
    createTarget(elbowMs, ELBOW_FRACTION),
    createTarget(finalMovementStartMs, FINAL_MOVEMENT_START_FRACTION),
    createTarget(endMs, 1),
  ];
}

function buildFall(
  phrase: PhraseTiming,
  shape: TuneShape,
  emphasis: number,
  sampleRandom: RandomSampler,
): PitchTarget[] {
  const peak = {
    timeMs: getVowelTime(phrase.nucleus, sampleRandom(...NUCLEAR_PEAK_POSITION)),
    semitones: sampleRandom(...shape.nucleus) + emphasis * EMPHASIS_FRACTIONS.nuclearPeak,
  };
  const maximumFall = (MAX_FALL_SEMITONES_PER_SECOND * (phrase.endMs - peak.timeMs)) / 1000;
  const boundary = Math.max(sampleRandom(...shape.boundary), peak.semitones - maximumFall);
  const onset = {
    timeMs: phrase.nucleus.onsetMs - NUCLEAR_ONSET_LEAD_MS,
    semitones:
      peak.semitones - sampleRandom(...NUCLEAR_STEP_UP) - emphasis * EMPHASIS_FRACTIONS.valley,
  };
  return [onset, ...buildTail(phrase, peak, boundary)];
}

function buildRise(
  phrase: PhraseTiming,
  shape: TuneShape,
  sampleRandom: RandomSampler,
): PitchTarget[] {
  const trough = {
    timeMs: getVowelTime(phrase.nucleus, sampleRandom(...NUCLEAR_TROUGH_POSITION)),
    semitones: sampleRandom(...shape.nucleus),
  };
  const onset = { timeMs: phrase.nucleus.onsetMs, semitones: trough.semitones + 1 };
  return [onset, ...buildTail(phrase, trough, sampleRandom(...shape.boundary))];
}

/**
 * Returns a phrase's targets. `draw` varies their heights and timing. `emphasis` raises the first
 * peak by that many semitones and widens the other accents, but leaves the boundary as it is.
 */
export function buildPitchTargets(
  phrase: PhraseTiming,
  tune: Tune,
  emphasis: number,
  sampleRandom: RandomSampler,
): PitchTarget[] {
  const shape = TUNE_SHAPES[tune];
  const falls = shape.boundary[0] < shape.nucleus[0];
  return [
    ...buildHead(phrase, shape, emphasis, sampleRandom),
    ...(falls
      ? buildFall(phrase, shape, emphasis, sampleRandom)
      : buildRise(phrase, shape, sampleRandom)),
  ];
}
