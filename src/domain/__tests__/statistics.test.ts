import { createSampleAttempt } from "../../../dev/sampleAttempt";
import type { Pattern } from "../content";
import type { Attempt } from "../progress";
import { computeStatistics } from "../statistics";

const TODAY = "2027-01-11";

/** The wrong attempts come first. */
function createAttempts(pattern: Pattern, wrongCount: number, correctCount: number): Attempt[] {
  return Array.from({ length: wrongCount + correctCount }, (_, index) =>
    createSampleAttempt({ pattern, endingCorrect: index >= wrongCount }),
  );
}

describe("accuracy", () => {
  it("is null for an unpractised pattern", () => {
    const { patternAccuracies } = computeStatistics(createAttempts("yesno", 1, 1), TODAY);

    expect(patternAccuracies.wh).toEqual({ attemptCount: 0, correctCount: 0, accuracy: null });
  });

  it("includes the oldest of 50 attempts", () => {
    const { patternAccuracies } = computeStatistics(createAttempts("wh", 1, 49), TODAY);

    expect(patternAccuracies.wh).toEqual({ attemptCount: 50, correctCount: 49, accuracy: 0.98 });
  });

  it("drops the oldest attempt at the 51st", () => {
    const { patternAccuracies } = computeStatistics(createAttempts("wh", 1, 50), TODAY);

    expect(patternAccuracies.wh).toEqual({ attemptCount: 50, correctCount: 50, accuracy: 1 });
  });

  it("counts the last 50 attempts per pattern", () => {
    const attempts = [...createAttempts("wh", 2, 0), ...createAttempts("yesno", 0, 60)];

    expect(computeStatistics(attempts, TODAY).patternAccuracies.wh.attemptCount).toBe(2);
  });

  it("ignores attempts whose ending was not measured", () => {
    const unmeasuredAttempts = createAttempts("wh", 50, 0).map((attempt): Attempt => ({
      ...attempt,
      detectedEnding: "none",
    }));
    const attempts = [...createAttempts("wh", 0, 1), ...unmeasuredAttempts];

    expect(computeStatistics(attempts, TODAY).patternAccuracies.wh.accuracy).toBe(1);
  });
});

describe("weak spots", () => {
  it.each([
    [4, 0, []],
    [5, 0, ["wh"]],
    [2, 3, []],
    [20, 30, []],
    [21, 29, ["wh"]],
  ])("with %i wrong and %i correct attempts are %j", (wrongCount, correctCount, expected) => {
    const attempts = createAttempts("wh", wrongCount, correctCount);

    expect(computeStatistics(attempts, TODAY).weakPatterns).toEqual(expected);
  });

  it("are ordered by ascending accuracy", () => {
    const attempts = [...createAttempts("yesno", 3, 2), ...createAttempts("surprised", 4, 1)];

    expect(computeStatistics(attempts, TODAY).weakPatterns).toEqual(["surprised", "yesno"]);
  });
});

describe("the liveliness trend", () => {
  it("has 30 days that end today", () => {
    const dates = computeStatistics([], TODAY).livelinessTrend.map((day) => day.localDate);

    expect([dates.length, dates[0], dates[29]]).toEqual([30, "2026-12-13", TODAY]);
  });

  it("averages a day's Intonation and Rhythm attempts", () => {
    const attempts = [
      createSampleAttempt({ localDate: TODAY, liveliness: 1 }),
      createSampleAttempt({ localDate: TODAY, liveliness: 4, pattern: null }),
    ];

    expect(computeStatistics(attempts, TODAY).livelinessTrend[29].meanLivelinessSemitones).toBe(
      2.5,
    );
  });

  it.each(["2026-12-12", "2027-01-12"])("ignores an attempt dated %s", (localDate) => {
    const { livelinessTrend } = computeStatistics([createSampleAttempt({ localDate })], TODAY);

    expect(livelinessTrend.filter((day) => day.meanLivelinessSemitones !== null)).toEqual([]);
  });
});
