import { measureEnding } from "../ending";

const LIVELY_SEMITONES = 3;

function createRamp(frameCount: number, startSemitones: number, endSemitones: number): number[] {
  return Array.from(
    { length: frameCount },
    (_, index) => startSemitones + ((endSemitones - startSemitones) * index) / (frameCount - 1),
  );
}

function detectEnding(
  semitones: (number | null)[],
  livelinessSemitones = LIVELY_SEMITONES,
): string {
  return measureEnding({ hopMs: 20, semitones }, livelinessSemitones).detectedEnding;
}

it.each([
  [2.1, "rising"],
  [1.9, "level"],
  [-1.9, "level"],
  [-2.1, "falling"],
])("classifies a slope of %d semitones per second as %s", (slope, expectedEnding) => {
  expect(detectEnding(createRamp(51, 0, slope))).toBe(expectedEnding);
});

it("ignores the pitch before the final 400 ms", () => {
  expect(detectEnding([...createRamp(30, 8, 0), ...createRamp(20, 0, 0)])).toBe("level");
});

it.each([
  [4, "none"],
  [5, "rising"],
])("classifies %d voiced frames in the window as %s", (frameCount, expectedEnding) => {
  const gap = new Array<null>(20).fill(null);

  expect(detectEnding([...createRamp(20, 0, 0), ...gap, ...createRamp(frameCount, 0, 2)])).toBe(
    expectedEnding,
  );
});

it("fits from a turn that is followed by 3 semitones over 5 frames", () => {
  expect(detectEnding([...createRamp(15, 6, 0), ...createRamp(5, -1, 2.1)])).toBe("rising");
});

it("ignores a turn that is followed by less than 3 semitones", () => {
  expect(detectEnding([...createRamp(15, 6, 0), ...createRamp(5, -1, 1.9)])).toBe("falling");
});

it("fits from a turn that is followed by a steady glide of 4 frames", () => {
  expect(detectEnding([...createRamp(16, -3, 2), ...createRamp(4, 3, -3)])).toBe("falling");
});

it("ignores a jump in the last 3 frames", () => {
  expect(detectEnding([...createRamp(17, 4, -2), 3, 3, 3])).toBe("falling");
});

it("ignores an upturn that stays far below the median", () => {
  expect(detectEnding([...createRamp(14, 2, -9), ...createRamp(6, -10, -6)])).toBe("falling");
});

it.each([
  [1.4, "level"],
  [1.6, "rising"],
])("classifies a monotone voice that ends %d semitones higher as %s", (change, expectedEnding) => {
  expect(detectEnding(createRamp(20, 0, change), 0.9)).toBe(expectedEnding);
});

it("reports the change along the fitted line", () => {
  const ending = measureEnding({ hopMs: 20, semitones: createRamp(20, 2, -3) }, LIVELY_SEMITONES);

  expect(ending.endingChangeSemitones).toBeCloseTo(-5);
});
