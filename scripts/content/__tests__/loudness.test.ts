import { INT16_FULL_SCALE, measureSpeechLevel, normalizeLoudness } from "../loudness";

function createTone(amplitude: number): number[] {
  return Array.from({ length: 3200 }, (_, index) => amplitude * Math.sin(index / 10));
}

it("brings quiet and loud speech to the same level", () => {
  const [quietLevel, loudLevel] = [1000, 20_000].map((amplitude) =>
    measureSpeechLevel([...normalizeLoudness(Int16Array.from(createTone(amplitude)))]),
  );

  expect(quietLevel / loudLevel).toBeCloseTo(1, 2);
});

it("leaves silence out of the speech level", () => {
  const tone = createTone(1000);

  expect(measureSpeechLevel([...tone, ...createTone(0)])).toBeCloseTo(measureSpeechLevel(tone));
});

it("limits the gain so that a peak does not clip", () => {
  const samples = Int16Array.from([...createTone(300), ...createTone(300), 4000]);

  expect(normalizeLoudness(samples).at(-1)).toBeCloseTo(0.84 * INT16_FULL_SCALE, -3);
});
