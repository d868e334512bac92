import type { UtteranceAnalysis } from "@/analysis/types";
import type { Sentence } from "@/domain/content";

import { checkClip, checkSentence } from "../clipChecks";
import { readLevelContent } from "../outputFiles";

const { sentences } = readLevelContent(1);
const [question] = sentences;
const [rhythmSentence] = sentences.filter((sentence) => sentence.section === "rhythm");

function createModelAnalysis(sentence: Sentence): UtteranceAnalysis {
  const { audioOffsetMs, modelDurationMs, expectedEnding } = sentence;
  const voicedSpan = { startMs: audioOffsetMs, endMs: audioOffsetMs + modelDurationMs };
  return {
    hasSignal: true,
    f0Hz: [],
    speechSpan: voicedSpan,
    voicedSpan,
    contour: { hopMs: 20, semitones: sentence.modelContour },
    pauses: sentence.pauses.map(({ startMs, endMs }) => ({
      startMs: audioOffsetMs + startMs,
      endMs: audioOffsetMs + endMs,
    })),
    detectedEnding: expectedEnding,
    endingChangeSemitones: expectedEnding === "rising" ? 6 : -6,
    livelinessSemitones: 3,
    lively: true,
  };
}

it.each([question, rhythmSentence])("passes a clip that matches $id", (sentence) => {
  expect(checkClip(createModelAnalysis(sentence), sentence, "normal")).toEqual([]);
});

it.each<[string, Partial<UtteranceAnalysis>]>([
  ["the ending is level", { detectedEnding: "level" }],
  ["the ending moves only", { endingChangeSemitones: 1 }],
  ["liveliness is only", { livelinessSemitones: 2.1 }],
  ["departs from modelContour", { contour: { hopMs: 20, semitones: Array(50).fill(0) } }],
])('reports "%s"', (failure, change) => {
  const analysis = { ...createModelAnalysis(question), ...change };

  expect(checkClip(analysis, question, "normal")).toEqual([expect.stringContaining(failure)]);
});

it("reports a Rhythm clip without its pause", () => {
  const analysis = { ...createModelAnalysis(rhythmSentence), pauses: [] };

  expect(checkClip(analysis, rhythmSentence, "normal")).toEqual([
    expect.stringContaining("pauses"),
  ]);
});

it("reports a slow Rhythm clip that measures as natural", () => {
  const failures = checkClip(createModelAnalysis(rhythmSentence), rhythmSentence, "slow");

  expect(failures).toContain("the speed is natural, expected slow");
});

it("reports an octave jump in the model line", () => {
  expect(checkSentence({ ...question, modelContour: [0, 12, 0] })).toEqual([
    "modelContour jumps by 12.0 semitones",
  ]);
});
