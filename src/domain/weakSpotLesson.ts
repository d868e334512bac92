import type { Lesson, Level, Pattern, Sentence } from "./content";
import type { Attempt } from "./progress";
import { selectAccuracyAttempts } from "./statistics";

const WEAK_SPOT_SENTENCE_COUNT = 8;

const WEAK_SPOT_ID_PREFIX = "weak-spot-";

/** Whether `lesson` was built for Practise this, and is therefore not part of the course. */
export function isWeakSpotLesson(lesson: Lesson): boolean {
  return lesson.id.startsWith(WEAK_SPOT_ID_PREFIX);
}

interface WeakSpotLessonInput {
  pattern: Pattern;
  level: Level;
  levelSentences: readonly Pick<Sentence, "id" | "pattern">[];
  /** Oldest first. */
  attempts: readonly Attempt[];
}

/** Takes the recently missed sentences, latest first, then the untried ones, then the rest. */
export function buildWeakSpotLesson(input: WeakSpotLessonInput): Lesson {
  const { pattern, level, levelSentences, attempts } = input;
  const candidateIds = levelSentences
    .filter((sentence) => sentence.pattern === pattern)
    .map((sentence) => sentence.id);
  const recentAttempts = selectAccuracyAttempts(attempts, pattern).reverse();
  const missedIds = recentAttempts
    .filter((attempt) => !attempt.endingCorrect && candidateIds.includes(attempt.sentenceId))
    .map((attempt) => attempt.sentenceId);
  const untriedIds = candidateIds.filter(
    (id) => !recentAttempts.some((attempt) => attempt.sentenceId === id),
  );
  const rankedIds = [...new Set([...missedIds, ...untriedIds, ...candidateIds])];
  return {
    id: `${WEAK_SPOT_ID_PREFIX}l${level}-${pattern}`,
    level,
    section: "intonation",
    index: 1,
    pattern,
    sentenceIds: rankedIds.slice(0, WEAK_SPOT_SENTENCE_COUNT),
  };
}
