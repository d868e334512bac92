import { canOpenLesson } from "../access";
import { buildWeakSpotLesson } from "../weakSpotLesson";
import { createLesson } from "./progressFixtures";

const weakSpotLesson = buildWeakSpotLesson({
  pattern: "wh",
  level: 1,
  levelSentences: [],
  attempts: [],
});

describe("canOpenLesson", () => {
  it.each([
    ["intonation", 1, true],
    ["intonation", 2, true],
    ["intonation", 3, false],
    ["rhythm", 1, true],
    ["rhythm", 2, false],
    ["mixed", 1, false],
  ] as const)("for %s lesson %i in free use returns %s", (section, index, expected) => {
    expect(canOpenLesson(createLesson(section, index), false)).toBe(expected);
  });

  it("keeps the leading lessons free at a later level", () => {
    expect(canOpenLesson(createLesson("intonation", 2, { level: 6 }), false)).toBe(true);
  });

  it("locks Practise this in free use", () => {
    expect(canOpenLesson(weakSpotLesson, false)).toBe(false);
  });

  it.each([
    createLesson("intonation", 10),
    createLesson("rhythm", 4),
    createLesson("mixed", 1),
    weakSpotLesson,
  ])("opens $id with Premium", (lesson) => {
    expect(canOpenLesson(lesson, true)).toBe(true);
  });
});
