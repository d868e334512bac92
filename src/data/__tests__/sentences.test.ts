import { FRAME_HOP_MS } from "@/analysis/constants";
import type { Pattern, Sentence } from "@/domain/content";
import { levelContentSchema, LEVELS } from "@/domain/content";

import { getLevelSentences } from "../course";
import { CONTENT_LOADERS } from "../levelLoaders";

const sentences = LEVELS.flatMap(getLevelSentences);

function findViolations(isValid: (sentence: Sentence) => boolean): string[] {
  return sentences.filter((sentence) => !isValid(sentence)).map((sentence) => sentence.id);
}

function measureFinalRises(pattern: Pattern): number[] {
  return sentences
    .filter((sentence) => sentence.pattern === pattern)
    .map(({ modelContour, words, focusWordIndex }) => {
      const tail = modelContour.slice(Math.max(0, words[focusWordIndex].startMs) / FRAME_HOP_MS);
      return tail[tail.length - 1] - Math.min(...tail);
    });
}

it.each(LEVELS)("level %i matches the content schema", (level) => {
  expect(levelContentSchema.safeParse(CONTENT_LOADERS[level]()).error).toBeUndefined();
});

it("has 600 sentences", () => {
  expect(sentences).toHaveLength(600);
});

it.each(["id", "text"] as const)("gives every sentence a unique %s", (field) => {
  expect(new Set(sentences.map((sentence) => sentence[field])).size).toBe(sentences.length);
});

it("has words that spell the text", () => {
  expect(
    findViolations(({ words, text }) => words.map((word) => word.text).join(" ") === text),
  ).toEqual([]);
});

it("has word times in order", () => {
  const isOrdered = ({ words }: Sentence): boolean =>
    words.every(
      (word, index) =>
        word.startMs < word.endMs && (index === 0 || words[index - 1].endMs <= word.startMs),
    );

  expect(findViolations(isOrdered)).toEqual([]);
});

it("has model lines that last as long as the model", () => {
  const coversDuration = ({ modelContour, modelDurationMs }: Sentence): boolean =>
    Math.abs(modelContour.length * FRAME_HOP_MS - modelDurationMs) <= FRAME_HOP_MS;

  expect(findViolations(coversDuration)).toEqual([]);
});

it("has one to three pauses in Rhythm sentences and none in Intonation sentences", () => {
  const hasValidPauseCount = ({ section, pauses }: Sentence): boolean =>
    (section === "rhythm" ? [1, 2, 3] : [0]).includes(pauses.length);

  expect(findViolations(hasValidPauseCount)).toEqual([]);
});

it("measures a pause's position in speaking time, without the pauses before it", () => {
  const [{ pauses, expectedPausesMs }] = sentences.filter(
    (sentence) => sentence.pauses.length === 2,
  );

  expect(expectedPausesMs).toEqual([
    pauses[0].startMs,
    pauses[0].startMs + pauses[1].startMs - pauses[0].endMs,
  ]);
});

it("rises further in every surprised question than in any yes/no question", () => {
  expect(Math.min(...measureFinalRises("surprised"))).toBeGreaterThan(
    Math.max(...measureFinalRises("yesno")),
  );
});
