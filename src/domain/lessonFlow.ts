import type { Lesson } from "./content";
import type { LessonProgress, SentenceResult } from "./progress";

/** Resumes `unfinishedLesson` if it is the same lesson with the same sentences. */
export function getInitialProgress(
  lesson: Lesson,
  unfinishedLesson: LessonProgress | null,
): LessonProgress {
  const isSameLesson =
    unfinishedLesson?.lesson.id === lesson.id &&
    unfinishedLesson.lesson.sentenceIds.join() === lesson.sentenceIds.join();
  return isSameLesson ? unfinishedLesson : { lesson, nextSentenceIndex: 0, bestResults: {} };
}

/** Moves the resume point past `sentenceIndex`. */
export function advanceResumeIndex(
  progress: LessonProgress,
  sentenceIndex: number,
): LessonProgress {
  return { ...progress, nextSentenceIndex: sentenceIndex + 1 };
}

/** Advances past the sentence and keeps its best result. Of two with equal stars, the later is kept. */
export function recordSentenceResult(
  progress: LessonProgress,
  sentenceIndex: number,
  result: SentenceResult,
): LessonProgress {
  const sentenceId = progress.lesson.sentenceIds[sentenceIndex];
  const previousResult = progress.bestResults[sentenceId];
  const bestResult =
    previousResult && previousResult.stars > result.stars ? previousResult : result;
  return {
    ...advanceResumeIndex(progress, sentenceIndex),
    bestResults: { ...progress.bestResults, [sentenceId]: bestResult },
  };
}
