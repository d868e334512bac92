import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { pressControl, renderApp } from "@/__tests__/renderApp";

async function openAccentStep() {
  const services = await renderApp({ settings: null });
  await pressControl("Continue");
  await pressControl("Continue");
  return services;
}

it("leads to Home at the selected level", async () => {
  await renderApp({ settings: null });

  await pressControl("Hong Kong", "radio");
  await pressControl("Continue");
  await pressControl(/^S1–S2/, "radio");
  await pressControl("Continue");
  await pressControl("Let’s start");

  expect(screen.getByRole("button", { name: "Level: S1–S2. Change level" })).toBeOnTheScreen();
});

it("shows a sample sentence for each of the six levels", async () => {
  await renderApp({ settings: null });

  await pressControl("Continue");

  expect(screen.getAllByRole("radio", { name: /Example: \w+/ })).toHaveLength(6);
});

it("keeps a choice after going back a step", async () => {
  await renderApp({ settings: null });
  await pressControl("Korea", "radio");
  await pressControl("Continue");

  await pressControl("Back");

  expect(screen.getByRole("radio", { name: "Korea" })).toBeChecked();
});

if (Platform.OS === "android") {
  it("goes to the previous step on Android Back", async () => {
    await openAccentStep();

    act(() => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(screen.getByRole("heading", { name: "Choose your level" })).toBeOnTheScreen();
  });
}

it("applies a language at once", async () => {
  await renderApp({ settings: null });

  await pressControl("Language: English");
  await pressControl("日本語", "radio");

  expect(screen.getByRole("button", { name: /日本語/ })).toBeOnTheScreen();
});

it("plays a voice without selecting it", async () => {
  const { playback } = await openAccentStep();

  await pressControl("Hear the British voice");

  expect(playback.getCurrentSound()).not.toBeNull();
  expect(screen.getByRole("radio", { name: "British" })).not.toBeChecked();
});

it("stops the voice on a second press", async () => {
  const { playback } = await openAccentStep();
  await pressControl("Hear the British voice");

  await pressControl("Stop the voice");

  expect(playback.getCurrentSound()).toBeNull();
});

it("stops the voice when Setup ends", async () => {
  const { playback } = await openAccentStep();
  await pressControl("Hear the American voice");

  await pressControl("Let’s start");

  expect(playback.getCurrentSound()).toBeNull();
});

it("reports a voice that fails to play", async () => {
  const { playback } = await openAccentStep();
  await pressControl("Hear the American voice");

  act(() => playback.emitError(new Error("The clip failed to decode")));

  expect(screen.getByRole("alert", { name: /We couldn’t play the voice/ })).toBeOnTheScreen();
});
