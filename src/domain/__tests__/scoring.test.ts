import type { UtteranceAnalysis } from "@/analysis/types";

import type { Sentence } from "../content";
import { scoreAttempt } from "../scoring";
import { QUESTION_SENTENCE, RHYTHM_SENTENCE } from "./sentenceFixtures";

const QUESTION = QUESTION_SENTENCE as unknown as Sentence;
const PAUSED_STATEMENT = {
  ...RHYTHM_SENTENCE,
  syllableCount: 5,
  expectedPausesMs: [800],
} as Sentence;

/** By default a lively, rising reading with the timing of `PAUSED_STATEMENT`. */
function createAnalysis(overrides: Partial<UtteranceAnalysis> = {}): UtteranceAnalysis {
  return {
    hasSignal: true,
    f0Hz: [],
    speechSpan: { startMs: 400, endMs: 2600 },
    voicedSpan: { startMs: 500, endMs: 2500 },
    contour: { hopMs: 20, semitones: [] },
    pauses: [{ startMs: 1300, endMs: 1700 }],
    detectedEnding: "rising",
    endingChangeSemitones: 5,
    livelinessSemitones: 2.5,
    lively: true,
    ...overrides,
  };
}

describe("an Intonation sentence", () => {
  it.each([
    ["rising", true, 2],
    ["rising", false, 1],
    ["falling", true, 1],
    ["level", false, 0],
    ["none", true, 0],
  ] as const)(
    "ending %s with lively %s earns %d stars",
    (detectedEnding, lively, expectedStars) => {
      expect(scoreAttempt(createAnalysis({ detectedEnding, lively }), QUESTION).result.stars).toBe(
        expectedStars,
      );
    },
  );

  it.each([
    [240, { detectedEnding: "none", endingCorrect: false, stars: 0 }],
    [250, { detectedEnding: "rising", endingCorrect: true, stars: 2 }],
  ])("scores a voiced span of %d ms against a 1,000 ms model as %j", (spanMs, expectedResult) => {
    const analysis = createAnalysis({ voicedSpan: { startMs: 500, endMs: 500 + spanMs } });

    expect(scoreAttempt(analysis, QUESTION).result).toMatchObject(expectedResult);
  });

  it("has no Rhythm results", () => {
    expect(scoreAttempt(createAnalysis(), QUESTION)).toMatchObject({
      result: { syllablesPerSec: null, speedStar: null, pauseStar: null },
      rhythm: null,
    });
  });
});

describe("a Rhythm sentence", () => {
  it.each(["falling", "rising", "none"] as const)(
    "earns 3 stars although the ending is %s",
    (detectedEnding) => {
      expect(scoreAttempt(createAnalysis({ detectedEnding }), PAUSED_STATEMENT).result.stars).toBe(
        3,
      );
    },
  );

  it("earns only the lively star when read fast without pauses", () => {
    const analysis = createAnalysis({ voicedSpan: { startMs: 500, endMs: 1700 }, pauses: [] });

    expect(scoreAttempt(analysis, PAUSED_STATEMENT)).toMatchObject({
      result: { speedStar: false, pauseStar: false, stars: 1 },
      rhythm: { speedCategory: "fast", matchedPauses: [null] },
    });
  });

  it("has no stars and no rate without speech", () => {
    const analysis = createAnalysis({
      speechSpan: null,
      voicedSpan: null,
      pauses: [],
      lively: false,
    });

    expect(scoreAttempt(analysis, PAUSED_STATEMENT)).toMatchObject({
      result: { stars: 0, syllablesPerSec: null },
      rhythm: null,
    });
  });
});
