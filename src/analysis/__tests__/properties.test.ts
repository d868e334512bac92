import * as fc from "fast-check";

import { analyzeSamples, CaptureAnalyzer } from "../captureAnalyzer";
import {
  applyGain,
  concatenateSamples,
  createRecording,
  createSentence,
  createSilence,
} from "./testSignals";

const PARAMETERS = { seed: 2027, numRuns: 20 };

const endingCase = fc.constantFrom(
  { semitones: 7, expectedEnding: "rising" },
  { semitones: -6, expectedEnding: "falling" },
  { semitones: 0, expectedEnding: "level" },
);

function recordSentence(baseHz: number, endingSemitones: number): Float32Array {
  return createRecording(300, createSentence(baseHz, endingSemitones), 300);
}

function streamChunks(samples: Float32Array, chunkSampleCount: number): CaptureAnalyzer {
  const analyzer = new CaptureAnalyzer();
  for (let start = 0; start < samples.length; start += chunkSampleCount) {
    analyzer.pushSamples(samples.subarray(start, start + chunkSampleCount));
  }
  return analyzer;
}

function listNumbers(value: unknown): number[] {
  if (typeof value === "number") return [value];
  return value && typeof value === "object" ? Object.values(value).flatMap(listNumbers) : [];
}

function expectFiniteResults(samples: Float32Array): void {
  const analyzer = new CaptureAnalyzer();
  const results = [
    analyzer.pushSamples(samples),
    analyzer.getLiveContour(),
    analyzer.getAnalysis(),
  ];
  expect(listNumbers(results).every(Number.isFinite)).toBe(true);
  expect(analyzer.getSamples().every((sample) => Math.abs(sample) <= 1)).toBe(true);
}

it("returns the same verdict at any gain, clipping included", () => {
  fc.assert(
    fc.property(
      endingCase,
      fc.integer({ min: -50, max: 30 }),
      ({ semitones, expectedEnding }, gainDb) => {
        expect(
          analyzeSamples(applyGain(recordSentence(190, semitones), gainDb)).detectedEnding,
        ).toBe(expectedEnding);
      },
    ),
    PARAMETERS,
  );
});

it("returns the same verdict at any voice height", () => {
  fc.assert(
    fc.property(
      endingCase,
      fc.integer({ min: 85, max: 450 }),
      ({ semitones, expectedEnding }, baseHz) => {
        expect(analyzeSamples(recordSentence(baseHz, semitones)).detectedEnding).toBe(
          expectedEnding,
        );
      },
    ),
    PARAMETERS,
  );
});

it("returns the same verdict after any leading silence", () => {
  fc.assert(
    fc.property(
      endingCase,
      fc.integer({ min: 0, max: 4000 }),
      ({ semitones, expectedEnding }, silenceMs) => {
        const samples = concatenateSamples(
          createSilence(silenceMs),
          recordSentence(190, semitones),
        );

        expect(streamChunks(samples, 640).getAnalysis().detectedEnding).toBe(expectedEnding);
      },
    ),
    PARAMETERS,
  );
});

it("returns identical results for any chunk size", () => {
  const samples = createRecording(300, createSentence(190, 7), 1600);
  const reference = streamChunks(samples, samples.length);

  fc.assert(
    fc.property(fc.integer({ min: 1, max: 8000 }), (chunkSampleCount) => {
      const analyzer = streamChunks(samples, chunkSampleCount);

      expect(analyzer.getAnalysis()).toEqual(reference.getAnalysis());
      expect(analyzer.getLiveContour()).toEqual(reference.getLiveContour());
    }),
    PARAMETERS,
  );
});

it("returns finite results for empty input", () => {
  expectFiniteResults(new Float32Array(0));
});

it("returns finite results for any repeating samples, non-finite ones included", () => {
  fc.assert(
    fc.property(fc.float32Array({ minLength: 1, maxLength: 200, size: "max" }), (period) => {
      expectFiniteResults(createSilence(500).map((_, index) => period[index % period.length]));
    }),
    PARAMETERS,
  );
});

it("keeps the verdict when a sample is not finite", () => {
  const samples = recordSentence(190, 7);

  fc.assert(
    fc.property(
      fc.nat(samples.length - 1),
      fc.constantFrom(NaN, Infinity, -Infinity),
      (sampleIndex, value) => {
        expect(analyzeSamples(samples.with(sampleIndex, value)).detectedEnding).toBe("rising");
      },
    ),
    PARAMETERS,
  );
});
