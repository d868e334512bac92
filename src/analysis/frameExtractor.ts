import { BiquadFilter } from "./biquadFilter";
import { FRAME_SAMPLE_COUNT, HOP_SAMPLE_COUNT } from "./constants";
import { SILENCE_DB, type Frame } from "./frame";
import { findPitchCandidates } from "./yin";

const BUTTERWORTH_QUALITY = Math.SQRT1_2;
const VOICE_BAND_LOW_HZ = 100;
const VOICE_BAND_HIGH_HZ = 1000;
const FRICATIVE_BAND_LOW_HZ = 3000;

/**
 * An overdamped low-pass with poles near 200 and 1000 Hz. Its 6 dB per octave slope favours the
 * lowest harmonics, which stay periodic in a fast glide, and suppresses formant candidates.
 */
const TILT_CUTOFF_HZ = 450;
const TILT_QUALITY = 0.37;

/** The latest frame of a stream after a chain of filters. */
class FilteredFrame {
  readonly samples = new Float32Array(FRAME_SAMPLE_COUNT);
  readonly latestHop = this.samples.subarray(-HOP_SAMPLE_COUNT);

  constructor(private readonly filters: BiquadFilter[]) {}

  pushHop(hopSamples: Float32Array): void {
    this.samples.set(this.latestHop);
    this.latestHop.set(hopSamples);
    for (const filter of this.filters) filter.filterInPlace(this.latestHop);
  }

  /** Returns the level of the central 20 ms, so that consecutive levels do not overlap. */
  measureLevelDb(): number {
    const { samples } = this;
    const startIndex = (FRAME_SAMPLE_COUNT - HOP_SAMPLE_COUNT) / 2;
    const endIndex = startIndex + HOP_SAMPLE_COUNT;
    let energy = 0;
    for (let index = startIndex; index < endIndex; index++) {
      const sample = samples[index];
      energy += sample * sample;
    }
    return Math.max(SILENCE_DB, 10 * Math.log10(energy / HOP_SAMPLE_COUNT));
  }
}

/** Filters a stream into bands and measures one frame for each hop. */
export class FrameExtractor {
  private readonly voiceBand = new FilteredFrame([
    new BiquadFilter("highPass", VOICE_BAND_LOW_HZ, BUTTERWORTH_QUALITY),
    new BiquadFilter("lowPass", VOICE_BAND_HIGH_HZ, BUTTERWORTH_QUALITY),
  ]);
  private readonly tiltedVoiceBand = new FilteredFrame([
    new BiquadFilter("lowPass", TILT_CUTOFF_HZ, TILT_QUALITY),
  ]);
  private readonly fricativeBand = new FilteredFrame([
    new BiquadFilter("highPass", FRICATIVE_BAND_LOW_HZ, BUTTERWORTH_QUALITY),
  ]);
  private sampleCount = 0;

  /** Takes `HOP_SAMPLE_COUNT` finite samples. Returns null until a whole frame has arrived. */
  pushHop(hopSamples: Float32Array): Frame | null {
    this.voiceBand.pushHop(hopSamples);
    this.tiltedVoiceBand.pushHop(this.voiceBand.latestHop);
    this.fricativeBand.pushHop(hopSamples);
    this.sampleCount += HOP_SAMPLE_COUNT;
    if (this.sampleCount < FRAME_SAMPLE_COUNT) return null;

    const voiceBandDb = this.voiceBand.measureLevelDb();

    return {
      voiceBandDb,
      fricativeBandDb: this.fricativeBand.measureLevelDb(),
      candidates: voiceBandDb > SILENCE_DB ? findPitchCandidates(this.tiltedVoiceBand.samples) : [],
    };
  }
}
