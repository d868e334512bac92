import { getLessons } from "@/data/course";
import { PATTERNS, sectionSchema } from "@/domain/content";
import type { LessonProgress, LessonResult } from "@/domain/progress";
import { LANGUAGE_TAGS } from "@/i18n/languages";
import { getLessonResultKey, UNFINISHED_LESSON_KEY } from "@/storage/keys";

import { LAUNCH_TIME, test } from "./fixtures";
import { options } from "./options";
import { scrollToEnd } from "../support/scrolling";
import { writeStoredRecord } from "../support/storedData";

test.describe("before Setup", () => {
  test.use({ locale: LANGUAGE_TAGS[options.SCREENSHOT_LANGUAGE] });

  test("Setup", async ({ app, page, captureScreen }) => {
    await app.launch({ playback: "failed" });
    await captureScreen("setup-grade-system", app.getText("setup.gradeSystemTitle"));
    await app.pressButton("setup.languageLabel");
    await captureScreen("setup-language", page.getByRole("dialog"));
    await app.pressButton("common.close");
    await app.pressButton("common.continue");
    await captureScreen("setup-level", app.getText("setup.levelTitle"));
    await app.pressButton("common.continue");
    await captureScreen("setup-accent", app.getText("setup.accentTitle"));
    await app.pressButton("accents.uk.listen");
    await captureScreen("setup-playback-failed", app.getText("accents.playbackFailedTitle"));
  });

  test("Load error", async ({ app, captureScreen }) => {
    await app.launch({ storage: "readFailure" });
    await captureScreen("error-load", app.getText("appErrors.loadTitle"));
  });
});

test("Home on the first run", async ({ app, captureScreen }) => {
  await app.launchToHome();
  await captureScreen("home-first-run", app.getText("home.continue.firstRunDetail"));
  await app.launchToHome({ moreApps: "empty" });
  await captureScreen("home-no-more-apps", await scrollToEnd(app.getText("home.moreApps.empty")));
});

test("Home with an unfinished lesson", async ({ app, captureScreen }) => {
  await app.launchToHome({ history: "one" });
  await captureScreen("home-resume", app.getText("home.continue.resume"));
  await app.openSection("intonation");
  await captureScreen("lessons-in-progress", app.getText("lessonList.inProgress"));
});

test("Home and the lesson lists in free use", async ({ app, captureScreen }) => {
  await app.launchToHome({ history: "twoDays" });
  await captureScreen("home", app.getText("home.continue.next"));
  await app.openSection("intonation");
  await captureScreen("lessons-intonation", app.getLessonRows());
  await app.pressButton("common.back");
  await app.openSection("rhythm");
  await captureScreen("lessons-rhythm", app.getLessonRows());
});

test("Home after the free lessons", async ({ app, captureScreen }) => {
  await app.launchToHome({ history: "gaps" });
  await captureScreen("home-free-lessons-done", app.getText("home.freeLessonsDone.title"));
});

test("Home and the lesson lists with Premium", async ({ app, page, captureScreen }) => {
  await app.launchToHome({ history: "month", premium: true });
  await app.openSection("intonation");
  await captureScreen("lessons-intonation-premium", app.getLessonRows());
  await app.pressButton("common.back");
  await app.openSection("mixed");
  await captureScreen("lessons-mixed", app.getLessonRows());

  for (const { id } of sectionSchema.options.flatMap((section) => getLessons(1, section))) {
    const result: LessonResult = {
      lessonId: id,
      bestStars: 10,
      completedAt: LAUNCH_TIME.toISOString(),
    };
    await writeStoredRecord(page, getLessonResultKey(id), result);
  }
  await app.launchToHome();
  await captureScreen("home-level-done", app.getText("home.levelDone.title"));
});

test("Explanations", async ({ app, captureScreen }) => {
  await app.launchToHome();
  for (const topic of [...PATTERNS, "rhythm"] as const) {
    await app.openSection(topic === "rhythm" ? "rhythm" : "intonation");
    const topicName = app.translate(`topics.${topic}`);
    await app.getButton("lessonList.explanationLabel", { topic: topicName }).first().click();
    await captureScreen(`explanation-${topic}`, app.getText(`explanation.${topic}.rule`));
    if (topic === "yesno") {
      const parentTip = await scrollToEnd(app.getText("explanation.yesno.parentTip"));
      await captureScreen("explanation-parent-tip", parentTip);
    }
    await app.pressButton("common.back");
    await app.pressButton("common.back");
  }
});

test("Render error", async ({ app, page, captureScreen }) => {
  await app.launchToHome();
  const progress: LessonProgress = {
    lesson: { ...getLessons(1, "intonation")[0], sentenceIds: ["unknown-sentence"] },
    nextSentenceIndex: 0,
    bestResults: {},
  };
  await writeStoredRecord(page, UNFINISHED_LESSON_KEY, progress);
  await app.launchToHome();
  await app.getContinueCard().click();
  await captureScreen("error-render", app.getText("appErrors.renderTitle"));
});
