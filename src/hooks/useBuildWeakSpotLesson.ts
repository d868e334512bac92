import { useCallback } from "react";

import { getLevelSentences } from "@/data/course";
import type { Lesson, Pattern } from "@/domain/content";
import { buildWeakSpotLesson } from "@/domain/weakSpotLesson";
import { readPatternAttempts } from "@/storage/attemptQueries";

import { useAppStore } from "./useAppStore";

/** Builds the Practise this lesson for a pattern at the current level. Never rejects. */
export function useBuildWeakSpotLesson(): (pattern: Pattern) => Promise<Lesson> {
  const store = useAppStore();
  return useCallback(
    async (pattern) => {
      // The attempts only rank the sentences, so a failed read need not prevent the lesson.
      const attempts = await readPatternAttempts(store, pattern).catch(() => []);
      const { level } = store.getData().settings;
      const levelSentences = getLevelSentences(level);
      return buildWeakSpotLesson({ pattern, level, levelSentences, attempts });
    },
    [store],
  );
}
