import { computeMean } from "./series";

export const INT16_FULL_SCALE = 32_768;
const TARGET_LEVEL_DBFS = -19;
const PEAK_LIMIT_DBFS = -1.5;

/** Blocks of 20 ms that are this far below the loudest are silence, and do not count. */
const GATE_DB = -25;
const BLOCK_SAMPLE_COUNT = 320;

function convertToAmplitude(decibels: number): number {
  return 10 ** (decibels / 20);
}

/** Returns the RMS amplitude of the speech in `samples`. */
export function measureSpeechLevel(samples: number[]): number {
  const blockPowers: number[] = [];
  for (let start = 0; start + BLOCK_SAMPLE_COUNT <= samples.length; start += BLOCK_SAMPLE_COUNT) {
    const block = samples.slice(start, start + BLOCK_SAMPLE_COUNT);
    blockPowers.push(computeMean(block.map((sample) => sample ** 2)));
  }
  const gatePower = Math.max(...blockPowers) * convertToAmplitude(GATE_DB) ** 2;
  return Math.sqrt(computeMean(blockPowers.filter((power) => power >= gatePower)));
}

/** Scales `samples` to the common speech level, or as near to it as the peak limit allows. */
export function normalizeLoudness(samples: Int16Array): Int16Array {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const gain =
    INT16_FULL_SCALE *
    Math.min(
      convertToAmplitude(TARGET_LEVEL_DBFS) / measureSpeechLevel([...samples]),
      convertToAmplitude(PEAK_LIMIT_DBFS) / peak,
    );
  return samples.map((sample) => Math.round(sample * gain));
}
