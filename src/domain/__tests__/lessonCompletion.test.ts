import { evaluateLessonCompletion } from "../lessonCompletion";
import { buildWeakSpotLesson } from "../weakSpotLesson";
import { createLesson, createProgress } from "./progressFixtures";

const NOW = new Date("2027-01-11T09:00:00.000Z");
const lesson = createLesson("intonation", 1);
const earlierResult = {
  lessonId: lesson.id,
  bestStars: 3,
  completedAt: "2027-01-01T09:00:00.000Z",
};

describe("evaluateLessonCompletion", () => {
  it("records a first pass without calling it a new best", () => {
    expect(evaluateLessonCompletion(createProgress(lesson, [2, 1]), undefined, NOW)).toEqual({
      result: { lessonId: lesson.id, bestStars: 3, completedAt: NOW.toISOString() },
      isNewBest: false,
    });
  });

  it.each([
    ["a worse", [1, 1], 3, false],
    ["an equal", [2, 1], 3, false],
    ["a better", [2, 2], 4, true],
  ])("keeps the best stars after %s pass", (_description, starCounts, bestStars, isNewBest) => {
    const progress = createProgress(lesson, starCounts);

    expect(evaluateLessonCompletion(progress, earlierResult, NOW)).toMatchObject({
      result: { bestStars },
      isNewBest,
    });
  });

  it("records a pass whose attempts earned no star", () => {
    const { result } = evaluateLessonCompletion(createProgress(lesson, [0]), undefined, NOW);

    expect(result?.bestStars).toBe(0);
  });

  it("records nothing without an attempt", () => {
    expect(evaluateLessonCompletion(createProgress(lesson, []), undefined, NOW).result).toBeNull();
  });

  it("records nothing for Practise this", () => {
    const levelSentences = [{ id: "l1-007", pattern: "wh" as const }];
    const weakSpotLesson = buildWeakSpotLesson({
      pattern: "wh",
      level: 1,
      levelSentences,
      attempts: [],
    });

    expect(
      evaluateLessonCompletion(createProgress(weakSpotLesson, [2]), undefined, NOW).result,
    ).toBeNull();
  });
});
