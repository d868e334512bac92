import { curveMonotoneX, line } from "d3-shape";

import { LIVELY_THRESHOLD_SEMITONES } from "@/analysis/constants";
import type { LivelinessTrendDay } from "@/domain/statistics";

/** The scale extends at least this far to each side of the threshold, so both zones are visible. */
const MIN_ZONE_SEMITONES = 1;

export interface TrendPoint {
  localDate: string;
  x: number;
  y: number;
}

export interface TrendLayout {
  /** One for each day with attempts, oldest first. */
  points: TrendPoint[];
  linePath: string;
  thresholdY: number;
}

interface TrendPlotSize {
  width: number;
  height: number;
  /** The distance that every point keeps from each edge. */
  inset: number;
}

export function computeTrendLayout(
  trend: readonly LivelinessTrendDay[],
  { width, height, inset }: TrendPlotSize,
): TrendLayout {
  const dailyMeans = trend.flatMap((day) => day.meanLivelinessSemitones ?? []);
  const minimum = Math.min(LIVELY_THRESHOLD_SEMITONES - MIN_ZONE_SEMITONES, ...dailyMeans);
  const maximum = Math.max(LIVELY_THRESHOLD_SEMITONES + MIN_ZONE_SEMITONES, ...dailyMeans);
  const getX = (dayIndex: number): number =>
    inset + (dayIndex / (trend.length - 1)) * (width - 2 * inset);
  const getY = (semitones: number): number =>
    inset + ((maximum - semitones) / (maximum - minimum)) * (height - 2 * inset);

  const points = trend.flatMap(({ localDate, meanLivelinessSemitones: semitones }, dayIndex) =>
    semitones === null ? [] : [{ localDate, x: getX(dayIndex), y: getY(semitones) }],
  );
  const createLinePath = line<TrendPoint>()
    .x((point) => point.x)
    .y((point) => point.y)
    .curve(curveMonotoneX);
  return {
    points,
    linePath: createLinePath(points) ?? "",
    thresholdY: getY(LIVELY_THRESHOLD_SEMITONES),
  };
}
