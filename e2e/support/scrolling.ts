import type { Locator, Page } from "@playwright/test";

/** Returns the greatest distance by which a view in the foreground can scroll, in pixels. */
export function measureScrollRange(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollRanges = [...document.querySelectorAll("div")]
      .filter((element) => getComputedStyle(element).overflowY === "auto")
      .filter((element) => element.closest("[aria-hidden=true]") === null)
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...scrollRanges);
  });
}

/** Scrolls the view that holds `content` to its end, and returns `content`. */
export async function scrollToEnd(content: Locator): Promise<Locator> {
  await content.evaluate((element) => {
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowY === "auto") parent.scrollTop = parent.scrollHeight;
    }
  });
  return content;
}
