import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('today', async ({ openApp, page }) => {
  await openApp();
  await expect(page.getByTestId('advice-sentence')).toBeVisible();
  await captureScreen(page, 'today');
  await captureScreen(page, 'today-scrolled', { isScrolled: true });
});

for (const scenario of ['summer-heat', 'winter-night']) {
  test(`today: ${scenario}`, async ({ openApp, page }) => {
    await openApp({ scenario });
    await expect(page.getByTestId('advice-sentence')).toBeVisible();
    await captureScreen(page, `today-${scenario}`);
  });
}

test('today: loading', async ({ openApp, page }) => {
  await page.route('**/forecast?*', () => {});
  await openApp({ scenario: 'dry-day' });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'today-loading');
});

test('today: error', async ({ openApp, page }) => {
  await openApp({ scenario: 'forecast-outage' });
  await expect(page.getByText('Forecast not available')).toBeVisible();
  await captureScreen(page, 'today-error');
});

test('today: offline with an ageing cache', async ({ openApp, page, context, server }) => {
  await openApp({ scenario: 'afternoon-rain' });
  await expect(page.getByTestId('advice-sentence')).toBeVisible();
  await context.setOffline(true);

  for (const { name, elapsedHours, expectedText } of [
    { name: 'offline', elapsedHours: 2, expectedText: 'Offline ·' },
    { name: 'old', elapsedHours: 24, expectedText: 'Old data ·' },
    { name: 'expired', elapsedHours: 7 * 24, expectedText: 'No connection' },
  ]) {
    await server.advanceClock(elapsedHours * 60);
    await page.reload();
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `today-${name}`);
  }
});
