import { analyzeSamples } from "../captureAnalyzer";
import { convertToSemitones, isVoiced } from "../pitchContour";
import { computeMedian } from "../statistics";
import { createRecording, createSentence, createVowel, VOICES } from "./testSignals";

it.each([77, 110, 165, 220, 330, 440, 590])("measures a %d Hz vowel within 15 cents", (pitchHz) => {
  const { f0Hz } = analyzeSamples(createRecording(300, createVowel(pitchHz, 0, [500, 0]), 300));

  const errorCents = 100 * convertToSemitones(computeMedian(f0Hz.filter(isVoiced)), pitchHz);
  expect(Math.abs(errorCents)).toBeLessThan(15);
});

it.each(VOICES)("follows a $voice's one-octave glide within 30 cents", ({ baseHz }) => {
  const { f0Hz } = analyzeSamples(createRecording(300, createVowel(baseHz, -4, [600, 8]), 300));

  for (let timeMs = 340; timeMs <= 860; timeMs += 20) {
    const measuredSemitones = convertToSemitones(f0Hz[timeMs / 20 - 1] ?? NaN, baseHz);
    expect(Math.abs(measuredSemitones - (-4 + (timeMs - 300) / 50))).toBeLessThan(0.3);
  }
});

it("makes the contour relative to the speaker's median", () => {
  const { contour } = analyzeSamples(createRecording(300, createSentence(210, 8), 300));

  expect(computeMedian(contour.semitones.filter(isVoiced))).toBeCloseTo(0);
});

it("gives the contour one entry for each frame of the voiced span", () => {
  const { contour, voicedSpan } = analyzeSamples(createRecording(300, createSentence(210, 8), 300));

  expect((contour.semitones.length - 1) * contour.hopMs).toBe(
    voicedSpan!.endMs - voicedSpan!.startMs,
  );
});

it.each([
  [6.4, false],
  [7.4, true],
])("classifies a glide of %d semitones as lively: %s", (rangeSemitones, expectedLively) => {
  const vowel = createVowel(200, 0, [1000, rangeSemitones]);

  expect(analyzeSamples(createRecording(300, vowel, 300)).lively).toBe(expectedLively);
});
