import "react-native-get-random-values";
import { useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { v4 as createUuid } from "uuid";

import type { Lesson, Sentence } from "@/domain/content";
import { evaluateLessonCompletion } from "@/domain/lessonCompletion";
import { formatLocalDate } from "@/domain/localDate";
import type { LessonProgress, LessonResult, SentenceResult } from "@/domain/progress";

import { useAppData, useAppStore } from "./useAppStore";
import { invalidateStatistics } from "./useStatistics";

export interface ProgressActions {
  saveAttempt(lesson: Lesson, sentence: Sentence, result: SentenceResult): void;
  saveUnfinishedLesson(progress: LessonProgress): void;
  /** Keeps the lesson's best stars and clears the unfinished lesson. */
  completeLesson(progress: LessonProgress): void;
}

/** The results by lesson id. */
export function useLessonResults(): Record<string, LessonResult> {
  return useAppData((data) => data.lessonResults);
}

export function useUnfinishedLesson(): LessonProgress | null {
  return useAppData((data) => data.unfinishedLesson);
}

/** Unlike `useUnfinishedLesson`, it does not render again for each attempt in that lesson. */
export function useUnfinishedLessonId(): string | undefined {
  return useAppData((data) => data.unfinishedLesson?.lesson.id);
}

/** The returned object and its functions keep their identity across renders. */
export function useProgressActions(): ProgressActions {
  const store = useAppStore();
  const queryClient = useQueryClient();
  return useMemo<ProgressActions>(
    () => ({
      saveAttempt(lesson, sentence, result) {
        const now = new Date();
        store.saveAttempt({
          ...result,
          id: createUuid(),
          sentenceId: sentence.id,
          lessonId: lesson.id,
          pattern: sentence.pattern,
          createdAt: now.toISOString(),
          localDate: formatLocalDate(now),
        });
        invalidateStatistics(queryClient);
      },
      saveUnfinishedLesson(progress) {
        store.saveUnfinishedLesson(progress);
      },
      completeLesson(progress) {
        const earlierResult = store.getData().lessonResults[progress.lesson.id];
        const { result } = evaluateLessonCompletion(progress, earlierResult, new Date());
        if (result !== null) store.saveLessonResult(result);
        store.saveUnfinishedLesson(null);
      },
    }),
    [store, queryClient],
  );
}
