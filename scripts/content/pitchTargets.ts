import type { Pattern } from "@/domain/content";

import type { DrawNumber } from "./seededRandom";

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

/** Positions within the accented vowel, as fractions of its length. */
const PRENUCLEAR_PEAK_POSITION: Range = [0.6, 1];
const NUCLEAR_PEAK_POSITION: Range = [0.12, 0.3];
const NUCLEAR_TROUGH_POSITION: Range = [0.18, 0.35];

/** The pitch sags after a peak at this rate, up to a limit, so adjacent accents form a plateau. */
const SAG_SEMITONES_PER_SECOND = 18;
const MAXIMUM_SAG: Range = [3.2, 4.4];

/** A pitch tracker rejects steeper glides. */
const MAXIMUM_FALL_SEMITONES_PER_SECOND = 38;

/** A tail, the speech after the nuclear vowel, changes slope this long after it starts. */
const ELBOW_DELAY_MS = 90;

/** A long tail keeps part of the movement for this final stretch, on which the ending is judged. */
const FINAL_MOVEMENT_MS = 400;

/** The movement ends this early, because the voice fades in the last frames. */
const FINAL_TARGET_LEAD_MS = 36;

function getVowelTime({ vowelStartMs, vowelEndMs }: AccentTiming, position: number): number {
  return vowelStartMs + position * (vowelEndMs - vowelStartMs);
}

/** Returns the low target at an accented syllable's onset, given the preceding target. */
function buildValley(previous: PitchTarget, timeMs: number, draw: DrawNumber): PitchTarget {
  const sag = (SAG_SEMITONES_PER_SECOND * (timeMs - previous.timeMs)) / 1000;
  const semitones = previous.semitones - Math.min(sag, draw(...MAXIMUM_SAG));
  return { timeMs, semitones: Math.max(LOWEST_VALLEY, semitones) };
}

function buildHead(phrase: PhraseTiming, firstPeak: number, draw: DrawNumber): PitchTarget[] {
  const startsAccented = (phrase.prenuclearAccents[0] ?? phrase.nucleus).onsetMs === phrase.startMs;
  const targets = [{ timeMs: phrase.startMs, semitones: startsAccented ? 1 : draw(...PREHEAD) }];
  let peak = firstPeak;
  for (const accent of phrase.prenuclearAccents) {
    targets.push(buildValley(targets[targets.length - 1], accent.onsetMs, draw), {
      timeMs: getVowelTime(accent, draw(...PRENUCLEAR_PEAK_POSITION)),
      semitones: peak,
    });
    peak = Math.max(LOWEST_PRENUCLEAR_PEAK, peak * draw(...DOWNSTEP_RATIO));
  }
  return targets;
}

/** Moves from `nucleus` to `boundary`, passing the given fractions of the way in a long tail. */
function buildTail(
  phrase: PhraseTiming,
  nucleus: number,
  boundary: number,
  fractions: { elbow: number; finalMovement: number },
): PitchTarget[] {
  const getPitch = (fraction: number): number => nucleus + fraction * (boundary - nucleus);
  const elbowMs = phrase.nucleus.vowelEndMs + ELBOW_DELAY_MS;
  const tailMs = phrase.endMs - elbowMs;
  const targets: PitchTarget[] = [];
  if (tailMs > ELBOW_DELAY_MS) {
    targets.push({ timeMs: elbowMs, semitones: getPitch(fractions.elbow) });
  }
  if (tailMs > FINAL_MOVEMENT_MS) {
    const timeMs = phrase.endMs - FINAL_MOVEMENT_MS;
    targets.push({ timeMs, semitones: getPitch(fractions.finalMovement) });
  }
  return [...targets, { timeMs: phrase.endMs - FINAL_TARGET_LEAD_MS, semitones: boundary }];
}

function buildFall(
  phrase: PhraseTiming,
  shape: TuneShape,
  previous: PitchTarget,
  draw: DrawNumber,
): PitchTarget[] {
  const peak = draw(...shape.nucleus);
  const peakMs = getVowelTime(phrase.nucleus, draw(...NUCLEAR_PEAK_POSITION));
  const maximumFall = (MAXIMUM_FALL_SEMITONES_PER_SECOND * (phrase.endMs - peakMs)) / 1000;
  const boundary = Math.max(draw(...shape.boundary), peak - maximumFall);
  const valley = buildValley(previous, phrase.nucleus.onsetMs, draw);
  return [
    { ...valley, semitones: Math.max(valley.semitones, peak - 3) },
    { timeMs: peakMs, semitones: peak },
    ...buildTail(phrase, peak, boundary, { elbow: 0.42, finalMovement: 0.48 }),
  ];
}

function buildRise(phrase: PhraseTiming, tune: Tune, draw: DrawNumber): PitchTarget[] {
  const shape = TUNE_SHAPES[tune];
  const trough = draw(...shape.nucleus);
  const troughMs = getVowelTime(phrase.nucleus, draw(...NUCLEAR_TROUGH_POSITION));
  const fractions =
    tune === "continuation"
      ? { elbow: 0.2, finalMovement: 0.3 }
      : { elbow: 0.45, finalMovement: 0.52 };
  return [
    { timeMs: phrase.nucleus.onsetMs, semitones: trough + 1 },
    { timeMs: troughMs, semitones: trough },
    ...buildTail(phrase, trough, draw(...shape.boundary), fractions),
  ];
}

/**
 * Returns a phrase's targets in time order. `draw` varies their heights and timing, and
 * `headRaiseSemitones` is added to the first peak.
 */
export function buildPitchTargets(
  phrase: PhraseTiming,
  tune: Tune,
  headRaiseSemitones: number,
  draw: DrawNumber,
): PitchTarget[] {
  const shape = TUNE_SHAPES[tune];
  const firstPeak = draw(...shape.headPeak) + headRaiseSemitones;
  const head = buildHead(phrase, firstPeak, draw);
  const falls = shape.boundary[0] < shape.nucleus[0];
  const ending = falls
    ? buildFall(phrase, shape, head[head.length - 1], draw)
    : buildRise(phrase, tune, draw);
  return [...head, ...ending];
}
