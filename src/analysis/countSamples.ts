import { SAMPLE_RATE_HZ } from "./constants";

export function countSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}
