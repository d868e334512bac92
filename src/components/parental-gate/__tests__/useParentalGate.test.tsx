import { screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "@/__tests__/renderApp";

import { answerGate, enterDigits, readGateQuestion } from "./answerGate";
import { createFakeBilling } from "../../../../dev/billing.fake";

/** Presses Subscribe as a child, and returns a spy on the guarded action. */
async function openGate(): Promise<jest.SpyInstance> {
  const billing = createFakeBilling();
  const purchase = jest.spyOn(billing, "purchase");
  await renderApp({ billing, settings: { gradeSystem: "hk" } });
  await pressControl(/^Mixed lessons\. Locked/);
  await pressControl("Subscribe");
  return purchase;
}

it("runs the action once after a correct answer", async () => {
  const purchase = await openGate();

  await answerGate();

  expect(purchase).toHaveBeenCalledTimes(1);
});

it("does not run the action after a wrong answer", async () => {
  const purchase = await openGate();

  await answerGate(readGateQuestion().product + 1);

  expect(purchase).not.toHaveBeenCalled();
});

it("asks a new question after a wrong answer", async () => {
  await openGate();
  const firstQuestion = readGateQuestion();

  await answerGate(firstQuestion.product + 1);

  expect(screen.getByText("That’s not it. Here is a new question.")).toBeOnTheScreen();
  expect(readGateQuestion().text).not.toBe(firstQuestion.text);
  expect(screen.getByLabelText("No answer yet")).toBeOnTheScreen();
});

it("closes on Cancel without running the action", async () => {
  const purchase = await openGate();

  await pressControl("Cancel");

  expect(screen.queryByRole("heading", { name: "Ask a grown-up" })).toBeNull();
  expect(purchase).not.toHaveBeenCalled();
});

it("accepts at most three digits", async () => {
  await openGate();

  await enterDigits(1234);

  expect(screen.getByLabelText("Your answer: 123")).toBeOnTheScreen();
});

it("deletes the last digit", async () => {
  await openGate();
  await enterDigits(12);

  await pressControl("Delete last digit");

  expect(screen.getByLabelText("Your answer: 1")).toBeOnTheScreen();
});
