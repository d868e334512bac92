import { BiquadFilter, BUTTERWORTH_QUALITY } from "./biquadFilter";
import { FRAME_SAMPLE_COUNT, HOP_SAMPLE_COUNT } from "./constants";
import { SILENCE_DB, type Frame } from "./frame";
import { findPitchCandidates } from "./yin";

const VOICE_BAND_LOW_HZ = 70;
const VOICE_BAND_HIGH_HZ = 1000;
const FRICATIVE_BAND_LOW_HZ = 3000;

/** The two sections of a fourth-order Butterworth filter. */
const LOW_PASS_QUALITIES = [0.5412, 1.3066];

/** Returns the level of the frame's central hop, so that consecutive levels do not overlap. */
function measureLevelDb(frameSamples: Float32Array): number {
  const startIndex = (FRAME_SAMPLE_COUNT - HOP_SAMPLE_COUNT) / 2;
  const endIndex = startIndex + HOP_SAMPLE_COUNT;
  let energy = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const sample = frameSamples[index];
    energy += sample * sample;
  }
  return Math.max(SILENCE_DB, 10 * Math.log10(energy / HOP_SAMPLE_COUNT));
}

/** Filters a stream into two bands and measures one frame per hop. */
export class FrameExtractor {
  private readonly rumbleFilter = new BiquadFilter(
    "highPass",
    VOICE_BAND_LOW_HZ,
    BUTTERWORTH_QUALITY,
  );
  private readonly lowPassFilters = LOW_PASS_QUALITIES.map(
    (quality) => new BiquadFilter("lowPass", VOICE_BAND_HIGH_HZ, quality),
  );
  private readonly fricativeFilter = new BiquadFilter(
    "highPass",
    FRICATIVE_BAND_LOW_HZ,
    BUTTERWORTH_QUALITY,
  );
  private readonly voiceBand = new Float32Array(FRAME_SAMPLE_COUNT);
  private readonly fricativeBand = new Float32Array(FRAME_SAMPLE_COUNT);
  private readonly voiceBandHop = this.voiceBand.subarray(-HOP_SAMPLE_COUNT);
  private readonly fricativeBandHop = this.fricativeBand.subarray(-HOP_SAMPLE_COUNT);
  private sampleCount = 0;

  /** Takes `HOP_SAMPLE_COUNT` finite samples. Returns null until a whole frame has arrived. */
  pushHop(hopSamples: Float32Array): Frame | null {
    this.voiceBand.copyWithin(0, HOP_SAMPLE_COUNT);
    this.fricativeBand.copyWithin(0, HOP_SAMPLE_COUNT);
    this.rumbleFilter.filterBlock(hopSamples, this.voiceBandHop);
    for (const filter of this.lowPassFilters)
      filter.filterBlock(this.voiceBandHop, this.voiceBandHop);
    this.fricativeFilter.filterBlock(hopSamples, this.fricativeBandHop);

    this.sampleCount += HOP_SAMPLE_COUNT;
    if (this.sampleCount < FRAME_SAMPLE_COUNT) return null;
    return {
      voiceBandDb: measureLevelDb(this.voiceBand),
      fricativeBandDb: measureLevelDb(this.fricativeBand),
      candidates: findPitchCandidates(this.voiceBand),
    };
  }
}
