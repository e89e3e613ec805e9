import type { Language } from '@copriti/core/locale';
import type { Page } from '@playwright/test';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
// Lists and maps lay out again over several frames after a resize.
const LAYOUT_DELAY_MS = 400;

interface Variant {
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: typeof PHONE;
}

const VARIANTS: Record<string, Variant> = {
  small: { language: 'de', colorScheme: 'light', viewport: SMALL_PHONE },
  dark: { language: 'it', colorScheme: 'dark', viewport: PHONE },
  light: { language: 'it', colorScheme: 'light', viewport: PHONE },
};

async function applyVariant(page: Page, { language, colorScheme, viewport }: Variant) {
  await page.setViewportSize(viewport);
  await page.evaluate((changes) => copritiDevSettingsStore.updateSettings(changes), {
    language,
    theme: colorScheme,
  });
}

/**
 * Writes the current screen to `screenshots/<name>.<light, dark and small>.png`, then returns to English.
 * `isScrolled` shows the end of the content instead of its start.
 */
export async function captureScreen(page: Page, name: string, { isScrolled = false } = {}) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    await applyVariant(page, variant);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    if (isScrolled) {
      await page.evaluate(() => {
        for (const element of document.querySelectorAll('div')) {
          if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
        }
      });
    }
    await page.screenshot({ path: `screenshots/${name}.${variantName}.png`, animations: 'disabled' });
  }
  await applyVariant(page, { language: 'en', colorScheme: 'light', viewport: PHONE });
}
