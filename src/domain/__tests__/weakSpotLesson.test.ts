import { createSampleAttempt } from "../../../dev/sampleAttempt";
import type { Lesson } from "../content";
import type { Attempt } from "../progress";
import { buildWeakSpotLesson, isWeakSpotLesson } from "../weakSpotLesson";
import { createLesson } from "./progressFixtures";

const levelSentences = [
  { id: "yesno-1", pattern: "yesno" as const },
  ...Array.from({ length: 12 }, (_, index) => ({ id: `wh-${index + 1}`, pattern: "wh" as const })),
];

function createAttempt(sentenceId: string, endingCorrect: boolean): Attempt {
  return createSampleAttempt({ pattern: "wh", sentenceId, endingCorrect });
}

function buildLesson(attempts: Attempt[]): Lesson {
  return buildWeakSpotLesson({ pattern: "wh", level: 1, levelSentences, attempts });
}

describe("buildWeakSpotLesson", () => {
  it("takes 8 sentences of the pattern", () => {
    expect(buildLesson([]).sentenceIds).toEqual(levelSentences.slice(1, 9).map(({ id }) => id));
  });

  it("starts with the most recently missed sentence", () => {
    const lesson = buildLesson([createAttempt("wh-10", false), createAttempt("wh-12", false)]);

    expect(lesson.sentenceIds.slice(0, 3)).toEqual(["wh-12", "wh-10", "wh-1"]);
  });

  it("does not repeat a sentence that was missed twice", () => {
    const lesson = buildLesson([createAttempt("wh-2", false), createAttempt("wh-2", false)]);

    expect(new Set(lesson.sentenceIds).size).toBe(8);
  });

  it("prefers untried sentences to correctly read ones", () => {
    expect(buildLesson([createAttempt("wh-1", true)]).sentenceIds).not.toContain("wh-1");
  });

  it("pads with correctly read sentences", () => {
    const attempts = levelSentences.slice(1).map(({ id }) => createAttempt(id, true));

    expect(buildLesson(attempts).sentenceIds).toHaveLength(8);
  });

  it("omits a missed sentence of another level", () => {
    expect(buildLesson([createAttempt("l4-009", false)]).sentenceIds).not.toContain("l4-009");
  });
});

describe("isWeakSpotLesson", () => {
  it("accepts a built lesson", () => {
    expect(isWeakSpotLesson(buildLesson([]))).toBe(true);
  });

  it("rejects a course lesson", () => {
    expect(isWeakSpotLesson(createLesson("intonation", 1))).toBe(false);
  });
});
