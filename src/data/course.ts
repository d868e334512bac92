import type {
  Accent,
  ClipSpeed,
  ExplanationTopic,
  Lesson,
  Level,
  Section,
  Sentence,
} from "@/domain/content";
import { getSentenceTopic } from "@/domain/content";

import sampleTexts from "./generated/sampleTexts.json";
import { CLIP_ASSET_LOADERS, CONTENT_LOADERS } from "./levelLoaders";

export function getLessons(level: Level, section: Section): Lesson[] {
  return CONTENT_LOADERS[level]().lessons.filter((lesson) => lesson.section === section);
}

/** Returns the level's sentences in lesson order. */
export function getLevelSentences(level: Level): Sentence[] {
  return CONTENT_LOADERS[level]().sentences;
}

export function getLessonSentences(lesson: Lesson): Sentence[] {
  return lesson.sentenceIds.map((sentenceId) => {
    const sentence = getLevelSentences(lesson.level).find(({ id }) => id === sentenceId);
    if (!sentence) throw new Error(`Level ${lesson.level} has no sentence with id ${sentenceId}`);
    return sentence;
  });
}

/** Returns the first sentence of the level's first lesson on `topic`. */
export function getExampleSentence(level: Level, topic: ExplanationTopic): Sentence {
  const example = getLevelSentences(level).find((sentence) => getSentenceTopic(sentence) === topic);
  if (!example) throw new Error(`Level ${level} has no sentence with topic ${topic}`);
  return example;
}

/** Returns the text of the level's first sentence without loading the level. */
export function getSampleText(level: Level): string {
  return sampleTexts[level];
}

/** Returns the Metro asset id of one of the sentence's four clips. */
export function getClipAsset(sentence: Sentence, accent: Accent, speed: ClipSpeed): number {
  return CLIP_ASSET_LOADERS[sentence.level]()[sentence.id]()[accent][speed];
}
