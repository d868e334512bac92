import { mkdir } from "node:fs/promises";
import path from "node:path";

import type { Locator, Page } from "@playwright/test";
import sharp from "sharp";

import { options } from "./options";
import { emulateTextScale } from "./textScale";
import { test as baseTest, expect } from "../support/fixtures";
import { installSoundLog } from "../support/soundLog";
import { findTextDefects } from "../support/textDefects";

/** A fixed date keeps the weekdays and the seeded histories the same in every run. */
export const LAUNCH_TIME = new Date("2027-03-10T12:00:00");

/** Each capture first advances the page's clock by this much, which ends the entry animations. */
export const SETTLING_TIME_MS = 1000;

interface ScreenshotFixtures {
  /** Waits for `content` and saves the screen as `name`.png. A text defect fails the test. */
  captureScreen: (name: string, content: Locator) => Promise<void>;
}

/** Repeats the screenshot until two in a row are equal, so that no transition is caught halfway. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let image: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const previousImage = image;
    image = await page.screenshot({ animations: "disabled" });
    expect(image.equals(previousImage), "The screen has stopped changing").toBe(true);
  }).toPass({ intervals: [100], timeout: 60_000 });
  return image;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  language: options.SCREENSHOT_LANGUAGE,
  viewport: options.SCREENSHOT_VIEWPORT,
  deviceScaleFactor: 2,

  captureScreen: async ({ page }, provide) => {
    await mkdir(options.SCREENSHOT_DIRECTORY, { recursive: true });
    await page.clock.install({ time: LAUNCH_TIME });
    await installSoundLog(page);
    if (options.SCREENSHOT_TEXT_SCALE !== 1) {
      await emulateTextScale(page, options.SCREENSHOT_TEXT_SCALE);
    }
    await provide(async (name, content) => {
      await expect(content.first()).toBeVisible();
      await page.clock.runFor(SETTLING_TIME_MS);
      await sharp(await takeStableScreenshot(page))
        .png({ palette: true, dither: 0, effort: 4 })
        .toFile(path.join(options.SCREENSHOT_DIRECTORY, `${name}.png`));
      expect.soft(await findTextDefects(page), `Text defects in ${name}.png`).toEqual([]);
    });
  },
});

export { expect };
