import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { pressControl } from "@/__tests__/renderApp";

import { layOutChart, openIntonationLesson, readStoredAttempts, emitVoice } from "./practiceDriver";

it("classifies a rising question as rising and awards the ending star", async () => {
  const { microphone } = await openIntonationLesson();

  await emitVoice(microphone, "rising");

  expect(screen.getByText("Rising. That’s it!")).toBeOnTheScreen();
  expect(screen.getByLabelText("Ending: star earned")).toBeOnTheScreen();
});

it("classifies a monotone as level and awards no lively star", async () => {
  const { microphone } = await openIntonationLesson();

  await emitVoice(microphone, "monotone");

  expect(screen.getByText("Level. Nearly there!")).toBeOnTheScreen();
  expect(screen.getByLabelText("Lively voice: no star yet")).toBeOnTheScreen();
});

it("names the focus word in the tip for the opposite ending", async () => {
  const { microphone } = await openIntonationLesson();

  await emitVoice(microphone, "falling");

  expect(screen.getByText("Start “apples” low, then slide up.")).toBeOnTheScreen();
});

it("draws the learner's line over the model's", async () => {
  const { microphone } = await openIntonationLesson();
  layOutChart();

  await emitVoice(microphone, "rising");

  expect(screen.getByTestId("learner-line").props.d).toMatch(/^M12,[\d.]+L.*314,[\d.]+$/);
});

it("gives no verdict for speech that is still running at the time limit", async () => {
  const { microphone, keyValueStore } = await openIntonationLesson();

  await emitVoice(microphone, "rising", [12_000]);

  expect(screen.getByText("We couldn’t hear the end — try again.")).toBeOnTheScreen();
  expect(await readStoredAttempts(keyValueStore)).toMatchObject([
    { detectedEnding: "none", stars: 0 },
  ]);
});

it("stores every scored retry as an attempt", async () => {
  const { microphone, keyValueStore } = await openIntonationLesson();

  await emitVoice(microphone, "falling");
  await emitVoice(microphone, "rising");

  expect(await readStoredAttempts(keyValueStore)).toMatchObject([
    { sentenceId: "l1-001", detectedEnding: "falling" },
    { sentenceId: "l1-001", detectedEnding: "rising" },
  ]);
});

it("announces the verdict to screen readers", async () => {
  const { microphone } = await openIntonationLesson();

  await emitVoice(microphone, "rising");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Rising. That’s it!\nYour voice went up at the end.\nStars: 2 of 2",
  );
});

it("moves the screen reader's focus to the next sentence", async () => {
  await openIntonationLesson({ isScreenReaderEnabled: async () => true });
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

  await pressControl("Skip");

  const [[view, eventType]] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls;
  expect([view.props.testID, eventType]).toEqual(["sentence", "focus"]);
});

it("keeps the result during a visit to the explanation", async () => {
  const { microphone } = await openIntonationLesson();
  await emitVoice(microphone, "rising");

  await pressControl("How it works");
  await pressControl("Back");

  expect(screen.getByText("Rising. That’s it!")).toBeOnTheScreen();
});
