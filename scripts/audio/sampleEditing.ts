import { SAMPLE_RATE_HZ } from "@/analysis/constants";
import { countSamples } from "@/analysis/countSamples";

export function getDurationMs(samples: Float32Array): number {
  return (samples.length * 1000) / SAMPLE_RATE_HZ;
}

export function sliceSamples(
  samples: Float32Array,
  startMs: number,
  endMs = Infinity,
): Float32Array {
  return samples.subarray(countSamples(startMs), countSamples(endMs));
}

export function concatenateSamples(...parts: Float32Array[]): Float32Array {
  const samples = new Float32Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

export function createSilence(durationMs: number): Float32Array {
  return new Float32Array(countSamples(durationMs));
}

/** Repeats non-empty `samples` until they last `durationMs`. */
export function loopSamples(samples: Float32Array, durationMs: number): Float32Array {
  return createSilence(durationMs).map((_, index) => samples[index % samples.length]);
}

export function applyGain(samples: Float32Array, gainDb: number): Float32Array {
  const gain = 10 ** (gainDb / 20);
  return samples.map((sample) => sample * gain);
}

export function measurePowerDb(samples: Float32Array): number {
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

/** Adds looped `noise` at `snrDb` below the mean power of `samples`. */
export function addNoise(samples: Float32Array, noise: Float32Array, snrDb: number): Float32Array {
  const scaledNoise = applyGain(noise, measurePowerDb(samples) - measurePowerDb(noise) - snrDb);
  return samples.map((sample, index) => sample + scaledNoise[index % scaledNoise.length]);
}
