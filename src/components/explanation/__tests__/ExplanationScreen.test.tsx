import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, pressControl, renderApp } from "@/__tests__/renderApp";

async function openExplanation(sectionName, topicName) {
  const services = await renderApp();
  await pressControl(new RegExp(`^${sectionName}\\.`));
  fireEvent.press(screen.getAllByRole("button", { name: `How it works: ${topicName}` })[0]);
  await advanceTime();
  return services;
}

it.each([
  ["Intonation", "Yes/no questions", "Yes/no questions go up"],
  ["Intonation", "Wh- questions", "Wh- questions go down"],
  ["Intonation", "Statements", "Statements go down"],
  ["Intonation", "Instructions", "Instructions go down"],
  ["Intonation", "Surprised questions", "Surprised questions go up"],
  ["Rhythm & Tempo", "Rhythm & Tempo", "Speak in groups of words"],
])("opens from %s for %s without Premium", async (sectionName, topicName, expectedTitle) => {
  await openExplanation(sectionName, topicName);

  expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});

it("plays the example sentence", async () => {
  const { playback } = await openExplanation("Intonation", "Statements");

  await pressControl("Play model");

  expect(playback.getCurrentSound()).not.toBeNull();
});
