import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, press, renderApp } from "@/__tests__/renderApp";
import { openIntonationLesson, speak } from "@/components/practice/__tests__/practiceDriver";
import { getLessonResultKey } from "@/storage/keys";

async function finishLesson() {
  while (screen.queryByRole("button", { name: "Redo" }) === null) await press(/^(Next|Skip)$/);
}

async function readLessonResult(keyValueStore) {
  const [[, value]] = await keyValueStore.multiGet([getLessonResultKey("l1-intonation-1")]);
  return JSON.parse(value);
}

it("counts a sentence's best stars across retries", async () => {
  const { microphone } = await openIntonationLesson();
  await speak(microphone, "rising");
  await speak(microphone, "monotone");

  await finishLesson();

  expect(screen.getByText("2 of 12")).toBeOnTheScreen();
});

it("stores the lesson's result", async () => {
  const { microphone, keyValueStore } = await openIntonationLesson();
  await speak(microphone, "rising");

  await finishLesson();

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
  await speak(microphone, "monotone");
  await finishLesson();

  await press("Redo");
  await speak(microphone, "rising");
  await finishLesson();

  expect(screen.getByText("New best")).toBeOnTheScreen();
});

it("opens the next lesson", async () => {
  await openIntonationLesson();
  await finishLesson();

  await press("Next lesson");

  expect(screen.getByRole("heading", { name: "Where is my pencil?" })).toBeOnTheScreen();
});

it("opens the Paywall when the next lesson is locked", async () => {
  await openIntonationLesson();
  await finishLesson();
  await press("Next lesson");
  await finishLesson();

  await press("Next lesson");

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
  await speak(microphone, "rising");
  screen.unmount();

  await renderApp({ keyValueStore });
  await press(/Lesson 1\. Yes\/no questions/);

  expect(screen.getByLabelText("Sentence 2 of 6")).toBeOnTheScreen();
});
