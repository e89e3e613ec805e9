import { PLACE_IDS } from '@/test/placeIds';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('hourly and week', async ({ openApp, page, context }) => {
  await openApp();
  await page.getByRole('button', { name: 'The week' }).click();
  await expect(page.getByTestId('week-row')).toHaveCount(7);
  await captureScreen(page, 'week');

  await page.getByRole('button', { name: 'Low reliability' }).first().click();
  await captureScreen(page, 'week-reliability');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Hour by hour' }).click();
  await expect(page.getByText('Sunset at')).toBeVisible();
  await captureScreen(page, 'hourly');

  await context.setOffline(true);
  await captureScreen(page, 'hourly-offline');
});

test('hourly: loading, then error', async ({ openApp, page }) => {
  await page.route('**/forecast?*', () => {});
  await openApp({ scenario: 'dry-day', path: `/place/${PLACE_IDS.bologna}/hours` });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'hourly-loading');

  await expect(page.getByRole('heading', { name: 'Forecast not available' })).toBeVisible();
  await captureScreen(page, 'hourly-error');
});
