import type { Lesson } from "../content";
import type { LessonResult } from "../progress";
import { computeSectionProgress } from "../sectionProgress";

const LESSONS: Lesson[] = [1, 2].map((index) => ({
  id: `rhythm-${index}`,
  level: 1,
  section: "rhythm",
  index,
  pattern: null,
  sentenceIds: ["first", "second"],
}));

function createResults(lessonId: string, bestStars: number): Record<string, LessonResult> {
  return { [lessonId]: { lessonId, bestStars, completedAt: "2027-01-11T09:00:00.000Z" } };
}

it("totals the lessons and their stars", () => {
  expect(computeSectionProgress(LESSONS, createResults("rhythm-1", 5))).toEqual({
    lessonCount: 2,
    completedLessonCount: 1,
    starCount: 5,
    maximumStarCount: 12,
  });
});

it("counts a result with no stars as completed", () => {
  expect(computeSectionProgress(LESSONS, createResults("rhythm-1", 0)).completedLessonCount).toBe(
    1,
  );
});

it("ignores the results of other lessons", () => {
  expect(computeSectionProgress(LESSONS, createResults("intonation-1", 5)).starCount).toBe(0);
});
