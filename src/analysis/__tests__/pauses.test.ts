import { analyzeSamples } from "../captureAnalyzer";
import type { TimeRange } from "../types";
import {
  concatenateSamples,
  createBreath,
  createFricative,
  createNoise,
  createRecording,
  createSilence,
  createTap,
  createVowel,
  mixSamples,
} from "./testSignals";

const WORD = createVowel(200, 0, [500, 3]);

/** The gap starts at 800 ms. */
function createGapRecording(...gapParts: (Float32Array | number)[]): Float32Array {
  return createRecording(300, WORD, ...gapParts, WORD, 500);
}

function expectRange(range: TimeRange | null, startMs: number, endMs: number): void {
  expect(Math.abs(range!.startMs - startMs)).toBeLessThanOrEqual(30);
  expect(Math.abs(range!.endMs - endMs)).toBeLessThanOrEqual(30);
}

it.each([170, 400, 1000])("locates a pause of %d ms", (pauseMs) => {
  const { pauses } = analyzeSamples(createGapRecording(pauseMs));

  expect(pauses).toHaveLength(1);
  expectRange(pauses[0], 800, 800 + pauseMs);
});

it("detects no pause in a 120 ms closure", () => {
  expect(analyzeSamples(createGapRecording(120)).pauses).toEqual([]);
});

it("detects no pause in a long, quiet fricative", () => {
  expect(analyzeSamples(createGapRecording(createFricative(250, -35))).pauses).toEqual([]);
});

it("counts a pause with a breath inside it once", () => {
  const { pauses } = analyzeSamples(createGapRecording(200, createBreath(200), 200));

  expect(pauses).toHaveLength(1);
  expectRange(pauses[0], 800, 1400);
});

it("detects a pause in noise 18 dB below the voice", () => {
  const noisy = mixSamples(createGapRecording(300), createNoise(2100, -18));

  expect(analyzeSamples(noisy).pauses).toHaveLength(1);
});

it("detects a pause in noise that follows a Bluetooth microphone's leading zeros", () => {
  const noisy = mixSamples(createGapRecording(300), createNoise(2100, -18));

  expect(analyzeSamples(concatenateSamples(createSilence(500), noisy)).pauses).toHaveLength(1);
});

it("includes unvoiced consonants in the speech span but not in the voiced span", () => {
  const samples = createRecording(300, createFricative(140), WORD, 60, createFricative(160), 500);

  const { speechSpan, voicedSpan } = analyzeSamples(samples);

  expectRange(speechSpan, 300, 1160);
  expectRange(voicedSpan, 440, 940);
});

it("keeps a 70 ms first word in the voiced span", () => {
  const samples = createRecording(300, createVowel(200, 0, [70, 0]), 200, WORD, 500);

  expectRange(analyzeSamples(samples).voicedSpan, 300, 1070);
});

it("detects the pause after a 70 ms first word", () => {
  const samples = createRecording(300, createVowel(200, 0, [70, 2]), 400, WORD, 500);

  expect(analyzeSamples(samples).pauses).toHaveLength(1);
});

it("excludes a tap before the speech from the speech span", () => {
  const samples = createRecording(300, createTap(250), 350, WORD, 500);

  expectRange(analyzeSamples(samples).speechSpan, 800, 1300);
});
