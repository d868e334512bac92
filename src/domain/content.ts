import { z } from "zod";

export const LEVELS = [1, 2, 3, 4, 5, 6] as const;
export const levelSchema = z.literal(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export const PATTERNS = ["yesno", "wh", "statement", "instruction", "surprised"] as const;
export const patternSchema = z.enum(PATTERNS);
export type Pattern = z.infer<typeof patternSchema>;

export const sectionSchema = z.enum(["intonation", "rhythm", "mixed"]);
export type Section = z.infer<typeof sectionSchema>;

export const ACCENTS = ["us", "uk"] as const;
export const accentSchema = z.enum(ACCENTS);
export type Accent = z.infer<typeof accentSchema>;

export type ClipSpeed = "normal" | "slow";

/** A slow clip is the normal clip's timeline multiplied by this factor. */
export const SLOW_TIME_SCALE = 1.35;

const expectedEndingSchema = z.enum(["rising", "falling"]);
export type ExpectedEnding = z.infer<typeof expectedEndingSchema>;

export const EXPECTED_ENDING_BY_PATTERN: Record<Pattern, ExpectedEnding> = {
  yesno: "rising",
  wh: "falling",
  statement: "falling",
  instruction: "falling",
  surprised: "rising",
};

const timeRangeSchema = z.object({ startMs: z.int(), endMs: z.int() });

/** Times are on the model timeline, whose origin is the normal clip's first voiced frame. */
const sentenceSchema = z.object({
  id: z.string(),
  level: levelSchema,
  section: sectionSchema.exclude(["mixed"]),
  pattern: patternSchema.nullable(),
  text: z.string(),
  modelAudioUS: z.string(),
  modelAudioUK: z.string(),
  slowAudioUS: z.string(),
  slowAudioUK: z.string(),
  /** Semitones per 20 ms frame of the voiced span, interpolated across unvoiced frames. */
  modelContour: z.array(z.number()),
  /** Length of the voiced span. */
  modelDurationMs: z.int(),
  syllableCount: z.int(),
  /** For each of `pauses`, the speaking time before it, with all pauses excluded. */
  expectedPausesMs: z.array(z.int()),
  expectedEnding: expectedEndingSchema,
  /** Position of the timeline's origin within the normal clip. */
  audioOffsetMs: z.int(),
  /** `text` split at spaces, with punctuation kept. */
  words: z.array(timeRangeSchema.extend({ text: z.string() })),
  /** Index in `words` of the last phrase's nuclear accent. */
  focusWordIndex: z.int(),
  pauses: z.array(timeRangeSchema.extend({ afterWordIndex: z.int() })),
});
export type Sentence = z.infer<typeof sentenceSchema>;

export const lessonSchema = z.object({
  id: z.string(),
  level: levelSchema,
  section: sectionSchema,
  /** Position within the level's section, from 1. */
  index: z.int(),
  pattern: patternSchema.nullable(),
  sentenceIds: z.array(z.string()),
});
export type Lesson = z.infer<typeof lessonSchema>;

export const levelContentSchema = z.object({
  sentences: z.array(sentenceSchema),
  lessons: z.array(lessonSchema),
});
export type LevelContent = z.infer<typeof levelContentSchema>;

/** What a lesson teaches. It selects the lesson's name, colour set and glyph. */
export type Topic = Pattern | "rhythm" | "mixed";

/** The topics that have an explanation page. */
export type ExplanationTopic = Exclude<Topic, "mixed">;

export function getLessonTopic(lesson: Lesson): Topic {
  return lesson.pattern ?? (lesson.section === "rhythm" ? "rhythm" : "mixed");
}

export function getSentenceTopic(sentence: Sentence): ExplanationTopic {
  return sentence.pattern ?? "rhythm";
}

export function getMaximumSentenceStars(section: Section): number {
  return section === "rhythm" ? 3 : 2;
}

export function getMaximumLessonStars(lesson: Lesson): number {
  return lesson.sentenceIds.length * getMaximumSentenceStars(lesson.section);
}
