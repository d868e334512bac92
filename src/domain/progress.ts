import { z } from "zod";

import { lessonSchema, patternSchema } from "./content";

/** The scored outcome of one reading of a sentence. */
const sentenceResultSchema = z.object({
  detectedEnding: z.enum(["rising", "falling", "level", "none"]),
  endingCorrect: z.boolean(),
  /** Standard deviation of the pitch, in semitones. */
  liveliness: z.number(),
  lively: z.boolean(),
  /** The three Rhythm fields are null for an Intonation sentence. */
  syllablesPerSec: z.number().nullable(),
  speedStar: z.boolean().nullable(),
  pauseStar: z.boolean().nullable(),
  stars: z.int().min(0).max(3),
});
export type SentenceResult = z.infer<typeof sentenceResultSchema>;

export const attemptSchema = sentenceResultSchema.extend({
  id: z.string(),
  sentenceId: z.string(),
  lessonId: z.string(),
  pattern: patternSchema.nullable(),
  createdAt: z.iso.datetime(),
  localDate: z.iso.date(),
});
export type Attempt = z.infer<typeof attemptSchema>;

export const lessonResultSchema = z.object({
  lessonId: z.string(),
  bestStars: z.int().min(0),
  completedAt: z.iso.datetime(),
});
export type LessonResult = z.infer<typeof lessonResultSchema>;

/** One pass through a lesson. It holds the whole lesson because Practise this builds its own. */
const lessonProgressSchema = z.object({
  lesson: lessonSchema,
  /** Index of the sentence at which the lesson resumes. */
  nextSentenceIndex: z.int().min(0),
  /** The best result by sentence id. A skipped sentence has no entry. */
  bestResults: z.record(z.string(), sentenceResultSchema),
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;

export const unfinishedLessonSchema = lessonProgressSchema.refine(
  (progress) => !isLessonFinished(progress),
);

export function countProgressStars(progress: LessonProgress): number {
  return Object.values(progress.bestResults).reduce((total, result) => total + result.stars, 0);
}

export function hasAttempt(progress: LessonProgress): boolean {
  return Object.keys(progress.bestResults).length > 0;
}

/** True once the last sentence has been scored or skipped. */
export function isLessonFinished(progress: LessonProgress): boolean {
  return progress.nextSentenceIndex >= progress.lesson.sentenceIds.length;
}
