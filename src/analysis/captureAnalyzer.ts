import {
  FRAME_HOP_MS,
  HOP_SAMPLE_COUNT,
  MAX_CAPTURE_DURATION_MS,
  NO_SPEECH_TIMEOUT_MS,
  SAMPLE_RATE_HZ,
  SILENCE_TIMEOUT_MS,
} from "./constants";
import type { Frame } from "./frame";
import { FrameExtractor } from "./frameExtractor";
import { createPitchContour } from "./pitchContour";
import { trackPitch } from "./pitchTracker";
import { clamp } from "./statistics";
import type { CaptureProgress, PitchContour, StopReason, UtteranceAnalysis } from "./types";
import { analyzeFrames } from "./utteranceAnalysis";

export class CaptureAnalyzer {
  private readonly samples: Float32Array;
  private readonly frameExtractor = new FrameExtractor();
  private readonly frames: Frame[] = [];
  private sampleCount = 0;

  constructor(capacity = (MAX_CAPTURE_DURATION_MS * SAMPLE_RATE_HZ) / 1000) {
    this.samples = new Float32Array(capacity);
  }

  pushSamples(samples: Float32Array): CaptureProgress {
    for (const sample of samples.subarray(0, this.samples.length - this.sampleCount)) {
      this.samples[this.sampleCount++] = clamp(sample || 0, -1, 1);
      if (this.sampleCount % HOP_SAMPLE_COUNT !== 0) continue;
      const frame = this.frameExtractor.pushHop(this.getSamples().subarray(-HOP_SAMPLE_COUNT));
      if (frame) this.frames.push(frame);
    }
    const levelDb = this.frames[this.frames.length - 1]?.voiceBandDb ?? -60;
    return { inputLevel: clamp((levelDb + 60) / 50, 0, 1), stopReason: this.getStopReason() };
  }

  getLiveContour(): PitchContour {
    return createPitchContour(trackPitch(this.frames), FRAME_HOP_MS);
  }

  getAnalysis(): UtteranceAnalysis {
    return analyzeFrames(this.frames);
  }

  getSamples(): Float32Array {
    return this.samples.subarray(0, this.sampleCount);
  }

  private getStopReason(): StopReason | null {
    if (this.sampleCount === this.samples.length) return "durationLimit";
    const elapsedMs = this.frames.length * FRAME_HOP_MS;
    const { speechSpan } = this.getAnalysis();
    if (!speechSpan) return elapsedMs >= NO_SPEECH_TIMEOUT_MS ? "noSpeechTimeout" : null;
    return elapsedMs - speechSpan.endMs >= SILENCE_TIMEOUT_MS ? "silenceTimeout" : null;
  }
}

export function analyzeSamples(samples: Float32Array): UtteranceAnalysis {
  const analyzer = new CaptureAnalyzer(samples.length);
  analyzer.pushSamples(samples);
  return analyzer.getAnalysis();
}
