import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { waitForPushBanner } from '../support/waitForPushBanner';

test('rain soon: push and chart', async ({ openApp, page, server }) => {
  await openApp({ scenario: 'rain-soon', pushPermission: 'granted', settings: { language: 'it' } });
  const banner = await waitForPushBanner(page, server, /^Pioggia a Bologna/);
  await captureScreen(page, 'push-banner');
  await expect(banner).toBeHidden();
  await captureScreen(page, 'today-rain-soon');
});

for (const scenario of ['rain-now', 'radar-outage']) {
  test(`rain soon: ${scenario}`, async ({ openApp, page, server }) => {
    await openApp({ scenario });
    await server.runJobs();
    await page.reload();
    await expect(page.getByLabel('Next two hours')).toBeVisible();
    await captureScreen(page, `today-${scenario}`);
  });
}
