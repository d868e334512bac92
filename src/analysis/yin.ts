/**
 * YIN (de Cheveigné and Kawahara, 2002) on a frame that is low-passed at 1 kHz. Every fourth sample
 * describes such a frame, so the search runs at 4 kHz, for a sixteenth of the work.
 */
import { FRAME_SAMPLE_COUNT, SAMPLE_RATE_HZ } from "./constants";
import type { PitchCandidate } from "./frame";

const DECIMATION_FACTOR = 4;
const SEARCH_RATE_HZ = SAMPLE_RATE_HZ / DECIMATION_FACTOR;

/** 17 ms: one period of the lowest pitch, and short enough for a fast glide to stay periodic. */
const INTEGRATION_SAMPLE_COUNT = 272;

/**
 * The search covers about 60–1000 Hz, so that a voice that leaves the 75–600 Hz range is followed
 * instead of being lost or folded by an octave.
 */
const MIN_LAG = 4;
const MAX_LAG = 66;

const MAX_CANDIDATE_APERIODICITY = 0.6;

/** Compares two stretches that are `sampleLag` apart and together centred in the frame. */
function computeDifference(frameSamples: Float32Array, sampleLag: number): number {
  const startIndex = (FRAME_SAMPLE_COUNT - INTEGRATION_SAMPLE_COUNT - sampleLag) / 2;
  const endIndex = startIndex + INTEGRATION_SAMPLE_COUNT;
  const stride = DECIMATION_FACTOR;
  let sum = 0;
  for (let index = startIndex; index < endIndex; index += stride) {
    const difference = frameSamples[index] - frameSamples[index + sampleLag];
    sum += difference * difference;
  }
  return sum;
}

/** Returns each dip of the cumulative mean normalized difference, refined by a parabola. */
export function findPitchCandidates(frameSamples: Float32Array): PitchCandidate[] {
  const candidates: PitchCandidate[] = [];
  let cumulativeDifference = 0;
  let previous = 0;
  let current = computeDifference(frameSamples, DECIMATION_FACTOR);
  for (let lag = 1; lag <= MAX_LAG; lag++) {
    const next = computeDifference(frameSamples, (lag + 1) * DECIMATION_FACTOR);
    cumulativeDifference += current;
    if (lag >= MIN_LAG && current < previous && current <= next) {
      const lagOffset = (previous - next) / (2 * (previous - 2 * current + next));
      const minimum = Math.max(0, current - ((previous - next) * lagOffset) / 4);
      const aperiodicity = (minimum * lag) / cumulativeDifference;
      if (aperiodicity <= MAX_CANDIDATE_APERIODICITY) {
        candidates.push({ f0Hz: SEARCH_RATE_HZ / (lag + lagOffset), aperiodicity });
      }
    }
    previous = current;
    current = next;
  }
  return candidates;
}
