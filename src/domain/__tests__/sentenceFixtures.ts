/** "After school, | we play." with one pause from 800 to 1200 ms. */
export const RHYTHM_SENTENCE = {
  section: "rhythm",
  expectedEnding: "falling",
  modelDurationMs: 2000,
  modelContour: new Array(101).fill(0),
  words: [
    { text: "After", startMs: 0, endMs: 300 },
    { text: "school,", startMs: 300, endMs: 800 },
    { text: "we", startMs: 1200, endMs: 1500 },
    { text: "play.", startMs: 1500, endMs: 2000 },
  ],
  focusWordIndex: 3,
  pauses: [{ startMs: 800, endMs: 1200, afterWordIndex: 1 }],
};

export const QUESTION_SENTENCE = {
  section: "intonation",
  expectedEnding: "rising",
  modelDurationMs: 1000,
  words: [
    { text: "Any", startMs: 0, endMs: 400 },
    { text: "apples?", startMs: 400, endMs: 1000 },
  ],
  focusWordIndex: 1,
  pauses: [],
};
