import { PLACE_IDS } from '@/test/placeIds';
import { expect, test } from '../support/fixtures';
import { waitForPushBanner } from '../support/waitForPushBanner';

test('acceptance 5: rain in 20 minutes sends a push, and a second trigger within 3 hours does not', async ({
  openApp,
  page,
  server,
}) => {
  // The scenario's clock runs, so a slow start can take a minute off the count.
  const umbrellaCard = page.getByLabel(/^Umbrella: Yes, in (19|20) minutes/);
  await openApp({
    scenario: 'rain-soon',
    pushPermission: 'granted',
    placeIds: [PLACE_IDS.bologna, PLACE_IDS.lecce],
    settings: { selectedPlaceId: PLACE_IDS.lecce },
  });
  await expect(page.getByRole('heading', { name: 'Lecce' })).toBeVisible();

  const banner = await waitForPushBanner(page, server, /^Rain in Bologna in (19|20) minutes/);
  await banner.click();
  await expect(page.getByRole('heading', { name: 'Bologna' })).toBeVisible();
  await expect(page.getByText('Rain from 08:20')).toBeVisible();
  await expect(umbrellaCard).toBeVisible();

  await server.advanceClock(120);
  await server.runJobs();
  await page.reload();
  await expect(page.getByText('Rain from 10:20')).toBeVisible();
  await expect(umbrellaCard).toBeVisible();
  await server.runJobs();
  expect(await server.listPushes()).toHaveLength(1);
});
