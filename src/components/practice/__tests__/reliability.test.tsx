import { act, fireEvent, screen } from "@testing-library/react-native";
import * as fc from "fast-check";

import {
  advanceTime,
  changeAppState,
  countAppStateListeners,
  pressControl,
} from "@/__tests__/renderApp";

import { emitSamples, openIntonationLesson, readStoredAttempts } from "./practiceDriver";
import { synthesizeNamedVoice } from "../../../../dev/voices";

const SPEECH = synthesizeNamedVoice("rising", [500]);
const STEP_COUNT = 120;

/** Practice's controls, and those that lead back into it. */
const BUTTON_NAME =
  /^(Say it|Retry|Done|Play model|Slow|You|Next$|Skip|How it works|Back|Close lesson)|· Lesson \d\. /;

/** Taps one of the buttons on the screen, without waiting for its effects. */
function tapButton(name, choice) {
  const buttons = screen.queryAllByRole("button", { name });
  if (buttons.length > 0) fireEvent.press(buttons[choice % buttons.length]);
}

const stepArbitrary = fc.record({
  action: fc.oneof(
    { arbitrary: fc.constant("anyButton"), weight: 4 },
    { arbitrary: fc.constantFrom("microphoneButton", "speech"), weight: 4 },
    { arbitrary: fc.constantFrom("interruption", "backgrounding", "soundEnd"), weight: 2 },
  ),
  choice: fc.nat(),
  delayMs: fc.constantFrom(0, 100, 400),
});

it.each([1, 2, 3])(
  "keeps the audio and the attempts consistent in random sequence %i",
  async (seed) => {
    const { microphone, playback, keyValueStore } = await openIntonationLesson();
    let spokenCount = 0;

    for (const { action, choice, delayMs } of fc.sample(stepArbitrary, {
      seed,
      numRuns: STEP_COUNT,
      unbiased: true,
    })) {
      if (action === "speech") {
        if (microphone.isCapturing()) spokenCount += 1;
        await emitSamples(microphone, SPEECH);
      } else if (action === "interruption") {
        await act(async () => microphone.emitInterruption());
      } else if (action === "soundEnd") {
        act(() => playback.emitEnd());
      } else if (action === "backgrounding") {
        await changeAppState("background");
        expect([microphone.isCapturing(), playback.getCurrentSound()]).toEqual([false, null]);
        await changeAppState("active");
      } else {
        tapButton(action === "anyButton" ? BUTTON_NAME : /^(Say it|Retry)/, choice);
      }
      await advanceTime(delayMs);

      expect(microphone.isCapturing()).toBe(screen.queryByText("Listening…") !== null);
      expect(microphone.isCapturing() && playback.getCurrentSound() !== null).toBe(false);
    }

    expect(spokenCount).toBeGreaterThan(0);
    expect(await readStoredAttempts(keyValueStore)).toHaveLength(spokenCount);
  },
);

it("accumulates no listener or timer over 200 attempts", async () => {
  const { microphone, keyValueStore } = await openIntonationLesson();
  async function recordAttempts(attemptCount) {
    for (let index = 0; index < attemptCount; index += 1) {
      fireEvent.press(screen.getByLabelText(/^(Say it|Retry)/));
      await advanceTime();
      await emitSamples(microphone, SPEECH);
      await advanceTime(400);
    }
    await pressControl("You");
    await advanceTime(5000);
    return { listenerCount: countAppStateListeners(), timerCount: jest.getTimerCount() };
  }

  const countsAfterFirstAttempt = await recordAttempts(1);
  const countsAfterLastAttempt = await recordAttempts(199);

  expect(await readStoredAttempts(keyValueStore)).toHaveLength(200);
  expect(countsAfterLastAttempt).toEqual(countsAfterFirstAttempt);
}, 240_000);
