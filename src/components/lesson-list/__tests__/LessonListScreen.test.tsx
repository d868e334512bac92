import { screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "@/__tests__/renderApp";

it.each([
  ["Intonation", 8],
  ["Rhythm & Tempo", 3],
])("locks the %s lessons after the free ones", async (section, expectedLockedCount) => {
  await renderApp();

  await pressControl(new RegExp(`^${section}\\.`));

  expect(screen.getAllByRole("button", { name: /Locked/ })).toHaveLength(expectedLockedCount);
});

it("locks no lesson with Premium", async () => {
  await renderApp({ premium: true });

  await pressControl(/^Intonation\./);

  expect(screen.getAllByRole("button", { name: /Not started/ })).toHaveLength(10);
});

it("opens the Paywall from a locked lesson", async () => {
  await renderApp();
  await pressControl(/^Intonation\./);

  await pressControl(/^Statements. Lesson 3/);

  expect(screen.getByRole("button", { name: "Subscribe" })).toBeOnTheScreen();
});

it("opens Practice from a free lesson", async () => {
  await renderApp();
  await pressControl(/^Rhythm & Tempo\./);

  await pressControl(/^Lesson 1\./);

  expect(screen.getByRole("button", { name: "Close lesson" })).toBeOnTheScreen();
});

it("shows a lesson's best stars", async () => {
  await renderApp({ history: "twoDays" });

  await pressControl(/^Intonation\./);

  expect(screen.getByRole("button", { name: /Lesson 2 .*Stars: 9 of 12/ })).toBeOnTheScreen();
});

it("marks the unfinished lesson", async () => {
  await renderApp({ history: "one" });

  await pressControl(/^Intonation\./);

  expect(screen.getByRole("button", { name: /Lesson 1 .*In progress/ })).toBeOnTheScreen();
});

it("links the Mixed lessons to the five explanations", async () => {
  await renderApp({ premium: true });

  await pressControl(/^Mixed lessons\./);

  expect(screen.getAllByRole("button", { name: /^How it works/ })).toHaveLength(5);
});
