import { join } from "node:path";

import type { Accent } from "@/domain/content";

import { getSymbol, getSymbolId } from "./phones";
import { runProgram } from "./runProgram";

export const ENGINE_FRAME_MS = 4;

/** Time from a frame's position in the trace to its position in the samples. */
export const VOCODER_DELAY_MS = 20;

const RESOURCE_DIRECTORY = "/usr/share/pico/lang";
const RESOURCE_FILES: Record<Accent, string[]> = {
  us: ["en-US_ta.bin", "en-US_lh0_sg.bin"],
  uk: ["en-GB_ta.bin", "en-GB_kh0_sg.bin"],
};

/** The part-of-speech value of a syllable that continues the previous syllable's word. */
const WORD_CONTINUATION = 1;

export interface EngineInput {
  accent: Accent;
  text: string;
  /** Null `symbols` keeps the engine's pronunciation. */
  words: { isAccented: boolean; symbols: string[] | null }[];
  /** Frame counts per phone and state. */
  stateDurations?: number[][];
  /** F0 per frame. */
  frequenciesHz?: number[];
}

export interface EnginePhone {
  symbol: string;
  /** Frame counts. */
  stateDurations: number[];
}

export interface EngineFrame {
  symbol: string;
  /** Natural logarithm of F0 in Hz; null is unvoiced. */
  logF0: number | null;
}

export interface EngineTrace {
  /** Each word's phonemes, stress marks and syllable boundaries. */
  wordSymbols: string[][];
  syllables: { startsWord: boolean; phoneCount: number }[];
  phones: EnginePhone[];
  frames: EngineFrame[];
}

export type Engine = (input: EngineInput) => Promise<EngineTrace & { samples: Int16Array }>;

function parseTrace(trace: string, accent: Accent): EngineTrace {
  const rows = trace.split("\n").map((line) => line.split(" "));
  const selectRows = (type: string): number[][] =>
    rows.filter((row) => row[0] === type).map((row) => row.slice(1).map(Number));
  return {
    wordSymbols: selectRows("word").map((ids) => ids.map((id) => getSymbol(accent, id))),
    syllables: selectRows("syllable").map(([partOfSpeech, ...ids]) => ({
      startsWord: partOfSpeech !== WORD_CONTINUATION,
      phoneCount: ids.length,
    })),
    phones: selectRows("phone").map(([id, ...stateDurations]) => ({
      symbol: getSymbol(accent, id),
      stateDurations,
    })),
    frames: selectRows("frame").map(([id, logF0]) => ({
      symbol: getSymbol(accent, id),
      logF0: logF0 === 0 ? null : logF0,
    })),
  };
}

function encodeWords({ accent, words }: EngineInput): number[] {
  return words.flatMap(({ isAccented, symbols }) => {
    const ids = (symbols ?? []).map((symbol) => getSymbolId(accent, symbol));
    return [Number(isAccented), ids.length, ...ids];
  });
}

/** Compiles picoSynthesize.c into `outputDirectory` and returns a function that runs it. */
export async function compileEngine(outputDirectory: string): Promise<Engine> {
  const programPath = join(outputDirectory, "picoSynthesize");
  const sourcePath = join(__dirname, "picoSynthesize.c");
  const libraries = ["-lttspico", "-ldl", "-lm"];
  await runProgram("gcc", ["-O2", "-rdynamic", sourcePath, ...libraries, "-o", programPath]);

  return async (input) => {
    const { accent, text, stateDurations = [], frequenciesHz = [] } = input;
    const { stdout, stderr } = await runProgram(programPath, [
      ...RESOURCE_FILES[accent].map((fileName) => join(RESOURCE_DIRECTORY, fileName)),
      text,
      encodeWords(input).join(" "),
      stateDurations.flat().join(" "),
      frequenciesHz.map((frequencyHz) => frequencyHz.toFixed(2)).join(" "),
    ]);
    const samples = new Int16Array(new Uint8Array(stdout).buffer);
    return { ...parseTrace(stderr.toString(), accent), samples };
  };
}
