import { act, screen } from "@testing-library/react-native";

import { changeAppState, pressControl } from "@/__tests__/renderApp";
import { SAMPLE_RATE_HZ } from "@/analysis/constants";
import { getClipAsset } from "@/data/course";

import { layOutChart, MICROPHONE_BUTTON, openIntonationLesson, emitVoice } from "./practiceDriver";

// Jest resolves every audio file to the same asset id, so the clip is identified by the lookup.
jest.mock("@/data/course", () => ({
  ...jest.requireActual("@/data/course"),
  getClipAsset: jest.fn(() => 1),
}));

const FIRST_SENTENCE = expect.objectContaining({ id: "l1-001" });

it("plays the model in the chosen accent when a sentence opens", async () => {
  await openIntonationLesson({ settings: { accent: "uk" } });

  expect(getClipAsset).toHaveBeenLastCalledWith(FIRST_SENTENCE, "uk", "normal");
});

it("opens with the slow voice when that is the default", async () => {
  await openIntonationLesson({ settings: { accent: "us", slowDefault: true } });

  expect(getClipAsset).toHaveBeenLastCalledWith(FIRST_SENTENCE, "us", "slow");
});

it("does not play by itself while a screen reader is on", async () => {
  const { playback } = await openIntonationLesson({ isScreenReaderEnabled: async () => true });

  expect(playback.getCurrentSound()).toBeNull();
});

it("shows the playhead only while the model plays", async () => {
  const { playback } = await openIntonationLesson();
  layOutChart();
  expect(screen.getByTestId("playhead")).toBeOnTheScreen();

  act(() => playback.emitEnd());

  expect(screen.queryByTestId("playhead")).toBeNull();
});

it.each([
  ["the microphone", () => pressControl(MICROPHONE_BUTTON)],
  ["a second tap on Play model", () => pressControl("Play model")],
  ["closing the lesson", () => pressControl("Close lesson")],
  ["backgrounding", () => changeAppState("background")],
])("stops the model on %s", async (_, performAction) => {
  const { playback } = await openIntonationLesson();

  await performAction();

  expect(playback.getCurrentSound()).toBeNull();
});

it("explains a failed playback", async () => {
  const { playback } = await openIntonationLesson();

  act(() => playback.emitError(new Error("Decoder failed")));

  expect(screen.getByText("The sound didn’t play")).toBeOnTheScreen();
});

it("replays the attempt from memory without its trailing silence", async () => {
  const { microphone, playback } = await openIntonationLesson();
  await emitVoice(microphone, "rising", [1300]);

  await pressControl("You");

  expect(playback.getCurrentSound().samples.length / SAMPLE_RATE_HZ).toBeCloseTo(1.7, 0);
});

it("cannot replay the attempt after backgrounding", async () => {
  const { microphone } = await openIntonationLesson();
  await emitVoice(microphone, "rising");

  await changeAppState("background");
  await changeAppState("active");

  expect(screen.getByRole("button", { name: "You" })).toBeDisabled();
});
