import { expect, test } from '../support/fixtures';

test('acceptance 2: 60% and 1 mm at 15:00 make the umbrella "yes"', async ({ openApp, page }) => {
  await openApp({ scenario: 'afternoon-rain' });

  await expect(page.getByLabel('Umbrella: Yes, 15:00 to 16:00')).toBeVisible();
});

test('acceptance 3: a dry day makes the umbrella "no" and the dry window the whole day', async ({
  openApp,
  page,
}) => {
  await openApp({ scenario: 'dry-day' });

  await expect(page.getByLabel('Umbrella: No')).toBeVisible();
  await expect(page.getByLabel('To go out and stay dry, All day')).toBeVisible();
});

test('acceptance 4: offline, a cache 2 hours old is shown with its age', async ({
  openApp,
  page,
  context,
  server,
}) => {
  await openApp({ scenario: 'afternoon-rain' });
  await expect(page.getByLabel('Umbrella: Yes')).toBeVisible();

  await context.setOffline(true);
  await server.advanceClock(120);
  await page.reload();

  await expect(page.getByText('Offline · updated 2 h ago')).toBeVisible();
  await expect(page.getByLabel('Umbrella: Yes')).toBeVisible();
});

test('a retry loads the forecast after an upstream outage ends', async ({ openApp, page, server }) => {
  await openApp({ scenario: 'forecast-outage' });
  await expect(page.getByText('Forecast not available')).toBeVisible();

  await server.setFault('openMeteo', 'none');
  await server.advanceClock(1);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByLabel('Umbrella: No')).toBeVisible();
});

test('a request that never completes times out', async ({ openApp, page }) => {
  await page.route('**/forecast?*', () => {});
  await openApp({ scenario: 'dry-day' });

  await expect(page.getByText('Forecast not available')).toBeVisible();
});
