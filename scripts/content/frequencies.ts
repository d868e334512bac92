import { clamp, computeStandardDeviation } from "@/analysis/statistics";
import type { Accent, Pattern } from "@/domain/content";

import type { AlignedToken } from "./alignment";
import { getPhoneClass } from "./phones";
import type { EngineFrame } from "./picoEngine";
import { ENGINE_FRAME_MS } from "./picoEngine";
import type { AccentTiming, PhraseTiming } from "./pitchTargets";
import { buildPitchTargets } from "./pitchTargets";
import { createRandomSequence } from "./seededRandom";
import { accumulateValues, interpolateGaps, smoothValues, sumValues } from "./series";

const BASE_FREQUENCY_HZ: Record<Accent, number> = { us: 158, uk: 165 };

/** Comfortably above the app's threshold for a lively voice. */
const MIN_DEVIATION_SEMITONES = 2.7;
const EMPHASIS_STEPS_SEMITONES = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];
const DECLINATION_SEMITONES_PER_PHRASE = 0.6;

/** The last pitch of a phrase is held for this long, through its final consonants. */
const BOUNDARY_HOLD_MS = 160;

const CONTOUR_SMOOTHING_FRAMES = 10;
const MICROPROSODY_SMOOTHING_FRAMES = 15;
const MAX_MICROPROSODY_SEMITONES = 0.4;

/** One clip as the engine renders it, before its pitch is set. */
export interface TimedClip {
  accent: Accent;
  /** The clip's timeline divided by the normal clip's. */
  timeScale: number;
  tokens: AlignedToken[];
  stateDurations: number[][];
  frames: EngineFrame[];
}

function isTrackableFrame({ symbol, logF0 }: EngineFrame): boolean {
  return logF0 !== null && ["vowel", "sonorant"].includes(getPhoneClass(symbol));
}

function measurePhrases({ tokens, stateDurations, frames, timeScale }: TimedClip): PhraseTiming[] {
  const phoneStartFrames = accumulateValues(stateDurations.map(sumValues));
  const convertToMs = (frameIndex: number): number => (frameIndex * ENGINE_FRAME_MS) / timeScale;
  const measureAccent = (token: AlignedToken): AccentTiming => ({
    onsetMs: convertToMs(phoneStartFrames[token.stressedOnsetIndex]),
    vowelStartMs: convertToMs(phoneStartFrames[token.stressedVowelIndex]),
    vowelEndMs: convertToMs(phoneStartFrames[token.stressedVowelIndex + 1]),
  });

  const nuclei = tokens.filter((token) => token.pitchAccent === "nuclear");
  return nuclei.map((nucleus) => {
    const phrase = tokens.filter((token) => token.phraseIndex === nucleus.phraseIndex);
    const endFrame = phoneStartFrames[phrase[phrase.length - 1].phoneRange.end];
    return {
      startMs: convertToMs(phoneStartFrames[phrase[0].phoneRange.start]),
      prenuclearAccents: phrase
        .filter((token) => token.pitchAccent === "prenuclear")
        .map(measureAccent),
      nucleus: measureAccent(nucleus),
      endMs: convertToMs(frames.slice(0, endFrame).findLastIndex(isTrackableFrame) + 1),
    };
  });
}

function buildContour(clip: TimedClip, pattern: Pattern, seed: string, emphasis: number): number[] {
  const sampleRandom = createRandomSequence(seed);
  const semitones: (number | null)[] = clip.frames.map(() => null);
  const setTarget = (timeMs: number, value: number): void => {
    const frameIndex = Math.round((timeMs * clip.timeScale) / ENGINE_FRAME_MS);
    semitones[Math.min(frameIndex, semitones.length - 1)] = value;
  };

  measurePhrases(clip).forEach((phrase, phraseIndex, phrases) => {
    const tune = phraseIndex === phrases.length - 1 ? pattern : "continuation";
    const declination = DECLINATION_SEMITONES_PER_PHRASE * phraseIndex;
    const targets = buildPitchTargets(phrase, tune, emphasis - declination, sampleRandom);
    for (const target of targets) setTarget(target.timeMs, target.semitones);
    setTarget(phrase.endMs + BOUNDARY_HOLD_MS, targets[targets.length - 1].semitones);
  });
  const smoothingFrames = Math.round(CONTOUR_SMOOTHING_FRAMES * clip.timeScale);
  return smoothValues(interpolateGaps(semitones), smoothingFrames);
}

/**
 * Emphasizes the accents until the contour is lively. Widening the whole range instead would make
 * a long yes/no question rise as far as a surprised one.
 */
function buildLivelyContour(clip: TimedClip, pattern: Pattern, seed: string): number[] {
  let contour: number[] = [];
  for (const emphasis of EMPHASIS_STEPS_SEMITONES) {
    contour = buildContour(clip, pattern, seed, emphasis);
    const trackable = contour.filter((_, index) => isTrackableFrame(clip.frames[index]));
    if (computeStandardDeviation(trackable) >= MIN_DEVIATION_SEMITONES) break;
  }
  return contour;
}

/** Returns the fast pitch movements that the engine's model gives each phone, in semitones. */
function extractMicroprosody(frames: EngineFrame[]): number[] {
  const semitones = interpolateGaps(
    frames.map(({ logF0 }) => (logF0 === null ? null : (12 * logF0) / Math.LN2)),
  );
  const trend = smoothValues(semitones, MICROPROSODY_SMOOTHING_FRAMES);
  const limit = MAX_MICROPROSODY_SEMITONES;
  return semitones.map((value, index) => clamp(value - trend[index], -limit, limit));
}

/** Returns F0 in Hz per engine frame. The four clips of a sentence share `seed`, and so their tune. */
export function computeFrequencies(clip: TimedClip, pattern: Pattern, seed: string): number[] {
  const microprosody = extractMicroprosody(clip.frames);
  return buildLivelyContour(clip, pattern, seed).map(
    (semitones, index) =>
      BASE_FREQUENCY_HZ[clip.accent] * 2 ** ((semitones + microprosody[index]) / 12),
  );
}
