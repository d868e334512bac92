import { interpolateGaps, smoothValues } from "../series";

it("fills a gap linearly", () => {
  expect(interpolateGaps([0, null, null, 3])).toEqual([0, 1, 2, 3]);
});

it("extends the first and last values over gaps at the ends", () => {
  expect(interpolateGaps([null, 1, 2, null])).toEqual([1, 1, 2, 2]);
});

it("spreads a spike over its neighbours", () => {
  expect(smoothValues([0, 0, 4, 0, 0], 1)).toEqual([0, 1, 2, 1, 0]);
});
