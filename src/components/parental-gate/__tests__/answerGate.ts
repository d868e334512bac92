import { screen } from "@testing-library/react-native";

import { pressControl } from "@/__tests__/renderApp";

export function readGateQuestion(): { text: string; product: number } {
  const text: string = screen.getByLabelText(/^What is \d+ times \d+\?$/).props["aria-label"];
  const [multiplicand, multiplier] = text.match(/\d+/g)!.map(Number);
  return { text, product: multiplicand * multiplier };
}

export async function enterDigits(value: number): Promise<void> {
  for (const digit of String(value)) await pressControl(digit);
}

/** Submits `answer`, which is the correct one by default. */
export async function answerGate(answer = readGateQuestion().product): Promise<void> {
  await enterDigits(answer);
  await pressControl("Check answer");
}
