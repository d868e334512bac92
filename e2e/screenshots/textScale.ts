import { expect, type Page } from "@playwright/test";

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Scales each text as a phone does, within the limits set by its props. */
function scaleRenderedText(textScale: number): void {
  // react-native-web passes neither prop to the DOM, so they are read from React's tree.
  function getElementScale(element: HTMLElement): number {
    const [, hostFiber] = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))!;
    for (let fiber: Fiber | null = hostFiber; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(textScale, maxFontSizeMultiplier);
    }
    return textScale;
  }

  // An animation is the one override that leaves React's own inline styles in place.
  function scaleElement(element: HTMLElement): void {
    element.getAnimations().forEach((animation) => animation.cancel());
    const scale = getElementScale(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaleLength = (length: string) =>
      length.replace(/[\d.]+/, (size) => `${Number(size) * scale}`);
    element.animate(
      { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) },
      { fill: "forwards" },
    );
  }

  new MutationObserver(() => {
    document.querySelectorAll<HTMLElement>("[dir=auto]").forEach(scaleElement);
  }).observe(document, { childList: true, subtree: true });
}

/** Emulates the system's text size setting, which react-native-web fixes at 1. */
export async function emulateTextScale(page: Page, textScale: number): Promise<void> {
  await page.route("**/_expo/static/js/web/index-*.js", async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    const scaledBundle = bundle.replaceAll("fontScale:1,", `fontScale:${textScale},`);
    expect(scaledBundle !== bundle, "The bundle sets fontScale to 1").toBe(true);
    await route.fulfill({ response, body: scaledBundle });
  });
  await page.addInitScript(scaleRenderedText, textScale);
}
