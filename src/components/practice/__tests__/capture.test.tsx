import { act, fireEvent, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { openSettings } from "expo-linking";
import { AccessibilityInfo } from "react-native";

import { advanceTime, changeAppState, pressControl } from "@/__tests__/renderApp";
import { SAMPLE_RATE_HZ } from "@/analysis/constants";
import { FINISH_DELAY_MS } from "@/services/attemptCapture";

import { synthesizeNamedVoice } from "../../../../dev/voices";
import { synthesizeSilence } from "../../../../dev/voiceSynthesizer";
import { ChartCard } from "../ChartCard";
import {
  emitSamples,
  layOutChart,
  MICROPHONE_BUTTON,
  openIntonationLesson,
  readStoredAttempts,
} from "./practiceDriver";

jest.mock("expo-linking");
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: {},
  impactAsync: jest.fn(async () => {}),
}));

/** The start of a reading, which ends before the silence timeout. */
const UNFINISHED_SPEECH = synthesizeNamedVoice("rising").subarray(0, 1.2 * SAMPLE_RATE_HZ);

async function startSpeaking(options) {
  const services = await openIntonationLesson(options);
  layOutChart();
  await pressControl(MICROPHONE_BUTTON);
  await emitSamples(services.microphone, UNFINISHED_SPEECH);
  return services;
}

describe("during capture", () => {
  it("draws the learner's line live", async () => {
    await startSpeaking();

    expect(screen.getByTestId("learner-line").props.d).toMatch(/^M12,/);
  });

  it("does not re-render the chart card for a chunk", async () => {
    const { microphone } = await startSpeaking();
    const propsBeforeChunk = screen.UNSAFE_getByType(ChartCard).props;

    await emitSamples(microphone, UNFINISHED_SPEECH);

    expect(screen.UNSAFE_getByType(ChartCard).props).toBe(propsBeforeChunk);
  });

  it("announces nothing", async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await startSpeaking();

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it("keeps the microphone open for the finish delay after Done", async () => {
    const { microphone } = await startSpeaking();

    fireEvent.press(screen.getByRole("button", { name: "Done" }));
    await advanceTime(FINISH_DELAY_MS - 1);
    expect(microphone.isCapturing()).toBe(true);
    await advanceTime(1);

    expect(microphone.isCapturing()).toBe(false);
  });

  it("plays a haptic at the start and at the end", async () => {
    const { microphone } = await openIntonationLesson();
    jest.mocked(impactAsync).mockClear();

    await pressControl(MICROPHONE_BUTTON);
    expect(impactAsync).toHaveBeenCalledTimes(1);
    await emitSamples(microphone, synthesizeSilence(6000));

    expect(impactAsync).toHaveBeenCalledTimes(2);
  });

  it("ignores the second tap of a double tap on the microphone", async () => {
    const { microphone } = await openIntonationLesson();

    fireEvent.press(screen.getByRole("button", { name: MICROPHONE_BUTTON }));
    await advanceTime(150);
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
    await advanceTime(1000);

    expect(microphone.isCapturing()).toBe(true);
  });
});

describe.each([
  ["an interruption", ({ microphone }) => act(async () => microphone.emitInterruption())],
  [
    "a recorder error",
    ({ microphone }) => act(async () => microphone.emitError(new Error("Lost"))),
  ],
  ["backgrounding", () => changeAppState("background")],
  ["closing the lesson", () => pressControl("Close lesson")],
  ["opening the explanation", () => pressControl("How it works")],
])("%s", (_, cancelCapture) => {
  it("releases the microphone and stores nothing", async () => {
    const services = await startSpeaking();

    await cancelCapture(services);

    expect(await readStoredAttempts(services.keyValueStore)).toEqual([]);
    expect(services.microphone.isCapturing()).toBe(false);
  });
});

it("does not open the microphone after backgrounding during the screen reader's delay", async () => {
  const { microphone } = await openIntonationLesson({ isScreenReaderEnabled: async () => true });

  await pressControl(MICROPHONE_BUTTON);
  await changeAppState("background");
  await changeAppState("active");
  await advanceTime(5000);

  expect(microphone.isCapturing()).toBe(false);
});

describe("problems", () => {
  it("explains an interruption", async () => {
    const { microphone } = await startSpeaking();

    await act(async () => microphone.emitInterruption());

    expect(await screen.findByText("We had to stop listening")).toBeOnTheScreen();
  });

  it("reports silence as no speech", async () => {
    const { microphone } = await openIntonationLesson();

    await pressControl(MICROPHONE_BUTTON);
    await emitSamples(microphone, synthesizeSilence(6000));

    expect(screen.getByText("We couldn’t hear you")).toBeOnTheScreen();
  });

  it("reports all-zero samples as a failed microphone", async () => {
    const { microphone } = await openIntonationLesson();

    await pressControl(MICROPHONE_BUTTON);
    await emitSamples(microphone, new Float32Array(6 * SAMPLE_RATE_HZ));

    expect(screen.getByText("The microphone isn’t working")).toBeOnTheScreen();
  });

  it("reports a microphone that cannot start", async () => {
    const { microphone } = await openIntonationLesson();
    microphone.setStartError(new Error("Busy"));

    await pressControl(MICROPHONE_BUTTON);

    expect(screen.getByText("The microphone isn’t working")).toBeOnTheScreen();
  });
});

describe("permission", () => {
  async function refusePermission() {
    const services = await openIntonationLesson();
    services.microphone.setPermissionGranted(false);
    await pressControl(MICROPHONE_BUTTON);
    return services;
  }

  it("offers the system settings after a refusal", async () => {
    await refusePermission();

    await pressControl("Open settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it("still plays the model after a refusal", async () => {
    const { playback } = await refusePermission();

    await pressControl("Play model");

    expect(playback.getCurrentSound()).toHaveProperty("audioAsset");
  });

  it("removes the notice on return with the permission granted", async () => {
    const { microphone } = await refusePermission();

    await changeAppState("background");
    microphone.setPermissionGranted(true);
    await changeAppState("active");

    expect(screen.queryByText("The microphone is off")).toBeNull();
  });

  it("starts capture after a permission dialog that backgrounds the app", async () => {
    const { microphone } = await openIntonationLesson();
    let answerDialog;
    microphone.requestPermission = () => new Promise((resolve) => (answerDialog = resolve));

    await pressControl(MICROPHONE_BUTTON);
    await changeAppState("background");
    await act(async () => answerDialog(true));
    await changeAppState("active");
    await advanceTime(500);

    expect(microphone.isCapturing()).toBe(true);
  });
});
