import type { Locator } from "@playwright/test";

import { getLessons, getLevelSentences } from "@/data/course";
import { LEVELS } from "@/domain/content";

import { expect, test } from "../support/fixtures";
import { measureScrollRange } from "../support/scrolling";
import { findTextDefects } from "../support/textDefects";

test.use({ viewport: { width: 360, height: 640 } });

/** Describes each label whose rendered text touches the previous label's or leaves its card. */
function findMisplacedLabels(charts: Locator): Promise<string[]> {
  return charts.evaluateAll((cards) =>
    cards.flatMap((card) => {
      const cardBox = card.getBoundingClientRect();
      const labels = [...card.querySelectorAll("[data-testid=chart-label]")];
      const textBoxes = labels.map((label) => {
        const range = new Range();
        range.selectNodeContents(label);
        return range.getBoundingClientRect();
      });
      return labels
        .filter((_, index) => {
          const minimumLeft = index === 0 ? cardBox.left : textBoxes[index - 1].right;
          return textBoxes[index].left <= minimumLeft || textBoxes[index].right >= cardBox.right;
        })
        .map((label) => `"${label.textContent}" in ${card.firstChild?.textContent}`);
    }),
  );
}

for (const level of LEVELS) {
  test(`no chart label of level ${level} overlaps or is clipped`, async ({ app, page }) => {
    await app.launch({ chartGallery: level });
    const charts = page
      .getByTestId("gallery-chart")
      .filter({ has: page.getByTestId("chart-label") });
    await expect(charts).toHaveCount(getLevelSentences(level).length);

    expect(await findMisplacedLabels(charts)).toEqual([]);
    expect(await findTextDefects(page)).toEqual([]);
  });
}

test("the chart gallery has the chart width of Practice", async ({ app, page }) => {
  const plot = page.getByTestId("pitch-plot").first();
  await app.launch({ chartGallery: 1 });
  const galleryBox = await plot.boundingBox();

  await app.launchToHome();
  await app.openLesson("intonation", 1);

  expect((await plot.boundingBox())!.width).toBe(galleryBox!.width);
});

test("the longest level 6 Rhythm sentence's result fits without scrolling", async ({
  app,
  page,
}) => {
  const [sentence] = getLevelSentences(6)
    .filter(({ section }) => section === "rhythm")
    .sort((first, second) => second.text.length - first.text.length);
  const lesson = getLessons(6, "rhythm").find(({ sentenceIds }) =>
    sentenceIds.includes(sentence.id),
  )!;
  await app.launchToHome({ level: 6, premium: true, microphone: "phrased" });
  await app.openLesson("rhythm", lesson.index);
  await app.skipSentences(lesson.sentenceIds.indexOf(sentence.id));

  await app.recordAttempt();

  await expect(page.getByRole("heading", { name: sentence.text })).toBeVisible();
  await expect.poll(() => measureScrollRange(page)).toBe(0);
  expect(await findTextDefects(page)).toEqual([]);
});
