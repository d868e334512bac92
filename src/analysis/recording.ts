import { HOP_SAMPLE_COUNT } from "./constants";
import type { Frame } from "./frame";
import { FrameExtractor } from "./frameExtractor";
import { INITIAL_REFERENCE_LEVELS, updateReferenceLevels } from "./referenceLevels";
import type { UtteranceAnalysis } from "./types";
import { analyzeFrames } from "./utteranceAnalysis";

/** Samples in one fixed buffer, with the frames and reference levels measured from them so far. */
export class Recording {
  readonly frames: Frame[] = [];
  levels = INITIAL_REFERENCE_LEVELS;
  private readonly buffer: Float32Array;
  private readonly frameExtractor = new FrameExtractor();
  private sampleCount = 0;

  constructor(maxSampleCount: number) {
    this.buffer = new Float32Array(maxSampleCount);
  }

  /**
   * Appends `samples` hop by hop, and calls `shouldStop` after each new frame. The rest of `samples`
   * is discarded once it returns true or the buffer is full.
   */
  appendSamples(samples: Float32Array, shouldStop: () => boolean = () => false): void {
    let remainingSamples = samples.subarray(0, this.buffer.length - this.sampleCount);
    while (remainingSamples.length > 0) {
      const missingSampleCount = HOP_SAMPLE_COUNT - (this.sampleCount % HOP_SAMPLE_COUNT);
      this.storeSamples(remainingSamples.subarray(0, missingSampleCount));
      remainingSamples = remainingSamples.subarray(missingSampleCount);
      if (this.sampleCount % HOP_SAMPLE_COUNT !== 0) return;

      const frame = this.frameExtractor.pushHop(this.getSamples().subarray(-HOP_SAMPLE_COUNT));
      if (!frame) continue;
      this.frames.push(frame);
      this.levels = updateReferenceLevels(this.levels, this.frames);
      if (shouldStop()) return;
    }
  }

  isFull(): boolean {
    return this.sampleCount === this.buffer.length;
  }

  getSamples(): Float32Array {
    return this.buffer.subarray(0, this.sampleCount);
  }

  analyzeUtterance(isTruncated: boolean): UtteranceAnalysis {
    const hasSignal = this.getSamples().some((sample) => sample !== 0);
    return { hasSignal, ...analyzeFrames(this.frames, this.levels, isTruncated) };
  }

  /** Clips to full scale and replaces NaN, which would otherwise persist in the filter state. */
  private storeSamples(samples: Float32Array): void {
    const { buffer, sampleCount } = this;
    const { length } = samples;
    for (let index = 0; index < length; index++) {
      const sample = samples[index];
      buffer[sampleCount + index] = sample >= -1 && sample <= 1 ? sample : Math.sign(sample) || 0;
    }
    this.sampleCount += length;
  }
}
