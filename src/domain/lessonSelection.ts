import { canOpenLesson } from "./access";
import { getMaximumLessonStars, type Lesson } from "./content";
import type { LessonProgress, LessonResult } from "./progress";
import { isWeakSpotLesson } from "./weakSpotLesson";

/**
 * The lesson after `lesson` among `sectionLessons`, or null after the last one and after Practise
 * this. It may be locked, so opening it goes through `canOpenLesson`.
 */
export function selectNextLesson(lesson: Lesson, sectionLessons: readonly Lesson[]): Lesson | null {
  if (isWeakSpotLesson(lesson)) return null;
  return sectionLessons.find((candidate) => candidate.index === lesson.index + 1) ?? null;
}

/** What Home's Continue card offers. `lesson` can always be opened. */
export type ContinueTarget =
  | { kind: "resume"; lesson: Lesson; progress: LessonProgress }
  | { kind: "firstRun"; lesson: Lesson }
  | { kind: "next"; lesson: Lesson }
  /** `lesson` is the open lesson with the lowest share of its stars, here and for "allDone". */
  | { kind: "freeLessonsDone"; lesson: Lesson }
  | { kind: "allDone"; lesson: Lesson };

export interface ContinueTargetInput {
  /** The current level's lessons in course order: Intonation, Rhythm, Mixed. */
  levelLessons: readonly Lesson[];
  lessonResults: Record<string, LessonResult>;
  unfinishedLesson: LessonProgress | null;
  isPremium: boolean;
}

export function selectContinueTarget(input: ContinueTargetInput): ContinueTarget {
  const { levelLessons, lessonResults, unfinishedLesson, isPremium } = input;
  const isOpen = (lesson: Lesson): boolean => canOpenLesson(lesson, isPremium);
  if (unfinishedLesson?.lesson.level === levelLessons[0].level && isOpen(unfinishedLesson.lesson)) {
    return { kind: "resume", lesson: unfinishedLesson.lesson, progress: unfinishedLesson };
  }

  const remainingLessons = levelLessons.filter((lesson) => !(lesson.id in lessonResults));
  const nextLesson = remainingLessons.find(isOpen);
  if (nextLesson !== undefined) {
    const isFirstRun = Object.keys(lessonResults).length === 0;
    return { kind: isFirstRun ? "firstRun" : "next", lesson: nextLesson };
  }

  const getStarRatio = (lesson: Lesson): number =>
    lessonResults[lesson.id].bestStars / getMaximumLessonStars(lesson);
  const [lowestScoringLesson] = levelLessons
    .filter(isOpen)
    .sort((first, second) => getStarRatio(first) - getStarRatio(second));
  return remainingLessons.length > 0
    ? { kind: "freeLessonsDone", lesson: lowestScoringLesson }
    : { kind: "allDone", lesson: lowestScoringLesson };
}
