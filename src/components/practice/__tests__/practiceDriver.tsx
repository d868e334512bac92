import { act, fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, pressControl, renderApp } from "@/__tests__/renderApp";
import { ATTEMPTS_KEY_PREFIX } from "@/storage/keys";

import { synthesizeNamedVoice } from "../../../../dev/voices";

export const MICROPHONE_BUTTON = "Say it with the microphone";

/** Jest has no layout engine, so the chart draws only after this. */
export function layOutChart() {
  fireEvent(screen.getByTestId("pitch-plot"), "layout", {
    nativeEvent: { layout: { width: 326, height: 200 } },
  });
}

export async function openIntonationLesson(options) {
  const services = await renderApp(options);
  await pressControl(/Lesson 1\. Yes\/no questions/);
  return services;
}

export async function openRhythmLesson(options) {
  const services = await renderApp(options);
  await pressControl(/^Rhythm & Tempo/);
  await pressControl(/Lesson 1/);
  return services;
}

export async function emitSamples(microphone, samples) {
  await act(async () => microphone.emitSamples(samples));
  await advanceTime();
}

/** Taps the microphone or Retry, and speaks until the capture stops by itself. */
export async function emitVoice(microphone, voiceName, phrasesMs) {
  await pressControl(/^(Say it with the microphone|Retry)$/);
  await emitSamples(microphone, synthesizeNamedVoice(voiceName, phrasesMs));
  await advanceTime(500);
}

export async function readStoredAttempts(keyValueStore) {
  await advanceTime();
  const keys = (await keyValueStore.getAllKeys()).filter((key) =>
    key.startsWith(ATTEMPTS_KEY_PREFIX),
  );
  const entries = await keyValueStore.multiGet(keys);
  return entries.flatMap(([, jsonLines]) => jsonLines.split("\n").map((line) => JSON.parse(line)));
}
