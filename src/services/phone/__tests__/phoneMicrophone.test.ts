import { INPUT_STALL_TIMEOUT_MS } from "../phoneMicrophone";
import {
  createCaptureListener,
  flushPromises,
  listHeldResources,
  setUpAdapters,
} from "./adapterHarness";
import { audioApi, emitSystemEvent } from "./audioApiMock";
import { expoAudio } from "./expoAudioMock";

jest.mock("react-native-audio-api", () => jest.requireActual("./audioApiMock"));
jest.mock("expo-audio", () => jest.requireActual("./expoAudioMock"));

const SAMPLES = Float32Array.of(0.25, -0.5);
const adapters = setUpAdapters();

async function startCapture() {
  const listener = createCaptureListener();
  await adapters.microphone.startCapture(listener);
  return { listener, recorder: audioApi.recorders[0] };
}

describe("permission", () => {
  it("is read without a prompt", async () => {
    expoAudio.isPermissionGranted = false;

    expect(await adapters.microphone.hasPermission()).toBe(false);
    expect(expoAudio.promptCount).toBe(0);
  });

  it("is not requested when it is already granted", async () => {
    expect(await adapters.microphone.requestPermission()).toBe(true);
    expect(expoAudio.promptCount).toBe(0);
  });

  it.each([true, false])("follows the prompt's answer %s", async (isPromptAccepted) => {
    Object.assign(expoAudio, { isPermissionGranted: false, isPromptAccepted });

    expect(await adapters.microphone.requestPermission()).toBe(isPromptAccepted);
  });
});

describe("start", () => {
  it("asks for 16 kHz mono samples", async () => {
    const { recorder } = await startCapture();

    expect(recorder.callbackOptions).toMatchObject({ sampleRate: 16_000, channelCount: 1 });
  });

  it("writes no file", async () => {
    const { recorder } = await startCapture();

    expect(recorder.enableFileOutput).not.toHaveBeenCalled();
  });

  it("activates the recording category before the recorder starts", async () => {
    const { recorder } = await startCapture();

    expect(recorder.optionsAtStart).toMatchObject({
      iosCategory: "playAndRecord",
      iosMode: "default",
      iosOptions: ["defaultToSpeaker", "allowBluetoothA2DP"],
    });
  });

  it("takes exclusive audio focus", async () => {
    await startCapture();

    expect(audioApi.focusType).toBe("gainTransientExclusive");
  });

  it("delivers a second capture's samples to its own listener only", async () => {
    const first = await startCapture();
    const second = await startCapture();

    second.recorder.emitSamples(SAMPLES);

    expect(second.listener.onSamples.mock.calls).toEqual([[SAMPLES]]);
    expect(first.listener.onSamples).not.toHaveBeenCalled();
  });

  it("rejects and releases every resource when the recorder returns an error", async () => {
    audioApi.recorderStartResult = Promise.resolve({ status: "error", message: "No input" });

    await expect(startCapture()).rejects.toThrow("No input");
    expect(listHeldResources()).toEqual([]);
  });

  it("works again after the session failed to activate", async () => {
    audioApi.activationError = new Error("A call is in progress");
    await expect(startCapture()).rejects.toThrow("A call is in progress");
    audioApi.activationError = null;

    const { recorder } = await startCapture();

    expect(recorder.isRunning).toBe(true);
  });
});

describe("stop", () => {
  it("releases everything", async () => {
    await startCapture();

    await adapters.microphone.stopCapture();

    expect(listHeldResources()).toEqual([]);
  });

  it("returns the session to the playback category", async () => {
    await startCapture();

    await adapters.microphone.stopCapture();

    expect(audioApi.activeOptions?.iosCategory).toBe("playback");
  });

  it("drops samples that arrive while the recorder is stopping", async () => {
    const { listener, recorder } = await startCapture();

    void adapters.microphone.stopCapture();
    recorder.emitSamples(SAMPLES);

    expect(listener.onSamples).not.toHaveBeenCalled();
  });

  it("never opens the microphone when it directly follows the start", async () => {
    void startCapture();

    await adapters.microphone.stopCapture();

    expect(audioApi.recorders).toEqual([]);
  });

  it("releases a recorder that finishes starting after the stop", async () => {
    audioApi.recorderStartResult = new Promise((resolve) => {
      setTimeout(() => resolve({ status: "success" }), 500);
    });
    void startCapture();
    await flushPromises();

    void adapters.microphone.stopCapture();
    await jest.advanceTimersByTimeAsync(500);

    expect(listHeldResources()).toEqual([]);
  });

  it("completes the remaining cleanup when the recorder's stop throws", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation();
    const { recorder } = await startCapture();
    jest.spyOn(recorder, "stop").mockRejectedValue(new Error("Native failure"));

    await adapters.microphone.stopCapture();

    expect(listHeldResources()).toEqual(["recorder"]);
    warn.mockRestore();
  });
});

describe("interruption", () => {
  it.each([
    ["interruption", { type: "began" }],
    ["routeChange", { reason: "NewDeviceAvailable" }],
    ["routeChange", { reason: "OldDeviceUnavailable" }],
  ])("is reported after the microphone is released, on %s %j", async (name, event) => {
    const { listener } = await startCapture();
    listener.onInterrupted.mockImplementation(listHeldResources);

    emitSystemEvent(name, event);
    await flushPromises();

    expect(listener.onInterrupted).toHaveReturnedWith([]);
  });

  it.each([
    ["interruption", { type: "ended" }],
    ["routeChange", { reason: "CategoryChange" }],
  ])("does not occur on %s %j", async (name, event) => {
    const { recorder } = await startCapture();

    emitSystemEvent(name, event);
    await flushPromises();

    expect(recorder.isRunning).toBe(true);
  });

  it("is reported once for two events", async () => {
    const { listener } = await startCapture();

    emitSystemEvent("interruption", { type: "began" });
    emitSystemEvent("routeChange", { reason: "NewDeviceAvailable" });
    await flushPromises();

    expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
  });

  it("is not reported when the caller stops during the release", async () => {
    const { listener } = await startCapture();

    emitSystemEvent("interruption", { type: "began" });
    await adapters.microphone.stopCapture();

    expect(listener.onInterrupted).not.toHaveBeenCalled();
  });
});

describe("failure during capture", () => {
  it("reports a recorder error", async () => {
    const { listener, recorder } = await startCapture();

    recorder.errorCallback?.({ message: "Stream lost" });
    await flushPromises();

    expect(listener.onError.mock.calls).toEqual([[new Error("Stream lost")]]);
    expect(listHeldResources()).toEqual([]);
  });

  it("reports a recorder that stops delivering samples", async () => {
    const { listener, recorder } = await startCapture();
    recorder.emitSamples(SAMPLES);
    await jest.advanceTimersByTimeAsync(INPUT_STALL_TIMEOUT_MS);
    expect(listener.onError).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(INPUT_STALL_TIMEOUT_MS);

    expect(listener.onError).toHaveBeenCalledTimes(1);
  });
});
