import type { Sentence } from "../content";
import { scoreRhythm, type RhythmScore } from "../rhythmScoring";

/** 3,000 ms of speaking, with a 500 ms pause after 1,000 ms and after 2,000 ms of it. */
const SENTENCE = {
  modelDurationMs: 4000,
  syllableCount: 12,
  expectedPausesMs: [1000, 2000],
  pauses: [
    { startMs: 1000, endMs: 1500, afterWordIndex: 1 },
    { startMs: 2500, endMs: 3000, afterWordIndex: 4 },
  ],
} as Sentence;

const CAPTURE_OFFSET_MS = 600;

/** Scores a reading whose `durationsMs` alternate between speaking and pausing. */
function scoreReading(durationsMs: number[], sentence = SENTENCE): RhythmScore {
  let timeMs = CAPTURE_OFFSET_MS;
  const ranges = durationsMs.map((durationMs) => ({
    startMs: timeMs,
    endMs: (timeMs += durationMs),
  }));
  const pauses = ranges.filter((_, index) => index % 2 === 1);
  return scoreRhythm({ startMs: CAPTURE_OFFSET_MS, endMs: timeMs }, pauses, sentence);
}

describe("speed", () => {
  it.each([
    [5020, "slow", false],
    [5000, "natural", true],
    [3340, "natural", true],
    [3320, "fast", false],
  ])("classifies a voiced span of %d ms as %s", (spanMs, speedCategory, speedStar) => {
    expect(scoreReading([spanMs])).toMatchObject({ speedCategory, speedStar });
  });

  it("divides the syllable count by the voiced span, pauses included", () => {
    expect(scoreReading([1000, 1000, 1000])).toMatchObject({
      syllablesPerSec: 4,
      speedRatio: 4 / 3,
    });
  });
});

describe("pauses", () => {
  it("returns the matched pauses in capture time", () => {
    expect(scoreReading([1000, 300, 1000, 200, 1000]).matchedPauses).toEqual([
      { startMs: 1600, endMs: 1900 },
      { startMs: 2900, endMs: 3100 },
    ]);
  });

  it.each([
    [300, true],
    [320, false],
  ])("gives a pause that is %d ms late the star: %s", (delayMs, expectedStar) => {
    expect(scoreReading([1000 + delayMs, 300, 1000 - delayMs, 300, 1000]).pauseStar).toBe(
      expectedStar,
    );
  });

  it("scales the positions to the learner's speaking time", () => {
    expect(scoreReading([1500, 300, 1500, 300, 1500]).pauseStar).toBe(true);
  });

  it("does not let a long pause move the next one", () => {
    expect(scoreReading([1000, 1000, 1000, 160, 1000]).pauseStar).toBe(true);
  });

  it("marks an omitted pause as missed", () => {
    expect(scoreReading([2000, 300, 1000])).toMatchObject({
      matchedPauses: [null, { startMs: 2600 }],
      pauseStar: false,
    });
  });

  it("keeps the star with one extra pause", () => {
    expect(scoreReading([400, 600, 600, 300, 1000, 300, 1000])).toMatchObject({
      extraPauses: [{ startMs: 1000 }],
      pauseStar: true,
    });
  });

  it("withholds the star with two extra pauses", () => {
    expect(scoreReading([400, 200, 600, 300, 1000, 300, 500, 200, 500]).pauseStar).toBe(false);
  });

  it("does not count an unmatched gap under 200 ms as extra", () => {
    expect(scoreReading([400, 180, 600, 300, 1000, 300, 1000]).extraPauses).toEqual([]);
  });

  it("matches the real pause, not a closure beside it", () => {
    expect(scoreReading([950, 160, 150, 400, 900, 300, 1000]).matchedPauses[0]).toEqual({
      startMs: 1860,
      endMs: 2260,
    });
  });

  it("matches one detected pause to at most one expected pause", () => {
    const sentence = { ...SENTENCE, expectedPausesMs: [1300, 1700] };

    expect(scoreReading([1500, 300, 1500], sentence).matchedPauses.filter(Boolean)).toHaveLength(1);
  });
});
