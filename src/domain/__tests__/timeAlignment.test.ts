import { createTimeAlignment } from "../timeAlignment";
import { RHYTHM_SENTENCE } from "./sentenceFixtures";

const VOICED_SPAN = { startMs: 500, endMs: 4500 };

it("stretches the voiced span evenly when no pause matched", () => {
  const alignTime = createTimeAlignment(RHYTHM_SENTENCE, VOICED_SPAN, [null]);

  expect([500, 2500, 4500].map(alignTime)).toEqual([0, 1000, 2000]);
});

it("puts a matched pause on the model's pause", () => {
  const alignTime = createTimeAlignment(RHYTHM_SENTENCE, VOICED_SPAN, [
    { startMs: 1500, endMs: 2500 },
  ]);

  expect([1500, 2500].map(alignTime)).toEqual([800, 1200]);
});

it("clamps times outside the voiced span", () => {
  const alignTime = createTimeAlignment(RHYTHM_SENTENCE, VOICED_SPAN, [null]);

  expect([0, 9000].map(alignTime)).toEqual([0, 2000]);
});
