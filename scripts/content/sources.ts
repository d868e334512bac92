import { readFileSync } from "node:fs";

import { z } from "zod";

import type { Accent, Level, Pattern } from "@/domain/content";
import { accentSchema, LEVELS, patternSchema, sectionSchema } from "@/domain/content";

import type { ParsedMarkup } from "./markup";

const sourceLessonSchema = z.object({
  id: z.string(),
  section: sectionSchema.exclude(["mixed"]),
  index: z.int(),
  pattern: patternSchema.nullable(),
  /** Markup by sentence id. */
  sentences: z.record(z.string(), z.string()),
});
export type SourceLesson = z.infer<typeof sourceLessonSchema>;

const sourceLevelSchema = z.object({ lessons: z.array(sourceLessonSchema) });

/** Pico symbols separated by spaces, by spelling and accent. */
const lexiconSchema = z.record(z.string(), z.partialRecord(accentSchema, z.string()));

const pronunciationsSchema = z.object({
  words: lexiconSchema,
  /** These apply to a word that has no pitch accent and does not end its phrase. */
  weakForms: lexiconSchema,
});
export type Pronunciations = z.infer<typeof pronunciationsSchema>;

export interface SourceSentence {
  id: string;
  level: Level;
  lessonId: string;
  section: SourceLesson["section"];
  pattern: Pattern | null;
  markup: string;
}

/** A Rhythm sentence has no pattern, and ends as a statement. */
export function getFinalPattern(source: SourceSentence): Pattern {
  return source.pattern ?? "statement";
}

export function readJsonFile<Output>(filePath: string, schema: z.ZodType<Output>): Output {
  return schema.parse(JSON.parse(readFileSync(filePath, "utf8")));
}

export function readSourceLessons(level: Level): SourceLesson[] {
  return readJsonFile(`content/level${level}.json`, sourceLevelSchema).lessons;
}

export function readSourceSentences(level: Level): SourceSentence[] {
  return readSourceLessons(level).flatMap(({ id: lessonId, section, pattern, sentences }) =>
    Object.entries(sentences).map(([id, markup]) => ({
      id,
      level,
      lessonId,
      section,
      pattern,
      markup,
    })),
  );
}

export function readAllSourceSentences(): SourceSentence[] {
  return LEVELS.flatMap(readSourceSentences);
}

export function readPronunciations(): Pronunciations {
  return readJsonFile("content/pronunciations.json", pronunciationsSchema);
}

/** Returns each token's listed symbols, or null where the engine's own pronunciation applies. */
export function findListedSymbols(
  { words, weakForms }: Pronunciations,
  { tokens }: ParsedMarkup,
  accent: Accent,
): (string[] | null)[] {
  return tokens.map(({ spelling, pitchAccent, phraseIndex }, index) => {
    const isWeak = pitchAccent === null && tokens[index + 1]?.phraseIndex === phraseIndex;
    const weakForm = isWeak ? weakForms[spelling]?.[accent] : undefined;
    return (weakForm ?? words[spelling]?.[accent])?.split(" ") ?? null;
  });
}
