import { CaptureAnalyzer } from "@/analysis/captureAnalyzer";
import { MAX_CAPTURE_DURATION_MS } from "@/analysis/constants";
import type { TimeRange } from "@/analysis/types";

import {
  concatenateSamples,
  getDurationMs,
  loopSamples,
  sliceSamples,
} from "../audio/sampleEditing";

const HESITATION_MS = 1000;

/** The labelled speech boundaries are automatic, so the margin keeps this distance from them. */
const BOUNDARY_CLEARANCE_MS = 50;

export interface StopSimulation {
  /** From the end of the speech to the automatic stop; negative if speech was cut off. */
  stopDelayMs: number;
  /** Whether capture stops within a hesitation between two readings of the clip. */
  stopsInHesitation: boolean;
}

function findStopMs(samples: Float32Array): number {
  const analyzer = new CaptureAnalyzer();
  analyzer.pushSamples(samples);
  return getDurationMs(analyzer.getSamples());
}

/** Returns the longer of the non-speech stretches before and after `speechSpan`. */
function selectMargin(samples: Float32Array, speechSpan: TimeRange): Float32Array {
  const leadingMargin = sliceSamples(
    samples,
    0,
    Math.max(0, speechSpan.startMs - BOUNDARY_CLEARANCE_MS),
  );
  const trailingMargin = sliceSamples(samples, speechSpan.endMs + BOUNDARY_CLEARANCE_MS);
  return leadingMargin.length >= trailingMargin.length ? leadingMargin : trailingMargin;
}

/** Runs a clip through a live capture, with its own background looped wherever time is added. */
export function simulateStops(samples: Float32Array, speechSpan: TimeRange): StopSimulation {
  const margin = selectMargin(samples, speechSpan);
  const extended = concatenateSamples(samples, loopSamples(margin, MAX_CAPTURE_DURATION_MS));
  const hesitant = concatenateSamples(
    sliceSamples(samples, 0, speechSpan.endMs),
    loopSamples(margin, HESITATION_MS),
    sliceSamples(samples, speechSpan.startMs, speechSpan.endMs),
  );
  return {
    stopDelayMs: findStopMs(extended) - speechSpan.endMs,
    stopsInHesitation:
      findStopMs(hesitant) < Math.min(getDurationMs(hesitant), MAX_CAPTURE_DURATION_MS),
  };
}
