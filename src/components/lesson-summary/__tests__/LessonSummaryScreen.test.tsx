import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, pressControl, renderApp } from "@/__tests__/renderApp";
import { openIntonationLesson, emitVoice } from "@/components/practice/__tests__/practiceDriver";
import { getLessonResultKey } from "@/storage/keys";

async function finishLesson() {
  while (screen.queryByRole("button", { name: "Redo" }) === null)
    await pressControl(/^(Next|Skip)$/);
}

async function readLessonResult(keyValueStore) {
  const [[, value]] = await keyValueStore.multiGet([getLessonResultKey("l1-intonation-1")]);
  return JSON.parse(value);
}

it("counts a sentence's best stars across retries", async () => {
  const { microphone } = await openIntonationLesson();
  await emitVoice(microphone, "rising");
  await emitVoice(microphone, "monotone");

  await finishLesson();

  expect(screen.getByText("2 of 12")).toBeOnTheScreen();
});

it("stores the lesson's result", async () => {
  const { microphone, keyValueStore } = await openIntonationLesson();
  await emitVoice(microphone, "rising");

  await finishLesson();

  expect(await readLessonResult(keyValueStore)).toMatchObject({ bestStars: 2 });
});

it("stores the result when the lesson is closed after its last sentence is scored", async () => {
  const { microphone, keyValueStore } = await openIntonationLesson();
  while (screen.queryByLabelText("Sentence 6 of 6") === null) await pressControl("Skip");
  await emitVoice(microphone, "rising");

  await pressControl("Close lesson");

  expect(await readLessonResult(keyValueStore)).toMatchObject({ bestStars: 2 });
});

it("stores no result for a lesson that was only listened to", async () => {
  const { keyValueStore } = await openIntonationLesson();

  await finishLesson();

  expect(screen.getByText("Good listening!")).toBeOnTheScreen();
  expect(await readLessonResult(keyValueStore)).toBeNull();
});

it("marks a redone lesson with more stars as a new best", async () => {
  const { microphone } = await openIntonationLesson();
  await emitVoice(microphone, "monotone");
  await finishLesson();

  await pressControl("Redo");
  await emitVoice(microphone, "rising");
  await finishLesson();

  expect(screen.getByText("New best")).toBeOnTheScreen();
});

it("opens the next lesson", async () => {
  await openIntonationLesson();
  await finishLesson();

  await pressControl("Next lesson");

  expect(screen.getByRole("heading", { name: "Where is my pencil?" })).toBeOnTheScreen();
});

it("opens the Paywall when the next lesson is locked", async () => {
  await openIntonationLesson();
  await finishLesson();
  await pressControl("Next lesson");
  await finishLesson();

  await pressControl("Next lesson");

  expect(screen.getByText("Pitchlark Premium")).toBeOnTheScreen();
});

it("skips one sentence on a double tap", async () => {
  await openIntonationLesson();

  fireEvent.press(screen.getByRole("button", { name: "Skip" }));
  await advanceTime(150);
  fireEvent.press(screen.getByRole("button", { name: "Skip" }));

  expect(screen.getByLabelText("Sentence 2 of 6")).toBeOnTheScreen();
});

it("resumes after the last scored sentence when the app is restarted", async () => {
  const { microphone, keyValueStore } = await openIntonationLesson();
  await emitVoice(microphone, "rising");
  screen.unmount();

  await renderApp({ keyValueStore });
  await pressControl(/Lesson 1\. Yes\/no questions/);

  expect(screen.getByLabelText("Sentence 2 of 6")).toBeOnTheScreen();
});
