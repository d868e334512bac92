import { curveBasis, line } from "d3-shape";

import { clamp } from "@/analysis/statistics";
import type { PitchLine, PitchPoint } from "@/domain/pitchLine";

/** The scale always spans this distance on each side of the median, so a flat voice looks flat. */
const MIN_EXTENT_SEMITONES = 6;

/** Leaves room for the model's band and its round caps. */
export const HORIZONTAL_INSET = 12;
const TOP_INSET = 14;

export interface ChartSize {
  width: number;
  height: number;
}

export interface ChartScale extends ChartSize {
  getX(modelMs: number): number;
  getY(semitones: number): number;
}

export function createTimeScale(width: number, durationMs: number): ChartScale["getX"] {
  return (modelMs) =>
    HORIZONTAL_INSET + clamp(modelMs / durationMs, 0, 1) * (width - 2 * HORIZONTAL_INSET);
}

/** Creates one scale that holds every line of `lines`. Other values are clamped to its range. */
export function createChartScale(
  size: ChartSize,
  bottomInset: number,
  durationMs: number,
  lines: PitchLine[],
): ChartScale {
  const values = lines.flatMap(({ segments }) => segments.flat()).map((point) => point.semitones);
  const highest = Math.max(MIN_EXTENT_SEMITONES, ...values);
  const lowest = Math.min(-MIN_EXTENT_SEMITONES, ...values);
  const plotHeight = size.height - TOP_INSET - bottomInset;
  return {
    ...size,
    getX: createTimeScale(size.width, durationMs),
    getY: (semitones) =>
      TOP_INSET + clamp((highest - semitones) / (highest - lowest), 0, 1) * plotHeight,
  };
}

/** Returns one SVG path with a smooth subpath for each of `segments`. */
export function createPath(segments: PitchPoint[][], scale: ChartScale): string {
  const createSubpath = line<PitchPoint>()
    .x((point) => scale.getX(point.modelMs))
    .y((point) => scale.getY(point.semitones))
    .curve(curveBasis)
    .digits(1);
  return segments.map((segment) => createSubpath(segment)).join("");
}
