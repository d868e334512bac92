import type { TimeRange } from "@/analysis/types";
import type { Accent, ClipSpeed, Pattern } from "@/domain/content";
import { ACCENTS } from "@/domain/content";

import type { AlignedToken } from "./alignment";
import { alignTokens } from "./alignment";
import type { ClipVariant } from "./clipVariants";
import { CLIP_VARIANTS, TIME_SCALES } from "./clipVariants";
import type { Segment } from "./durations";
import { buildSegments, computeSharedBoundaries, fitSegments } from "./durations";
import { computeFrequencies } from "./frequencies";
import { normalizeLoudness } from "./loudness";
import type { ParsedMarkup } from "./markup";
import { addMissingStress } from "./phones";
import type { Engine, EngineInput } from "./picoEngine";
import { ENGINE_FRAME_MS, VOCODER_DELAY_MS } from "./picoEngine";
import type { Pronunciations, SourceSentence } from "./sources";
import { findListedSymbols, getFinalPattern } from "./sources";

export interface SynthesizedClip extends ClipVariant {
  samples: Int16Array;
}

export interface SynthesizedSentence {
  clips: SynthesizedClip[];
  tokensByAccent: Record<Accent, AlignedToken[]>;
  /** Each token's position in the normal clips. */
  tokenTimes: TimeRange[];
}

/** One accent's reading of a sentence, before the accents share a timeline. */
interface Reading {
  input: EngineInput;
  tokens: AlignedToken[];
  segments: Segment[];
}

async function createReading(
  engine: Engine,
  accent: Accent,
  markup: ParsedMarkup,
  pattern: Pattern,
  pronunciations: Pronunciations,
): Promise<Reading> {
  const listedSymbols = findListedSymbols(pronunciations, markup, accent);
  const words = markup.tokens.map(({ pitchAccent }, index) => ({
    isAccented: pitchAccent !== null,
    symbols: listedSymbols[index],
  }));
  const { wordSymbols } = await engine({ accent, text: markup.engineText, words });

  // The engine leaves words such as "don't" and "mine" unstressed even where they are accented.
  const stressedWords = words.map(({ isAccented }, index) => ({
    isAccented,
    symbols: isAccented ? addMissingStress(wordSymbols[index]) : wordSymbols[index],
  }));
  const input = { accent, text: markup.engineText, words: stressedWords };
  const trace = await engine(input);
  const tokens = alignTokens(markup.tokens, trace);
  return { input, tokens, segments: buildSegments(trace.phones, tokens, pattern) };
}

async function synthesizeClip(
  engine: Engine,
  source: SourceSentence,
  { input, tokens, segments }: Reading,
  boundaries: number[],
  speed: ClipSpeed,
): Promise<Int16Array> {
  const timeScale = TIME_SCALES[speed];
  const scaledBoundaries = boundaries.map((frameIndex) => Math.round(frameIndex * timeScale));
  const stateDurations = fitSegments(segments, scaledBoundaries);

  // The pitch targets depend on which frames are voiced, which only the engine knows.
  const { frames } = await engine({ ...input, stateDurations });
  const frequenciesHz = computeFrequencies(
    { accent: input.accent, timeScale, tokens, stateDurations, frames },
    getFinalPattern(source),
    source.id,
  );
  const { samples } = await engine({ ...input, stateDurations, frequenciesHz });
  return normalizeLoudness(samples);
}

/** Synthesizes a sentence's four clips on one timeline. */
export async function synthesizeSentence(
  engine: Engine,
  source: SourceSentence,
  markup: ParsedMarkup,
  pronunciations: Pronunciations,
): Promise<SynthesizedSentence> {
  const readAccent = (accent: Accent): Promise<Reading> =>
    createReading(engine, accent, markup, getFinalPattern(source), pronunciations);
  const readings = { us: await readAccent("us"), uk: await readAccent("uk") };
  const boundaries = computeSharedBoundaries(ACCENTS.map((accent) => readings[accent].segments));

  const clips: SynthesizedClip[] = [];
  for (const { accent, speed } of CLIP_VARIANTS) {
    const samples = await synthesizeClip(engine, source, readings[accent], boundaries, speed);
    clips.push({ accent, speed, samples });
  }

  const boundariesMs = boundaries.map((index) => index * ENGINE_FRAME_MS + VOCODER_DELAY_MS);
  return {
    clips,
    tokensByAccent: { us: readings.us.tokens, uk: readings.uk.tokens },
    tokenTimes: readings.us.segments.flatMap(({ token }, index) =>
      token ? [{ startMs: boundariesMs[index], endMs: boundariesMs[index + 1] }] : [],
    ),
  };
}
