import { SAMPLE_RATE_HZ } from "./constants";

/** A streaming second-order filter in transposed direct form II, designed by bilinear transform. */
export class BiquadFilter {
  private readonly b0: number;
  private readonly b1: number;
  private readonly a1: number;
  private readonly a2: number;
  private state1 = 0;
  private state2 = 0;

  constructor(type: "lowPass" | "highPass", cutoffHz: number, quality: number) {
    const angularFrequency = (2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ;
    const cosine = Math.cos(angularFrequency);
    const alpha = Math.sin(angularFrequency) / (2 * quality);
    const a0 = 1 + alpha;
    this.b1 = (type === "lowPass" ? 1 - cosine : -1 - cosine) / a0;
    this.b0 = Math.abs(this.b1) / 2;
    this.a1 = (-2 * cosine) / a0;
    this.a2 = (1 - alpha) / a0;
  }

  filterInPlace(samples: Float32Array): void {
    // Hermes keeps locals in registers, but looks up a property on every access.
    const { b0, b1, a1, a2 } = this;
    let { state1, state2 } = this;
    const sampleCount = samples.length;
    for (let index = 0; index < sampleCount; index++) {
      const sample = samples[index];
      const scaledSample = b0 * sample;
      const filteredSample = scaledSample + state1;
      state1 = b1 * sample - a1 * filteredSample + state2;
      state2 = scaledSample - a2 * filteredSample;
      samples[index] = filteredSample;
    }
    this.state1 = state1;
    this.state2 = state2;
  }
}
