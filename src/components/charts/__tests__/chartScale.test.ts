import { createChartScale } from "../chartScale";

function createScale(semitoneValues) {
  const segment = semitoneValues.map((semitones) => ({ sourceMs: 0, modelMs: 0, semitones }));
  return createChartScale({ width: 300, height: 200 }, 10, 1000, [
    { segments: [segment], dottedGaps: [] },
  ]);
}

it("does not magnify a flat line", () => {
  expect(createScale([-0.2, 0.2]).getY(1)).toBe(createScale([-5, 5]).getY(1));
});

it("widens to hold a large movement without clamping it", () => {
  const scale = createScale([-3, 14]);

  expect(scale.getY(14)).toBeLessThan(scale.getY(13));
});
