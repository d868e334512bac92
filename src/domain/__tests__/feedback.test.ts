import { selectIntonationFeedback, selectRhythmFeedback } from "../feedback";
import { QUESTION_SENTENCE, RHYTHM_SENTENCE } from "./sentenceFixtures";

const LIVELY_RISE = {
  detectedEnding: "rising",
  endingChangeSemitones: 6,
  livelinessSemitones: 3,
  lively: true,
};
const SUBDUED = { livelinessSemitones: 1.5, lively: false };
const MONOTONE = { livelinessSemitones: 0.8, lively: false };

it.each([
  ["a clear, lively rise", {}, "right"],
  ["a rise of 1.5 semitones", { endingChangeSemitones: 1.5 }, "small"],
  ["a clear rise in a subdued voice", SUBDUED, "notLively"],
  ["a rise in a monotone voice", MONOTONE, "small"],
  ["a fall", { detectedEnding: "falling" }, "opposite"],
  ["a fall in a monotone voice", { ...MONOTONE, detectedEnding: "falling" }, "level"],
  ["a level ending", { detectedEnding: "level" }, "level"],
])("selects the Intonation tip for %s", (_, overrides, expectedTip) => {
  const feedback = selectIntonationFeedback({ ...LIVELY_RISE, ...overrides }, QUESTION_SENTENCE);

  expect(feedback).toEqual({ tip: expectedTip, word: "apples" });
});

const NATURAL_RHYTHM = {
  speedCategory: "natural",
  pauseStar: true,
  matchedPauses: [{ startMs: 800, endMs: 1200 }],
  extraPauses: [],
};
const EXTRA_PAUSES = [
  { startMs: 290, endMs: 500 },
  { startMs: 1490, endMs: 1700 },
];

it.each([
  ["a good reading", {}, {}, { tip: "right", word: "play" }],
  [
    "a missed pause",
    {},
    { matchedPauses: [null], pauseStar: false },
    { tip: "missedPause", word: "school" },
  ],
  ["one extra pause", {}, { extraPauses: [EXTRA_PAUSES[0]] }, { tip: "right", word: "play" }],
  [
    "two extra pauses",
    {},
    { extraPauses: EXTRA_PAUSES, pauseStar: false },
    { tip: "extraPause", word: "After" },
  ],
  ["a slow reading", {}, { speedCategory: "slow" }, { tip: "slow", word: "play" }],
  ["a subdued voice", SUBDUED, {}, { tip: "notLively", word: "play" }],
  ["a fast monotone", MONOTONE, { speedCategory: "fast" }, { tip: "notLively", word: "play" }],
])("selects the Rhythm tip for %s", (_, analysisOverrides, rhythmOverrides, expectedFeedback) => {
  const attempt = {
    rhythm: { ...NATURAL_RHYTHM, ...rhythmOverrides },
    alignTime: (timeMs) => timeMs,
  };

  const feedback = selectRhythmFeedback(
    { ...LIVELY_RISE, ...analysisOverrides },
    attempt,
    RHYTHM_SENTENCE,
  );

  expect(feedback).toEqual(expectedFeedback);
});
