import type { Lesson, Level } from "@/domain/content";
import { PATTERNS } from "@/domain/content";

import { shuffleIds } from "./seededRandom";
import type { SourceLesson } from "./sources";

const MIXED_LESSON_COUNT = 3;

/** Assigns the patterns round-robin, so every lesson has all five and no sentence is used twice. */
function buildMixedLessons(level: Level, lessons: Lesson[]): Lesson[] {
  const sentenceCount = lessons[0].sentenceIds.length;
  const idsByPattern = PATTERNS.map((pattern) => {
    const patternLessons = lessons.filter((lesson) => lesson.pattern === pattern);
    return shuffleIds(
      patternLessons.flatMap((lesson) => lesson.sentenceIds),
      pattern,
    );
  });
  const assignedIds = Array.from(
    { length: MIXED_LESSON_COUNT * sentenceCount },
    (_, index) => idsByPattern[index % PATTERNS.length][Math.floor(index / PATTERNS.length)],
  );

  return Array.from({ length: MIXED_LESSON_COUNT }, (_, offset) => {
    const id = `l${level}-mixed-${offset + 1}`;
    const ids = assignedIds.slice(offset * sentenceCount, (offset + 1) * sentenceCount);
    const sentenceIds = shuffleIds(ids, id);
    return { id, level, section: "mixed", index: offset + 1, pattern: null, sentenceIds };
  });
}

/** Returns the level's written lessons followed by its derived Mixed lessons. */
export function buildLessons(level: Level, sourceLessons: SourceLesson[]): Lesson[] {
  const lessons = sourceLessons.map(({ id, section, index, pattern, sentences }) => ({
    id,
    level,
    section,
    index,
    pattern,
    sentenceIds: Object.keys(sentences),
  }));
  return [...lessons, ...buildMixedLessons(level, lessons)];
}
