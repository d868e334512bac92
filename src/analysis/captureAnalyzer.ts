import { MAX_CAPTURE_DURATION_MS } from "./constants";
import { countSamples } from "./countSamples";
import { findTimeout } from "./endpoint";
import { LiveTracker } from "./liveTracker";
import { Recording } from "./recording";
import { clamp } from "./statistics";
import type { CaptureProgress, PitchContour, StopReason, UtteranceAnalysis } from "./types";

/** The level meter is empty at the first level and full at the second, over the last 60 ms. */
const METER_MIN_DB = -60;
const METER_MAX_DB = -15;
const METER_FRAME_COUNT = 3;

/** Analyzes one capture incrementally. The size of the chunks does not affect any result. */
export class CaptureAnalyzer {
  private readonly recording = new Recording(countSamples(MAX_CAPTURE_DURATION_MS));
  private readonly liveTracker = new LiveTracker();
  private stopReason: StopReason | null = null;

  /** Copies in mono samples at `SAMPLE_RATE_HZ`. Samples after the automatic stop are discarded. */
  pushSamples(samples: Float32Array): CaptureProgress {
    if (!this.stopReason) {
      this.recording.appendSamples(samples, () => {
        this.stopReason = this.processLatestFrame();
        return this.stopReason !== null;
      });
    }
    return { inputLevel: this.measureInputLevel(), stopReason: this.stopReason };
  }

  /** Returns the voice so far, from its first voiced frame and against its running median. */
  getLiveContour(): PitchContour {
    return this.liveTracker.getContour();
  }

  getAnalysis(): UtteranceAnalysis {
    return this.recording.analyzeUtterance(this.stopReason === "durationLimit");
  }

  /** Returns a view of the capture's one sample buffer, not a copy. */
  getSamples(): Float32Array {
    return this.recording.getSamples();
  }

  private processLatestFrame(): StopReason | null {
    const { frames, levels } = this.recording;
    this.liveTracker.updateTrack(frames, levels);
    if (this.recording.isFull()) return "durationLimit";
    return findTimeout(frames, levels, this.liveTracker.getVoicedRange());
  }

  private measureInputLevel(): number {
    const levelsDb = this.recording.frames
      .slice(-METER_FRAME_COUNT)
      .map((frame) => Math.max(frame.voiceBandDb, frame.fricativeBandDb));
    return clamp((Math.max(...levelsDb) - METER_MIN_DB) / (METER_MAX_DB - METER_MIN_DB), 0, 1);
  }
}

/**
 * Analyzes a whole recording at `SAMPLE_RATE_HZ` as a capture would, but without the timeouts and
 * the duration limit, so that the result always describes the last speech in `samples`.
 */
export function analyzeSamples(samples: Float32Array): UtteranceAnalysis {
  const recording = new Recording(samples.length);
  recording.appendSamples(samples);
  return recording.analyzeUtterance(false);
}
