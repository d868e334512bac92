import { LIVELY_THRESHOLD_SEMITONES } from "@/analysis/constants";
import { listLocalDates } from "@/domain/localDate";

import { computeTrendLayout, type TrendLayout } from "../trendLayout";

const CHART_SIZE = { width: 220, height: 120, inset: 10 };

function computeLayout(dailyMeans: (number | null)[]): TrendLayout {
  const trend = listLocalDates("2027-01-11", dailyMeans.length).map((localDate, index) => ({
    localDate,
    meanLivelinessSemitones: dailyMeans[index],
  }));
  return computeTrendLayout(trend, CHART_SIZE);
}

it("keeps the horizontal position of each day after a gap", () => {
  const { points } = computeLayout([1, null, null, 2, 3]);

  expect(points.map((point) => point.x)).toEqual([10, 160, 210]);
});

it("places a day at the threshold on the threshold line", () => {
  const { points, thresholdY } = computeLayout([0.4, LIVELY_THRESHOLD_SEMITONES]);

  expect(points[1].y).toBe(thresholdY);
});

it("extends the scale to keep extreme days inside the chart", () => {
  const { points } = computeLayout([0, 9]);

  expect(points.map((point) => point.y)).toEqual([110, 10]);
});

it("does not magnify a small change", () => {
  const { points } = computeLayout([1.95, 2.05]);

  expect(points[0].y - points[1].y).toBeCloseTo(5);
});
