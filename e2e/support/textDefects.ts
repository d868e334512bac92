import type { Page } from "@playwright/test";

/** Describes each rendered text that is clipped, leaves the viewport sideways or breaks a word. */
export function findTextDefects(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    /** Covers the rounding of fractional layout positions. */
    const TOLERANCE_PX = 0.5;

    function selectRange(node: Text, start = 0, end = node.length): Range {
      const range = new Range();
      range.setStart(node, start);
      range.setEnd(node, end);
      return range;
    }

    /** Measures the words, because a trailing space may hang outside its line. */
    function isOutsideHorizontally(node: Text, { left, right }: DOMRect): boolean {
      return [...node.data.matchAll(/\S+/g)]
        .map(({ index, 0: word }) => selectRange(node, index, index + word.length))
        .map((range) => range.getBoundingClientRect())
        .some((box) => box.left < left - TOLERANCE_PX || box.right > right + TOLERANCE_PX);
    }

    /** Allows for the font's ascent and descent, which exceed the glyphs. */
    function isOutsideVertically(node: Text, { top, bottom }: DOMRect): boolean {
      const range = selectRange(node);
      const box = range.getBoundingClientRect();
      const margin = range.getClientRects()[0].height / 5;
      return box.top + margin < top || box.bottom - margin > bottom;
    }

    function isClipped(node: Text): boolean {
      let isScrollable = false;
      for (let element = node.parentElement; element; element = element.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(element);
        const bounds = element.getBoundingClientRect();
        isScrollable ||= overflowY === "auto";
        if (overflowX !== "visible" && isOutsideHorizontally(node, bounds)) return true;
        if (overflowY === "hidden" && !isScrollable && isOutsideVertically(node, bounds))
          return true;
      }
      return false;
    }

    function hasBrokenWord(node: Text): boolean {
      // A URL or a scoped package name can be wider than any line.
      if (/https?:|^@/.test(node.data)) return false;
      return [...node.data.matchAll(/[\p{Script=Latin}\d]+/gu)].some(
        ({ index, 0: word }) =>
          selectRange(node, index, index + word.length).getClientRects().length > 1,
      );
    }

    function describeDefect(node: Text): string | null {
      const viewport = new DOMRect(0, 0, innerWidth, innerHeight);
      if (isOutsideHorizontally(node, viewport)) return "Outside the viewport";
      if (isClipped(node)) return "Clipped";
      return hasBrokenWord(node) ? "Broken or truncated word" : null;
    }

    const defects: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      // An icon is a private-use character, which is neither a letter nor a digit.
      const isRenderedText =
        /[\p{L}\p{N}]/u.test(node.data) && selectRange(node).getClientRects().length > 0;
      const defect = isRenderedText && describeDefect(node);
      if (defect) defects.push(`${defect}: "${node.data}"`);
    }
    return defects;
  });
}
