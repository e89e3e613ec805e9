import type { Page } from '@playwright/test';

/** The rendered texts that are truncated, pass a side of the screen, or break in the middle of a word. */
export function listClippedTexts(page: Page) {
  return page.locator('[style*="PublicSans"]:visible').evaluateAll((elements) => {
    // Glyphs may exceed a tight line height by a few pixels without being cut.
    const isTruncated = (element: Element) =>
      getComputedStyle(element).overflowX !== 'visible' &&
      (element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 2);

    const scrollsHorizontally = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsHorizontally(element.parentElement));

    function isOffScreen(element: Element) {
      const { left, right } = element.getBoundingClientRect();
      return (left < 0 || right > innerWidth) && !scrollsHorizontally(element);
    }

    function hasBrokenWord(node: Node) {
      if (!(node instanceof Text)) return false;
      return [...node.data.matchAll(/\p{L}+/gu)].some((match) => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return range.getClientRects().length > 1;
      });
    }

    return elements
      .filter(
        (element) =>
          isTruncated(element) || isOffScreen(element) || [...element.childNodes].some(hasBrokenWord),
      )
      .map((element) => element.textContent);
  });
}
