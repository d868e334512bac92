import { computeSharedBoundaries, fitPhones } from "../durations";
import { sumValues } from "../series";

const closure = { symbol: "u_c", stateDurations: [4, 4, 4, 4, 4] };
const vowel = { symbol: "i:", stateDurations: [4, 4, 4, 4, 4] };

it.each([31, 40, 57])("fits a word to exactly %i frames", (frameCount) => {
  expect(sumValues(fitPhones([closure, vowel], frameCount).flat())).toBe(frameCount);
});

it("lengthens a vowel more than a closure", () => {
  const [closureFrames, vowelFrames] = fitPhones([closure, vowel], 54).map(sumValues);

  expect(vowelFrames - 20).toBeGreaterThan(2 * (closureFrames - 20));
});

it("gives a word the mean of its lengths in the two accents", () => {
  const usSegments = [{ phones: [vowel], token: null }];
  const ukSegments = [{ phones: [closure, vowel], token: null }];

  expect(computeSharedBoundaries([usSegments, ukSegments])).toEqual([0, 30]);
});
