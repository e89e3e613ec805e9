import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

const MINUTES_PER_DAY = 24 * 60;
const SMALL_PHONE = { width: 360, height: 640 };
const DESKTOP = { width: 1280, height: 800 };

const VARIANTS = [
  { name: 'light', languageName: 'Italiano', colorScheme: 'light', viewport: SMALL_PHONE },
  { name: 'dark', languageName: 'English', colorScheme: 'dark', viewport: SMALL_PHONE },
  { name: 'desktop-light', languageName: 'English', colorScheme: 'light', viewport: DESKTOP },
  { name: 'desktop-dark', languageName: 'Italiano', colorScheme: 'dark', viewport: DESKTOP },
] as const;

/** The page is not part of the app, so `captureScreen` cannot set its language and theme. */
async function capturePage(page: Page, serverUrl: string, stateName: string) {
  await page.goto(`${serverUrl}/accuracy`);
  for (const { name, languageName, colorScheme, viewport } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    const languageLink = page.getByRole('link', { name: languageName });
    await languageLink.press('Enter');
    await expect(languageLink).toHaveAttribute('aria-current', 'true');
    await page.waitForLoadState();
    await page.screenshot({ path: `screenshots/${stateName}.${name}.png`, fullPage: true });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width);
  }
}

test('accuracy: 30 days', async ({ page, server }) => {
  await server.startScenario('dry-day');
  await capturePage(page, server.url, 'accuracy');
  await expect(page.getByRole('table')).toHaveCount(4);
});

test('accuracy: empty, then the first results', async ({ page, server }) => {
  await server.startScenario('accuracy-first-day');
  await capturePage(page, server.url, 'accuracy-empty');
  await expect(page.getByRole('table')).toHaveCount(0);

  await server.runJobs();
  await server.advanceClock(2 * MINUTES_PER_DAY);
  await server.runJobs();
  // Routing disables the HTTP cache, which does not follow the server's clock.
  await page.route('**', (route) => route.continue());
  await capturePage(page, server.url, 'accuracy-first-results');
  await expect(page.getByText('I giorni sono ancora pochi')).toBeVisible();
});
