import { alignAttempt, createLiveLine, createModelLine } from "../pitchLine";
import { QUESTION_SENTENCE, RHYTHM_SENTENCE } from "./sentenceFixtures";

const VOICED_RUN = new Array(10).fill(1);

function createContour(gapFrameCount) {
  return {
    hopMs: 20,
    semitones: [...VOICED_RUN, ...new Array(gapFrameCount).fill(null), ...VOICED_RUN],
  };
}

function countParts(line) {
  return { segmentCount: line.segments.length, dottedGapCount: line.dottedGaps.length };
}

it("bridges a short unvoiced gap", () => {
  expect(countParts(createLiveLine(createContour(4), QUESTION_SENTENCE))).toEqual({
    segmentCount: 1,
    dottedGapCount: 0,
  });
});

it("dots a long unvoiced gap", () => {
  expect(countParts(createLiveLine(createContour(12), QUESTION_SENTENCE))).toEqual({
    segmentCount: 2,
    dottedGapCount: 1,
  });
});

it("leaves the learner's pause open", () => {
  const analysis = {
    contour: createContour(20),
    voicedSpan: { startMs: 0, endMs: 780 },
    pauses: [{ startMs: 200, endMs: 580 }],
  };

  expect(countParts(alignAttempt(analysis, null, QUESTION_SENTENCE).line)).toEqual({
    segmentCount: 2,
    dottedGapCount: 0,
  });
});

it("leaves the model's pause open", () => {
  expect(countParts(createModelLine(RHYTHM_SENTENCE))).toEqual({
    segmentCount: 2,
    dottedGapCount: 0,
  });
});

it("keeps the full height of a final rise when smoothing", () => {
  const { segments } = createLiveLine(
    { hopMs: 20, semitones: [...VOICED_RUN, 3, 6, 9] },
    QUESTION_SENTENCE,
  );

  expect(segments[0].at(-1).semitones).toBe(9);
});

it("compresses a live line that is longer than the model", () => {
  const { segments } = createLiveLine(
    { hopMs: 20, semitones: new Array(200).fill(0) },
    QUESTION_SENTENCE,
  );

  expect(segments[0].at(-1).modelMs).toBeLessThanOrEqual(QUESTION_SENTENCE.modelDurationMs);
});
