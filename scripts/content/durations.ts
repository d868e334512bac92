import { clamp } from "@/analysis/statistics";
import type { Pattern } from "@/domain/content";

import type { AlignedToken } from "./alignment";
import type { PhoneClass } from "./phones";
import { getPhoneClass } from "./phones";
import type { EnginePhone } from "./picoEngine";
import { ENGINE_FRAME_MS } from "./picoEngine";
import { accumulateValues, computeMean, sumValues } from "./series";

const LEADING_SILENCE_MS = 100;
const PAUSE_MS = 360;
const TRAILING_SILENCE_MS = 160;

/** Applied to vowels and sonorants, for a careful speaking rate. */
const SONORANT_SCALE = 1.08;
const NUCLEAR_VOWEL_SCALE = 1.2;

/** A nuclear vowel in a phrase's last syllable needs this long to carry the whole movement. */
const FINAL_NUCLEAR_VOWEL_MS = { surprised: 260, other: 200 };
const MAX_FINAL_NUCLEAR_VOWEL_SCALE = 1.8;

/** A longer run of these consonants would measure as a pause. */
const MAX_QUIET_RUN_MS = 150;
const QUIET_FRICATIVES = ["f", "v", "T", "D", "h"];

/** Each class's share of a change in its word's length. A long closure would measure as a pause. */
const ELASTICITY: Record<PhoneClass, number> = {
  vowel: 1,
  sonorant: 0.9,
  fricative: 0.7,
  release: 0.4,
  closure: 0.3,
  pause: 1,
};

/** Frames of a pause's first and last two states, which hold the transitions to speech. */
const PAUSE_ENTRY_FRAMES = [5, 4];
const PAUSE_EXIT_FRAMES = [4, 4];

/** A stretch of phones that has the same length in both accents: a token or a silence. */
export interface Segment {
  phones: EnginePhone[];
  /** Null for a silence. */
  token: AlignedToken | null;
}

function countFrames(phones: EnginePhone[]): number {
  return sumValues(phones.flatMap((phone) => phone.stateDurations));
}

function createSilence(symbol: string, durationMs: number): Segment {
  const transitionFrames = sumValues([...PAUSE_ENTRY_FRAMES, ...PAUSE_EXIT_FRAMES]);
  const steadyFrames = durationMs / ENGINE_FRAME_MS - transitionFrames;
  const stateDurations = [...PAUSE_ENTRY_FRAMES, steadyFrames, ...PAUSE_EXIT_FRAMES];
  return { phones: [{ symbol, stateDurations }], token: null };
}

/** Skips the entry states, because no speech precedes them. */
function createLeadingSilence(symbol: string): Segment {
  const exitFrames = 2;
  const stateDurations = [0, 0, 0, LEADING_SILENCE_MS / ENGINE_FRAME_MS - exitFrames, exitFrames];
  return { phones: [{ symbol, stateDurations }], token: null };
}

function isLastVowelOfPhrase(phones: EnginePhone[], vowelIndex: number): boolean {
  const classes = phones.slice(vowelIndex + 1).map((phone) => getPhoneClass(phone.symbol));
  return !classes.slice(0, classes.indexOf("pause")).includes("vowel");
}

function isQuietPhone({ symbol }: EnginePhone): boolean {
  return (
    ["closure", "release"].includes(getPhoneClass(symbol)) || QUIET_FRICATIVES.includes(symbol)
  );
}

function measureQuietRunMs(phones: EnginePhone[], index: number): number {
  const start = phones.findLastIndex((phone, other) => other < index && !isQuietPhone(phone)) + 1;
  const end = phones.findIndex((phone, other) => other > index && !isQuietPhone(phone));
  return countFrames(phones.slice(start, end)) * ENGINE_FRAME_MS;
}

function computePhoneScale(
  phones: EnginePhone[],
  index: number,
  token: AlignedToken,
  pattern: Pattern,
): number {
  const phoneClass = getPhoneClass(phones[index].symbol);
  const durationMs = countFrames([phones[index]]) * ENGINE_FRAME_MS;
  if (token.pitchAccent === "nuclear" && index === token.stressedVowelIndex) {
    const scale = SONORANT_SCALE * NUCLEAR_VOWEL_SCALE;
    if (!isLastVowelOfPhrase(phones, index)) return scale;
    const minimumMs = FINAL_NUCLEAR_VOWEL_MS[pattern === "surprised" ? "surprised" : "other"];
    return clamp(minimumMs / durationMs, scale, MAX_FINAL_NUCLEAR_VOWEL_SCALE);
  }
  if (isQuietPhone(phones[index])) {
    return Math.min(1, MAX_QUIET_RUN_MS / measureQuietRunMs(phones, index));
  }
  return phoneClass === "vowel" || phoneClass === "sonorant" ? SONORANT_SCALE : 1;
}

function scaleTokenPhones(
  phones: EnginePhone[],
  token: AlignedToken,
  pattern: Pattern,
): EnginePhone[] {
  const { start, end } = token.phoneRange;
  return phones.slice(start, end).map(({ symbol, stateDurations }, offset) => {
    const scale = computePhoneScale(phones, start + offset, token, pattern);
    return { symbol, stateDurations: stateDurations.map((duration) => duration * scale) };
  });
}

/** Splits the engine's phones into segments, with one accent's preferred, fractional durations. */
export function buildSegments(
  phones: EnginePhone[],
  tokens: AlignedToken[],
  pattern: Pattern,
): Segment[] {
  const pauseSymbol = phones[0].symbol;
  const speech = tokens.flatMap((token, index) => {
    const segment = { phones: scaleTokenPhones(phones, token, pattern), token };
    const followsPause = index > 0 && tokens[index - 1].phraseIndex !== token.phraseIndex;
    return followsPause ? [createSilence(pauseSymbol, PAUSE_MS), segment] : [segment];
  });
  return [
    createLeadingSilence(pauseSymbol),
    ...speech,
    createSilence(pauseSymbol, TRAILING_SILENCE_MS),
  ];
}

/** Returns the frame index of each segment boundary, from the accents' mean segment lengths. */
export function computeSharedBoundaries(segmentsByAccent: Segment[][]): number[] {
  const frameCounts = segmentsByAccent[0].map((_, index) =>
    computeMean(segmentsByAccent.map((segments) => countFrames(segments[index].phones))),
  );
  return accumulateValues(frameCounts).map(Math.round);
}

/** Returns integer state durations for `phones` that total exactly `frameCount`. */
export function fitPhones(phones: EnginePhone[], frameCount: number): number[][] {
  const getWeight = (phone: EnginePhone): number => ELASTICITY[getPhoneClass(phone.symbol)];
  const weightTotal = sumValues(phones.map((phone) => getWeight(phone) * countFrames([phone])));
  const stretch = (frameCount - countFrames(phones)) / weightTotal;

  let exactEnd = 0;
  return phones.map((phone) =>
    phone.stateDurations.map((duration) => {
      const roundedStart = Math.round(exactEnd);
      exactEnd += duration * (1 + stretch * getWeight(phone));
      return Math.round(exactEnd) - roundedStart;
    }),
  );
}

/** Returns every phone's state durations, such that the segments start at `boundaries`. */
export function fitSegments(segments: Segment[], boundaries: number[]): number[][] {
  return segments.flatMap(({ phones }, index) =>
    fitPhones(phones, boundaries[index + 1] - boundaries[index]),
  );
}
