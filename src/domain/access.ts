import type { Lesson, Section } from "./content";
import { isWeakSpotLesson } from "./weakSpotLesson";

/** The number of leading lessons of each section that are free, at every level. */
const FREE_LESSON_COUNT_BY_SECTION: Record<Section, number> = {
  intonation: 2,
  rhythm: 1,
  mixed: 0,
};

/** The one access rule, which every way into a lesson applies. */
export function canOpenLesson(lesson: Lesson, isPremium: boolean): boolean {
  if (isPremium) return true;
  return !isWeakSpotLesson(lesson) && lesson.index <= FREE_LESSON_COUNT_BY_SECTION[lesson.section];
}
