import { countProgressStars, hasAttempt, type LessonProgress, type LessonResult } from "./progress";
import { isWeakSpotLesson } from "./weakSpotLesson";

export interface LessonCompletion {
  /** Null for Practise this and for a pass without an attempt. */
  result: LessonResult | null;
  /** True only when the pass beats an earlier result. */
  isNewBest: boolean;
}

export function evaluateLessonCompletion(
  progress: LessonProgress,
  earlierResult: LessonResult | undefined,
  completedAt: Date,
): LessonCompletion {
  if (!hasAttempt(progress) || isWeakSpotLesson(progress.lesson))
    return { result: null, isNewBest: false };
  const starCount = countProgressStars(progress);
  return {
    result: {
      lessonId: progress.lesson.id,
      bestStars: Math.max(starCount, earlierResult?.bestStars ?? 0),
      completedAt: completedAt.toISOString(),
    },
    isNewBest: earlierResult !== undefined && starCount > earlierResult.bestStars,
  };
}
