import type { Lesson } from "../content";
import {
  type ContinueTarget,
  type ContinueTargetInput,
  selectContinueTarget,
  selectNextLesson,
} from "../lessonSelection";
import type { LessonResult } from "../progress";
import { buildWeakSpotLesson } from "../weakSpotLesson";
import { createLesson, createProgress } from "./progressFixtures";

const intonationLessons = [1, 2, 3].map((index) => createLesson("intonation", index));
const [firstLesson, secondLesson, lockedLesson] = intonationLessons;
const rhythmLesson = createLesson("rhythm", 1);
const levelLessons = [...intonationLessons, rhythmLesson, createLesson("mixed", 1)];

/** Each lesson has 10 stars, which is the lowest share of the maximum for a Rhythm lesson. */
function createResults(lessons: Lesson[]): Record<string, LessonResult> {
  const completedAt = "2027-01-11T09:00:00.000Z";
  return Object.fromEntries(
    lessons.map(({ id }) => [id, { lessonId: id, bestStars: 10, completedAt }]),
  );
}

function selectTarget(overrides: Partial<ContinueTargetInput>): ContinueTarget {
  return selectContinueTarget({
    levelLessons,
    lessonResults: {},
    unfinishedLesson: null,
    isPremium: false,
    ...overrides,
  });
}

describe("selectNextLesson", () => {
  it("returns the following lesson of the section", () => {
    expect(selectNextLesson(secondLesson, intonationLessons)).toBe(lockedLesson);
  });

  it("returns null after the last lesson", () => {
    expect(selectNextLesson(lockedLesson, intonationLessons)).toBeNull();
  });

  it("returns null after Practise this", () => {
    const lesson = buildWeakSpotLesson({
      pattern: "wh",
      level: 1,
      levelSentences: [],
      attempts: [],
    });

    expect(selectNextLesson(lesson, intonationLessons)).toBeNull();
  });
});

describe("selectContinueTarget", () => {
  it("offers the first lesson on a first run", () => {
    expect(selectTarget({})).toEqual({ kind: "firstRun", lesson: firstLesson });
  });

  it("resumes an unfinished lesson", () => {
    const progress = createProgress(secondLesson, [2]);

    expect(selectTarget({ unfinishedLesson: progress })).toEqual({
      kind: "resume",
      lesson: secondLesson,
      progress,
    });
  });

  it("ignores an unfinished lesson of another level", () => {
    const unfinishedLesson = createProgress(createLesson("intonation", 1, { level: 2 }), [2]);

    expect(selectTarget({ unfinishedLesson }).kind).toBe("firstRun");
  });

  it("ignores an unfinished lesson that is now locked", () => {
    expect(selectTarget({ unfinishedLesson: createProgress(lockedLesson, [2]) }).kind).toBe(
      "firstRun",
    );
  });

  it("skips locked lessons in free use", () => {
    const lessonResults = createResults([firstLesson, secondLesson]);

    expect(selectTarget({ lessonResults })).toEqual({ kind: "next", lesson: rhythmLesson });
  });

  it("follows the course order with Premium", () => {
    const lessonResults = createResults([firstLesson, secondLesson]);

    expect(selectTarget({ lessonResults, isPremium: true })).toEqual({
      kind: "next",
      lesson: lockedLesson,
    });
  });

  it("offers a free lesson again when the free lessons are completed", () => {
    const lessonResults = createResults([firstLesson, secondLesson, rhythmLesson]);

    expect(selectTarget({ lessonResults })).toEqual({
      kind: "freeLessonsDone",
      lesson: rhythmLesson,
    });
  });

  it("offers the lowest-scoring lesson when all are completed", () => {
    const lessonResults = createResults(levelLessons);

    expect(selectTarget({ lessonResults, isPremium: true })).toEqual({
      kind: "allDone",
      lesson: rhythmLesson,
    });
  });

  it("offers only an open lesson when all were completed before Premium expired", () => {
    const lessonResults = createResults(levelLessons);
    lessonResults[lockedLesson.id].bestStars = 0;

    expect(selectTarget({ lessonResults }).lesson).toBe(rhythmLesson);
  });
});
