import type { Lesson, Level } from "@/domain/content";
import { ACCENTS, getSentenceTopic, LEVELS, PATTERNS, sectionSchema } from "@/domain/content";

import {
  getClipAsset,
  getExampleSentence,
  getLessons,
  getLessonSentences,
  getLevelSentences,
  getSampleText,
} from "../course";

function getAllLessons(level: Level): Lesson[] {
  return sectionSchema.options.flatMap((section) => getLessons(level, section));
}

describe.each([
  { level: 1, rhythmLessonCount: 4, lessonLength: 6 },
  { level: 2, rhythmLessonCount: 4, lessonLength: 6 },
  { level: 3, rhythmLessonCount: 3, lessonLength: 8 },
  { level: 4, rhythmLessonCount: 3, lessonLength: 8 },
  { level: 5, rhythmLessonCount: 4, lessonLength: 8 },
  { level: 6, rhythmLessonCount: 4, lessonLength: 8 },
] as const)("level $level", ({ level, rhythmLessonCount, lessonLength }) => {
  it("teaches the five patterns twice, in order", () => {
    const patterns = getLessons(level, "intonation").map((lesson) => lesson.pattern);

    expect(patterns).toEqual([...PATTERNS, ...PATTERNS]);
  });

  it(`has ${rhythmLessonCount} Rhythm lessons`, () => {
    expect(getLessons(level, "rhythm")).toHaveLength(rhythmLessonCount);
  });

  it(`has ${lessonLength} sentences in every lesson`, () => {
    const lengths = getAllLessons(level).map((lesson) => getLessonSentences(lesson).length);

    expect(new Set(lengths)).toEqual(new Set([lessonLength]));
  });

  it("numbers each section's lessons from 1", () => {
    for (const section of sectionSchema.options) {
      const indexes = getLessons(level, section).map((lesson) => lesson.index);

      expect(indexes).toEqual(indexes.map((_, offset) => offset + 1));
    }
  });

  it("has three Mixed lessons that each cover all five patterns", () => {
    const patternSets = getLessons(level, "mixed").map(
      (lesson) => new Set(getLessonSentences(lesson).map((sentence) => sentence.pattern)),
    );

    expect(patternSets).toEqual(Array(3).fill(new Set(PATTERNS)));
  });

  it("uses no sentence twice in its Mixed lessons", () => {
    const ids = getLessons(level, "mixed").flatMap((lesson) => lesson.sentenceIds);

    expect(new Set(ids).size).toBe(ids.length);
  });

  it("has an example of every explained topic", () => {
    for (const topic of [...PATTERNS, "rhythm"] as const) {
      expect(getSentenceTopic(getExampleSentence(level, topic))).toBe(topic);
    }
  });

  it("gives its first sentence as the sample text", () => {
    expect(getSampleText(level)).toBe(getLevelSentences(level)[0].text);
  });
});

it.each(ACCENTS)("has a normal and a slow %s asset for a sentence", (accent) => {
  const [sentence] = getLevelSentences(1);

  expect(getClipAsset(sentence, accent, "normal")).toBeDefined();
  expect(getClipAsset(sentence, accent, "slow")).toBeDefined();
});

it("gives every lesson a unique id", () => {
  const ids = LEVELS.flatMap(getAllLessons).map((lesson) => lesson.id);

  expect(new Set(ids).size).toBe(ids.length);
});

it("names the id of a lesson's sentence that does not exist", () => {
  const lesson = { ...getLessons(1, "intonation")[0], sentenceIds: ["l1-999"] };

  expect(() => getLessonSentences(lesson)).toThrow("l1-999");
});
