import { getLessons, getLessonSentences } from "@/data/course";

import { expect, SETTLING_TIME_MS, test } from "./fixtures";
import type { Scenario } from "../../dev/scenario";
import { synthesizeNamedVoice } from "../../dev/voices";
import { synthesizeVoice } from "../../dev/voiceSynthesizer";
import { waitForClips } from "../support/soundLog";
import type { TextKey } from "../support/translator";
import { getModelPhrasesMs } from "../support/voices";

interface AttemptState {
  name: string;
  scenario: Scenario;
  textKey: TextKey;
}

/** The time into the capture that the listening screenshot shows. */
const LISTENING_TIME_MS = 1500;

/** Runs in the page. Holds each later sound at one position. */
function freezePlayback(): void {
  // The position creeps forward, because the app treats a constant one as a stalled sound.
  const currentTime = { get: () => 0.85 + performance.now() * 1e-12 };
  Object.defineProperty(HTMLMediaElement.prototype, "currentTime", currentTime);
  Object.defineProperty(AudioContext.prototype, "currentTime", currentTime);
  HTMLMediaElement.prototype.play = async () => {};
  AudioBufferSourceNode.prototype.start = () => {};
}

const [rhythmSentence] = getLessonSentences(getLessons(1, "rhythm")[0]);
const modelPhrasesMs = getModelPhrasesMs(rhythmSentence);

const INTONATION_STATES: AttemptState[] = [
  {
    name: "opposite",
    scenario: { microphone: "falling" },
    textKey: "intonation.incorrect.falling",
  },
  { name: "level", scenario: { microphone: "monotone" }, textKey: "intonation.incorrect.level" },
  {
    name: "ending-not-heard",
    scenario: { microphone: "rising", phrasesMs: [11_000] },
    textKey: "practice.problems.endingNotHeard.title",
  },
  {
    name: "permission-refused",
    scenario: { microphone: "refused" },
    textKey: "practice.problems.permissionRefused.title",
  },
  {
    name: "microphone-failed",
    scenario: { microphone: "failed" },
    textKey: "practice.problems.microphoneFailed.title",
  },
  {
    name: "no-speech",
    scenario: { microphone: "silence" },
    textKey: "practice.problems.noSpeech.title",
  },
  {
    name: "interrupted",
    scenario: { microphone: "interrupted" },
    textKey: "practice.problems.interrupted.title",
  },
];

const RHYTHM_STATES: AttemptState[] = [
  {
    name: "natural",
    scenario: { microphone: "phrased", phrasesMs: modelPhrasesMs },
    textKey: "rhythm.tips.right",
  },
  { name: "fast", scenario: { microphone: "rushed" }, textKey: "rhythm.speed.fast" },
  {
    name: "slow",
    scenario: { microphone: "phrased", phrasesMs: [1400, 600, 600, 700] },
    textKey: "rhythm.speed.slow",
  },
];

for (const { section, prefix, states } of [
  { section: "intonation", prefix: "practice", states: INTONATION_STATES },
  { section: "rhythm", prefix: "rhythm", states: RHYTHM_STATES },
] as const) {
  for (const { name, scenario, textKey } of states) {
    test(`An attempt in ${section}: ${name}`, async ({ app, captureScreen }) => {
      await app.launchToHome(scenario);
      await app.openLesson(section, 1);
      await app.pressButton("practice.speakLabel");
      await captureScreen(`${prefix}-${name}`, app.getText(textKey));
    });
  }
}

for (const { name, tip, semitones } of [
  { name: "small", tip: "small", semitones: [-3, 4, 3, -2, -2, -1, 0] },
  { name: "not-lively", tip: "notLively", semitones: [0, 0.5, 0, 0, -0.7, 1.2, 4] },
] as const) {
  test(`An attempt in intonation: ${name}`, async ({ app, captureScreen, setMicrophoneInput }) => {
    await setMicrophoneInput(synthesizeVoice([{ durationMs: 1300, semitones: [...semitones] }]));
    await app.launchToHome();
    await app.openLesson("intonation", 1);
    await app.recordAttempt();
    await captureScreen(`practice-${name}`, app.getText(`intonation.tips.rising.${tip}`));
  });
}

test("Listening, the result and the replay", async ({ app, page, captureScreen }) => {
  await app.launchToHome({ microphone: "rising" });
  await app.openLesson("intonation", 1);
  await waitForClips(page, 1);
  await captureScreen("practice-ready", app.getText("practice.prompt"));

  // The scenario's microphone follows the page's clock.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await app.pressButton("practice.speakLabel");
  await expect(app.getText("practice.listening")).toBeVisible();
  await page.clock.runFor(LISTENING_TIME_MS - SETTLING_TIME_MS);
  await captureScreen("practice-listening", app.getText("practice.listening"));
  await page.clock.resume();
  await captureScreen("practice-result", app.getText("intonation.correct.rising"));

  await page.evaluate(freezePlayback);
  await app.pressButton("playback.attempt");
  await captureScreen("practice-replay", page.getByTestId("playhead").locator("> *"));
});

test("The model playing, and the microphone starting", async ({ app, page, captureScreen }) => {
  await app.launchToHome();
  await page.evaluate(freezePlayback);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  });
  await app.openLesson("intonation", 2);
  await captureScreen("practice-model-playing", page.getByTestId("playhead").locator("> *"));
  await app.pressButton("practice.speakLabel");
  await captureScreen("practice-starting", app.getText("practice.starting"));
});

test("Playback failure", async ({ app, captureScreen }) => {
  await app.launchToHome({ playback: "failed" });
  await app.openLesson("intonation", 1);
  await captureScreen(
    "practice-playback-failed",
    app.getText("practice.problems.playbackFailed.title"),
  );
});

test("Rhythm before an attempt", async ({ app, page, captureScreen }) => {
  await app.launchToHome();
  await app.openLesson("rhythm", 1);
  await waitForClips(page, 1);
  await captureScreen("rhythm-ready", app.getText("practice.prompt"));
});

test("Level 6", async ({ app, captureScreen }) => {
  const phrasesMs = getModelPhrasesMs(getLessonSentences(getLessons(6, "rhythm")[0])[0]);
  await app.launchToHome({ level: 6, microphone: "phrased", phrasesMs });
  await app.openLesson("rhythm", 1);
  await app.recordAttempt();
  await captureScreen("rhythm-level-6", app.getButton("practice.retry"));

  await app.launchToHome({ level: 6, microphone: "falling", premium: true });
  await app.openLesson("intonation", 8);
  await app.recordAttempt();
  await captureScreen("practice-level-6", app.getButton("practice.retry"));
});

test("Summary of an Intonation lesson", async ({ app, captureScreen, setMicrophoneInput }) => {
  await app.launchToHome();
  await app.openLesson("intonation", 1);
  for (const voice of ["rising", "rising", "falling", "monotone", "rising"] as const) {
    await setMicrophoneInput(synthesizeNamedVoice(voice));
    await app.completeSentences(1);
  }
  await app.skipSentences(1);
  await captureScreen("summary", app.getText("summary.title"));
});

test("Summary of a Rhythm lesson with a new best", async ({ app, captureScreen }) => {
  await app.launchToHome({ microphone: "phrased", phrasesMs: modelPhrasesMs });
  await app.openLesson("rhythm", 1);
  await app.completeSentences(1);
  await app.skipSentences(5);
  await app.pressButton("summary.redo");
  await app.completeSentences(2);
  await app.skipSentences(4);
  await captureScreen("summary-new-best", app.getText("summary.newBest"));
});

test("Summary without an attempt", async ({ app, captureScreen }) => {
  await app.launchToHome();
  await app.openLesson("intonation", 1);
  await app.skipSentences(6);
  await captureScreen("summary-listened", app.getText("summary.listenedTitle"));
});

test("Save failure", async ({ app, captureScreen }) => {
  await app.launchToHome({ storage: "writeFailure", microphone: "rising" });
  await app.openLesson("intonation", 1);
  await app.completeSentences(1);
  await app.skipSentences(5);
  await captureScreen("summary-save-failure", app.getText("appErrors.saveFailing"));
  await app.pressButton("common.back");
  await app.pressButton("common.back");
  await captureScreen("home-save-failure", app.getText("appErrors.saveFailing"));
});
