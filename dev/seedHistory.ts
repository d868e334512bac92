import { addMinutes } from "date-fns/addMinutes";
import { startOfToday } from "date-fns/startOfToday";
import { subDays } from "date-fns/subDays";

import { LIVELY_THRESHOLD_SEMITONES } from "@/analysis/constants";
import { getLessons, getLessonSentences } from "@/data/course";
import type { Lesson, Sentence } from "@/domain/content";
import { evaluateLessonCompletion } from "@/domain/lessonCompletion";
import { formatLocalDate } from "@/domain/localDate";
import type { LessonProgress, SentenceResult } from "@/domain/progress";
import { AppStore } from "@/storage/appStore";
import type { KeyValueStore } from "@/storage/keyValueStore";

import { BASE_SETTINGS } from "./seedSettings";

export const HISTORY_NAMES = ["one", "gaps", "month", "year", "weakSpot", "twoDays"] as const;
export type HistoryName = (typeof HISTORY_NAMES)[number];

/** One pass through a level 1 lesson. */
interface PracticeSession {
  daysAgo: number;
  lesson: Lesson;
  /** Fewer than the lesson's sentences leaves it unfinished. */
  sentenceCount: number;
  /** From 0 to 1. */
  accuracy: number;
  meanLivelinessSemitones: number;
}

/** Writes a history that is dated relative to today, unless the store already has attempts. */
export async function seedHistory(keyValueStore: KeyValueStore, name: HistoryName): Promise<void> {
  const store = await AppStore.open(keyValueStore, BASE_SETTINGS);
  if (store.getData().practiceDates.length > 0) return;
  createSessions(name).forEach((session) => saveSession(store, session));
  await store.flushWrites();
}

function createSessions(name: HistoryName): PracticeSession[] {
  const intonationLessons = getLessons(1, "intonation");
  const [yesnoLesson, whLesson] = intonationLessons;
  const [rhythmLesson] = getLessons(1, "rhythm");
  const freeLessons = [yesnoLesson, whLesson, rhythmLesson];
  const everyTopicLessons = [...intonationLessons.slice(0, 5), rhythmLesson];
  switch (name) {
    case "one":
      return [{ ...createSession(0, yesnoLesson), sentenceCount: 1, accuracy: 1 }];
    case "weakSpot":
      return [{ ...createSession(0, whLesson), sentenceCount: 5, accuracy: 0 }];
    case "twoDays":
      return [createSession(1, yesnoLesson), createSession(0, whLesson)];
    case "gaps":
      return createImprovingSessions([27, 26, 25, 19, 12, 11, 4, 1], freeLessons);
    case "month":
      return createImprovingSessions(
        listDaysAgo(30).filter((daysAgo) => ![5, 13, 14, 24].includes(daysAgo)),
        everyTopicLessons,
      ).map((session) => (session.lesson === whLesson ? { ...session, accuracy: 0.45 } : session));
    case "year":
      return createImprovingSessions(
        listDaysAgo(365).filter((daysAgo) => daysAgo < 124 || daysAgo % 9 !== 7),
        [...intonationLessons, ...getLessons(1, "rhythm")],
      );
  }
}

function createSession(daysAgo: number, lesson: Lesson): PracticeSession {
  const sentenceCount = lesson.sentenceIds.length;
  return { daysAgo, lesson, sentenceCount, accuracy: 0.8, meanLivelinessSemitones: 2.3 };
}

/** One session a day, cycling through `lessons`, with rising accuracy and liveliness. */
function createImprovingSessions(daysAgoList: number[], lessons: Lesson[]): PracticeSession[] {
  return daysAgoList.map((daysAgo, index) => {
    const elapsedFraction = index / (daysAgoList.length - 1);
    return {
      ...createSession(daysAgo, lessons[index % lessons.length]),
      accuracy: 0.68 + 0.27 * elapsedFraction,
      meanLivelinessSemitones: 1.4 + 1.4 * elapsedFraction + 0.2 * Math.sin(daysAgo * 1.7),
    };
  });
}

/** From `dayCount - 1` down to 0. */
function listDaysAgo(dayCount: number): number[] {
  return Array.from({ length: dayCount }, (_, index) => dayCount - 1 - index);
}

function saveSession(store: AppStore, session: PracticeSession): void {
  const { daysAgo, lesson, sentenceCount } = session;
  const startedAt = subDays(startOfToday(), daysAgo);
  const progress: LessonProgress = { lesson, nextSentenceIndex: sentenceCount, bestResults: {} };
  for (const [index, sentence] of getLessonSentences(lesson).slice(0, sentenceCount).entries()) {
    const result = createResult(session, sentence, index);
    progress.bestResults[sentence.id] = result;
    store.saveAttempt({
      ...result,
      id: `seed-${daysAgo}-${index}`,
      sentenceId: sentence.id,
      lessonId: lesson.id,
      pattern: sentence.pattern,
      createdAt: addMinutes(startedAt, index).toISOString(),
      localDate: formatLocalDate(startedAt),
    });
  }

  if (sentenceCount < lesson.sentenceIds.length) {
    store.saveUnfinishedLesson(progress);
    return;
  }
  const earlierResult = store.getData().lessonResults[lesson.id];
  const completedAt = addMinutes(startedAt, sentenceCount);
  const { result } = evaluateLessonCompletion(progress, earlierResult, completedAt);
  if (result !== null) store.saveLessonResult(result);
}

function createResult(session: PracticeSession, sentence: Sentence, index: number): SentenceResult {
  const { daysAgo, sentenceCount, accuracy, meanLivelinessSemitones } = session;
  // The offset by `daysAgo` varies which sentences are missed.
  const isCorrect = (index + daysAgo) % sentenceCount < Math.round(accuracy * sentenceCount);
  const liveliness = meanLivelinessSemitones + 0.4 * Math.sin(index * 2.1);
  const lively = liveliness >= LIVELY_THRESHOLD_SEMITONES;
  const intonationResult: SentenceResult = {
    detectedEnding: isCorrect ? sentence.expectedEnding : "level",
    endingCorrect: isCorrect,
    liveliness,
    lively,
    syllablesPerSec: null,
    speedStar: null,
    pauseStar: null,
    stars: Number(isCorrect) + Number(lively),
  };
  if (sentence.section === "intonation") return intonationResult;
  return {
    ...intonationResult,
    syllablesPerSec: (1000 * sentence.syllableCount) / sentence.modelDurationMs,
    speedStar: true,
    pauseStar: isCorrect,
    stars: intonationResult.stars + 1,
  };
}
