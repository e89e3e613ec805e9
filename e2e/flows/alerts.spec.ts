import { expect, test } from '../support/fixtures';
import { waitForPushBanner } from '../support/waitForPushBanner';

const ORANGE = 'rgb(255, 138, 31)';

test('acceptance 6: an orange alert makes the banner orange, and a tap shows its validity times', async ({
  openApp,
  page,
}) => {
  await openApp({ scenario: 'orange-alert' });
  const banner = page.getByRole('button', { name: 'Orange alert, thunderstorms' });
  await expect(banner).toHaveCSS('background-color', ORANGE);

  await banner.click();
  await expect(page.getByText('Today from 06:00 to 18:00')).toBeVisible();
});

test('an alert push opens Alert detail', async ({ openApp, page, server }) => {
  await openApp({ scenario: 'orange-alert', pushPermission: 'granted' });

  const banner = await waitForPushBanner(page, server, /^Orange alert in Bologna/);
  await banner.click();
  await expect(page.getByText('Today from 06:00 to 18:00')).toBeVisible();
});

test('an outage of the alert sources leaves the forecast and shows a notice', async ({ openApp, page }) => {
  await openApp({ scenario: 'alerts-outage' });

  await expect(page.getByTestId('advice-sentence')).toBeVisible();
  await expect(page.getByText('Alerts could not be checked')).toBeVisible();
});
