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

for (const [name, route] of Object.entries({ hourly: 'hours', week: 'week' })) {
  const path = `/place/${PLACE_IDS.bologna}/${route}`;

  test(`${name}: loading, then error`, async ({ openApp, page }) => {
    await page.route('**/forecast?*', () => {});
    await openApp({ scenario: 'dry-day', path });
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    await expect(page.getByRole('heading', { name: 'Forecast not available' })).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });

  test(`${name}: old data`, async ({ openApp, page, context, server }) => {
    await openApp({ path });
    await expect(page.getByLabel('chance of rain').filter({ visible: true }).first()).toBeVisible();
    await context.setOffline(true);
    await server.advanceClock(26 * 60);
    await page.reload();
    await expect(page.getByText('Old data ·').filter({ visible: true })).toBeVisible();
    await captureScreen(page, `${name}-old`);
  });
}
