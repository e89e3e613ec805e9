import { expect, type Page } from '@playwright/test';
import type { DevServer } from './devServer';

/** Runs the server's jobs until the app, which subscribes in the background, shows a push that matches `text`. */
export async function waitForPushBanner(page: Page, server: DevServer, text: RegExp) {
  const banner = page.getByRole('button', { name: text });
  await expect(async () => {
    await server.runJobs();
    await expect(banner).toBeVisible({ timeout: 3000 });
  }).toPass();
  return banner;
}
