/**
 * YIN (de Cheveigné and Kawahara, 2002) on a frame that is low-passed at 1 kHz. Such a frame is
 * fully described by every fourth sample, so the lag search runs at 4 kHz.
 */
import { FRAME_SAMPLE_COUNT, SAMPLE_RATE_HZ } from "./constants";
import type { PitchCandidate } from "./frame";

const DECIMATION_FACTOR = 4;
const INTEGRATION_SAMPLE_COUNT = FRAME_SAMPLE_COUNT / 2;
const MIN_LAG = 4;
const MAX_LAG = 58;
const MAX_CANDIDATE_APERIODICITY = 0.6;

const differences = new Float64Array(MAX_LAG + 2);

function computeDifference(frameSamples: Float32Array, lag: number): number {
  const startIndex = (FRAME_SAMPLE_COUNT - INTEGRATION_SAMPLE_COUNT - lag) >> 1;
  const endIndex = startIndex + INTEGRATION_SAMPLE_COUNT;
  let sum = 0;
  for (let index = startIndex; index < endIndex; index += 4) {
    const difference = frameSamples[index] - frameSamples[index + lag];
    sum += difference * difference;
  }
  return sum;
}

export function findPitchCandidates(frameSamples: Float32Array): PitchCandidate[] {
  for (let lag = 1; lag <= MAX_LAG + 1; lag++) {
    differences[lag] = computeDifference(frameSamples, lag * DECIMATION_FACTOR);
  }
  const candidates: PitchCandidate[] = [];
  let cumulativeDifference = 0;
  for (let lag = 1; lag <= MAX_LAG; lag++) {
    const previous = differences[lag - 1];
    const current = differences[lag];
    const next = differences[lag + 1];
    cumulativeDifference += current;
    if (lag < MIN_LAG || current >= previous || current > next) continue;
    const offset = (previous - next) / (2 * (previous - 2 * current + next));
    const minimum = Math.max(0, current - ((previous - next) * offset) / 4);
    const aperiodicity = (minimum * lag) / cumulativeDifference;
    if (aperiodicity > MAX_CANDIDATE_APERIODICITY) continue;
    candidates.push({ f0Hz: SAMPLE_RATE_HZ / DECIMATION_FACTOR / (lag + offset), aperiodicity });
  }
  return candidates;
}
