import type { Lesson, Section } from "../content";
import type { LessonProgress, SentenceResult } from "../progress";

export function createLesson(section: Section, index: number, overrides?: Partial<Lesson>): Lesson {
  return {
    id: `l1-${section}-${index}`,
    level: 1,
    section,
    index,
    pattern: section === "intonation" ? "yesno" : null,
    sentenceIds: ["l1-001", "l1-002", "l1-003", "l1-004", "l1-005", "l1-006"],
    ...overrides,
  };
}

export function createSentenceResult(stars: number): SentenceResult {
  return {
    detectedEnding: stars > 0 ? "rising" : "level",
    endingCorrect: stars > 0,
    liveliness: stars > 1 ? 2.5 : 1.5,
    lively: stars > 1,
    syllablesPerSec: null,
    speedStar: null,
    pauseStar: null,
    stars,
  };
}

/** A pass in which the leading sentences of `lesson` earned `starCounts`. */
export function createProgress(lesson: Lesson, starCounts: number[]): LessonProgress {
  return {
    lesson,
    nextSentenceIndex: starCounts.length,
    bestResults: Object.fromEntries(
      starCounts.map((stars, index) => [lesson.sentenceIds[index], createSentenceResult(stars)]),
    ),
  };
}
