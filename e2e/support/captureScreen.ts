import type { Page } from '@playwright/test';
import { applyVariant, DEFAULT_VARIANT, VARIANTS } from './variants';

/**
 * Writes the current screen to `screenshots/<name>.<variant>.png` in each variant, then returns to English.
 * `isScrolled` shows the end of the content instead of its start.
 */
export async function captureScreen(page: Page, name: string, { isScrolled = false } = {}) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    await applyVariant(page, variant);
    if (isScrolled) {
      await page.evaluate(() => {
        for (const element of document.querySelectorAll('div')) {
          if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
        }
      });
    }
    await page.screenshot({ path: `screenshots/${name}.${variantName}.png`, animations: 'disabled' });
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
