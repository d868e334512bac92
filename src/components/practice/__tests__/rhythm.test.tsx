import { screen } from "@testing-library/react-native";

import { getExampleSentence } from "@/data/course";
import { getPhraseRanges } from "@/domain/pauseMarks";

import { openRhythmLesson, emitVoice } from "./practiceDriver";

const sentence = getExampleSentence(1, "rhythm");
const [firstPhraseMs, secondPhraseMs] = getPhraseRanges(
  sentence.modelDurationMs,
  sentence.pauses,
).map(({ startMs, endMs }) => endMs - startMs);

it("shows the model's pause before the learner speaks", async () => {
  await openRhythmLesson();

  expect(screen.getByLabelText("Pause after “school”.")).toBeOnTheScreen();
});

it("awards three stars for the model's phrasing", async () => {
  const { microphone } = await openRhythmLesson();

  await emitVoice(microphone, "phrased", [firstPhraseMs, secondPhraseMs]);

  expect(screen.getAllByLabelText(/: star earned$/)).toHaveLength(3);
});

it("awards neither the speed nor the pause star for a fast reading without pauses", async () => {
  const { microphone } = await openRhythmLesson();

  await emitVoice(microphone, "rushed");

  expect(screen.getByText("Too fast")).toBeOnTheScreen();
  expect(screen.getByLabelText("Speed: no star yet")).toBeOnTheScreen();
  expect(screen.getByLabelText("Pauses: no star yet")).toBeOnTheScreen();
});

it("names the word before a missed pause", async () => {
  const { microphone } = await openRhythmLesson();

  await emitVoice(microphone, "rushed");

  expect(screen.getByText("Take a short breath after “school”.")).toBeOnTheScreen();
});

it("labels an extra pause on the timeline", async () => {
  const { microphone } = await openRhythmLesson();

  await emitVoice(microphone, "phrased", [firstPhraseMs, secondPhraseMs / 2, secondPhraseMs / 2]);

  expect(screen.getByText("Extra pause")).toBeOnTheScreen();
});
