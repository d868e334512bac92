import { getExampleSentence, getLevelSentences } from "@/data/course";
import { LEVELS } from "@/domain/content";

import { layOutLabels } from "../labelLayout";

const ALL_SENTENCES = LEVELS.flatMap(getLevelSentences);
const ROUNDING_TOLERANCE = 0.01;

// The chart's width on screens of 320, 360 and 390 pt.
describe.each([256, 296, 326])("at a chart width of %i", (chartWidth) => {
  function findSentenceIds(isDefective) {
    return ALL_SENTENCES.filter((sentence) =>
      layOutLabels(sentence, chartWidth).labels.some(isDefective),
    ).map(({ id }) => id);
  }

  it("keeps every label of the course inside the chart", () => {
    const isClipped = ({ left, width }) =>
      left < -ROUNDING_TOLERANCE || left + width > chartWidth + ROUNDING_TOLERANCE;

    expect(findSentenceIds(isClipped)).toEqual([]);
  });

  it("overlaps no two labels of the course", () => {
    const overlapsNext = ({ left, width }, index, labels) => left + width > labels[index + 1]?.left;

    expect(findSentenceIds(overlapsNext)).toEqual([]);
  });
});

it("labels each word of a short sentence", () => {
  const { labels } = layOutLabels(getExampleSentence(1, "yesno"), 296);

  expect(labels.map(({ text }) => text)).toEqual(["Do", "you", "like", "apples?"]);
});

it("labels each phrase of a long sentence", () => {
  const sentence = getExampleSentence(6, "rhythm");

  expect(layOutLabels(sentence, 256).labels).toHaveLength(sentence.pauses.length + 1);
});
