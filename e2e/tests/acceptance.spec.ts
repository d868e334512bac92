import { getLessons, getLessonSentences } from "@/data/course";
import { LANGUAGE_NAMES } from "@/i18n/languages";

import { synthesizeNamedVoice } from "../../dev/voices";
import { expect, test } from "../support/fixtures";
import { installSoundLog, readSoundLog, waitForClips } from "../support/soundLog";
import { findPossibleAudioData, readStoredAttempts } from "../support/storedData";

const JAPANESE_KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;

test("Setup", async ({ app, page }) => {
  await app.launch();
  await app.getByRole("radio", "gradeSystems.hk").click();
  await app.pressButton("common.continue");
  await page.getByRole("radio", { name: "S1–S2" }).click();
  await app.pressButton("common.continue");
  await app.getByRole("radio", "accents.uk.name").click();
  await app.pressButton("setup.languageLabel");
  await page.getByRole("radio", { name: LANGUAGE_NAMES.ja }).click();
  app.language = "ja";
  await app.pressButton("setup.finish");

  await expect(app.getButton("home.levelLabel", { level: "S1–S2" })).toBeVisible();
  await app.getContinueCard().click();
  await expect(app.getText("chart.accent.uk")).toBeVisible();
  await app.pressButton("practice.explanation");
  await expect(app.getText("explanation.yesno.rule")).toHaveText(JAPANESE_KANA);
});

test("Rising question", async ({ app, setMicrophoneInput }) => {
  await setMicrophoneInput(synthesizeNamedVoice("rising"));
  await app.launchToHome();
  await app.openLesson("intonation", 1);

  await app.recordAttempt();

  await expect(app.getText("intonation.correct.rising")).toBeVisible();
  await expect(app.getStar("stars.ending", "earned")).toBeVisible();
});

test("Flat delivery", async ({ app, setMicrophoneInput }) => {
  await setMicrophoneInput(synthesizeNamedVoice("monotone"));
  await app.launchToHome();
  await app.openLesson("intonation", 1);

  await app.recordAttempt();

  await expect(app.getText("intonation.incorrect.level")).toBeVisible();
  await expect(app.getStar("stars.livelyVoice", "notEarned")).toBeVisible();
});

test("Replay", async ({ app, page, setMicrophoneInput }) => {
  const speechMs = 1300;
  await setMicrophoneInput(synthesizeNamedVoice("rising", [speechMs]));
  await installSoundLog(page);
  await app.launchToHome();
  await app.openLesson("intonation", 1);
  await app.recordAttempt();

  await app.pressButton("playback.attempt");

  await expect.poll(async () => (await readSoundLog(page)).buffers).toHaveLength(1);
  const [replay] = (await readSoundLog(page)).buffers;
  expect(replay.durationMs).toBeGreaterThan(speechMs);
  expect(replay.peakAmplitude).toBeGreaterThan(0.1);
  expect(await findPossibleAudioData(page)).toEqual([]);
});

test("Lesson length", async ({ app }) => {
  for (const { level, total } of [
    { level: 1, total: 6 },
    { level: 3, total: 8 },
  ] as const) {
    await app.launchToHome({ level });
    await app.openLesson("intonation", 1);
    await expect(
      app.getByRole("progressbar", "practice.progress", { number: 1, total }),
    ).toBeVisible();

    await app.skipSentences(total);

    await expect(app.getText("summary.skipped")).toHaveCount(total);
  }
});

test("Free lock", async ({ app }) => {
  await app.launchToHome();

  await app.openLesson("intonation", 3);
  await expect(app.getByRole("heading", "paywall.title")).toBeVisible();

  await app.pressButton("common.close");
  await app.pressButton("common.back");
  await app.openLesson("rhythm", 1);
  await expect(app.getText("practice.rule.rhythm")).toBeVisible();
});

test("Purchase", async ({ app }) => {
  await app.launchToHome({ history: "weakSpot" });
  await app.openLesson("intonation", 3);
  const weeklyPlanName = app.translate("paywall.planNames.weekly");

  await app.getByRole("radio", "paywall.planLabel", { name: weeklyPlanName }).click();
  await app.pressButton("paywall.subscribe");
  await app.answerParentalGate();
  await app.pressButton("common.continue");

  await expect(app.getByRole("heading", "sections.intonation")).toBeVisible();
  for (const section of ["intonation", "rhythm", "mixed"] as const) {
    await app.pressButton("common.back");
    await app.openSection(section);
    await expect(app.getLessonRows()).toHaveCount(getLessons(1, section).length);
    await expect(app.getLessonRows(app.translate("common.locked"))).toHaveCount(0);
    await app.getLessonRows().last().click();
    await app.pressButton("practice.closeLesson");
  }
  await app.pressButton("common.back");
  await app.openTab("settings");
  await expect(app.getText("premiumSettings.planNames.weekly")).toBeVisible();
  await app.openTab("statistics");
  await app.pressButton("statistics.weakSpots.practiseLabel");
  await expect(app.getByRole("progressbar", "practice.progress", { total: 8 })).toBeVisible();
});

test("Rhythm", async ({ app, setMicrophoneInput }) => {
  const [sentence] = getLessonSentences(getLessons(1, "rhythm")[0]);
  await setMicrophoneInput(synthesizeNamedVoice("rushed", [sentence.modelDurationMs / 2]));
  await app.launchToHome();
  await app.openLesson("rhythm", 1);

  await app.recordAttempt();

  await expect(app.getText("rhythm.speed.fast")).toBeVisible();
  await expect(app.getByRole("img", "rhythm.pauseDescriptions.missed")).toBeVisible();
  await expect(app.getStar("stars.speed", "notEarned")).toBeVisible();
  await expect(app.getStar("stars.pauses", "notEarned")).toBeVisible();
});

test("Weak spot", async ({ app }) => {
  await app.launchToHome({ history: "weakSpot" });

  await app.openTab("statistics");

  await expect(
    app.getText("statistics.weakSpots.result", { correctCount: 0, count: 5 }),
  ).toBeVisible();
  await app.pressButton("statistics.weakSpots.practiseLockedLabel", {
    pattern: app.translate("topics.wh"),
  });
  await expect(app.getByRole("heading", "paywall.title")).toBeVisible();
});

test("Streak", async ({ app, page }) => {
  // Seeding and reading the history must happen on the same date.
  await page.clock.install({ time: "2027-03-10T12:00:00" });
  await app.launchToHome({ history: "twoDays" });

  await app.openTab("statistics");

  await expect(app.getByRole("heading", "statistics.streak.current", { count: 2 })).toBeVisible();
});

test("Offline", async ({ app, page, context, baseURL }) => {
  await app.launchToHome({ premium: true });
  // A phone has the app's own files on disk, so only these stay reachable.
  await context.route(`${baseURL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
  await installSoundLog(page);
  await app.launchToHome({ billing: "offline", microphone: "falling" });
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);

  await app.openLesson("intonation", 3);
  await waitForClips(page, 1);
  await app.completeSentences(6);
  await expect(app.getByRole("heading", "summary.title")).toBeVisible();

  await app.launchToHome({ billing: "offline" });
  await app.openSection("intonation");
  const fullStars = app.translate("common.starCount", { stars: 12, maximum: 12 });
  await expect(app.getLessonRows(fullStars)).toBeVisible();
  expect(await readStoredAttempts(page)).toHaveLength(6);
});

test("Microphone refused", async ({ app, page, context }) => {
  // Chromium denies every permission that is missing from the granted list.
  await context.clearPermissions();
  await context.grantPermissions([]);
  await installSoundLog(page);
  await app.launchToHome();
  await app.openLesson("intonation", 1);
  await waitForClips(page, 1);

  await app.pressButton("practice.speakLabel");

  await expect(app.getText("practice.problems.permissionRefused.title")).toBeVisible();
  await expect(app.getButton("practice.openSettings")).toBeVisible();
  await app.pressButton("playback.normal");
  await waitForClips(page, 2);
});
