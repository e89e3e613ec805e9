import { PLACE_IDS } from '@/test/placeIds';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('map', async ({ openApp, page, context, server }) => {
  await openApp({ placeIds: [PLACE_IDS.genova] });
  await server.runJobs();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'radar');

  await page.getByRole('radio', { name: 'Italy' }).click();
  await expect(page.frameLocator('iframe').locator('.weather-marker').first()).toBeVisible();
  await captureScreen(page, 'italy');

  await page.getByRole('radio', { name: 'Sat' }).click();
  for (const { buttonName, screenName } of [
    { buttonName: 'Show as a list', screenName: 'italy-list' },
    { buttonName: 'Map credits', screenName: 'map-credits' },
  ]) {
    await page.getByRole('button', { name: buttonName }).click();
    await captureScreen(page, screenName);
    await page.getByRole('button', { name: 'Close' }).click();
  }

  await context.setOffline(true);
  await captureScreen(page, 'italy-offline');
});

test('map: loading and failure', async ({ openApp, page }) => {
  await page.route(/radar\/frames|forecast\/summaries/, () => {});
  await openApp({ scenario: 'dry-day', path: '/map' });
  for (const { modeName, failureText } of [
    { modeName: 'Radar', failureText: 'Radar not available' },
    { modeName: 'Italy', failureText: 'Forecast not available' },
  ]) {
    await page.getByRole('radio', { name: modeName }).click();
    await captureScreen(page, `${modeName.toLowerCase()}-loading`);
    await expect(page.getByText(failureText)).toBeVisible();
    await captureScreen(page, `${modeName.toLowerCase()}-error`);
  }
});
