import { expect, test } from "../support/fixtures";
import { readStoredAttempts } from "../support/storedData";

test("a lesson resumes with every attempt after the app is killed", async ({
  app,
  page,
  context,
}) => {
  await app.launchToHome({ microphone: "rising" });
  await app.openLesson("intonation", 1);
  await app.completeSentences(1);
  await app.recordAttempt();

  // A killed app receives no event, so whatever the page writes while it unloads is discarded.
  const storageAtKill = await context.storageState();
  await page.goto("about:blank");
  await context.setStorageState(storageAtKill);
  await app.launch();

  expect(await readStoredAttempts(page)).toHaveLength(2);
  await app.getContinueCard().click();
  await expect(app.getByRole("progressbar", "practice.progress", { number: 3 })).toBeVisible();
  await app.skipSentences(4);
  await expect(app.getByRole("img", "common.starCount", { stars: 4, maximum: 12 })).toBeVisible();
});
