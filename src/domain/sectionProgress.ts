import { getMaximumLessonStars, type Lesson } from "./content";
import type { LessonResult } from "./progress";

export interface SectionProgress {
  lessonCount: number;
  completedLessonCount: number;
  starCount: number;
  maximumStarCount: number;
}

/** Totals the results of `lessons`, ignoring the other entries of `lessonResults`. */
export function computeSectionProgress(
  lessons: readonly Lesson[],
  lessonResults: Record<string, LessonResult>,
): SectionProgress {
  const results = lessons.flatMap((lesson) => lessonResults[lesson.id] ?? []);
  return {
    lessonCount: lessons.length,
    completedLessonCount: results.length,
    starCount: results.reduce((total, result) => total + result.bestStars, 0),
    maximumStarCount: lessons.reduce((total, lesson) => total + getMaximumLessonStars(lesson), 0),
  };
}
