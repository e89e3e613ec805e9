import { PLACE_IDS } from '@/test/placeIds';
import { expect, test } from '../support/fixtures';
import { chooseTripOption, TRIP_FROM_MILANO } from '../support/trips';

const MONZA_ID = '108033';

test('acceptance 9: from Milano every drive is under 120 minutes, by descending score', async ({
  openApp,
  page,
}) => {
  await openApp(TRIP_FROM_MILANO);
  const rows = page.getByTestId('destination');
  await expect(rows).toHaveCount(10);

  const labels = await rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  const drivingMinutes = labels.map((label) => Number(label?.match(/about (\d+) min/)?.[1]));
  const scores = labels.map((label) => Number(label?.match(/score (\d+)/)?.[1]));
  expect(Math.max(...drivingMinutes)).toBeLessThan(120);
  expect(scores).toEqual(scores.toSorted((first, second) => second - first));
  expect(new Set(scores).size).toBeGreaterThan(1);
});

test('a destination opens its hours for the chosen day', async ({ openApp, page }) => {
  await openApp(TRIP_FROM_MILANO);
  await chooseTripOption(page, 'When', 'Sunday');
  await page.getByTestId('destination').first().click();

  await expect(page).toHaveURL(/\/place\/\d+\/hours\?date=2027-04-18$/);
});

test('a second user nearby costs upstream nothing', async ({ openApp, page, server }) => {
  await openApp({ ...TRIP_FROM_MILANO, placeIds: [PLACE_IDS.milano, MONZA_ID] });
  await expect(page.getByTestId('destination')).toHaveCount(10);
  const upstreamUrls = await server.listRequestUrls('openMeteo');

  // A reload empties the query cache, so the next search reaches the server as another phone's would.
  await page.evaluate(
    (selectedPlaceId) => copritiDevSettingsStore.updateSettings({ selectedPlaceId }),
    MONZA_ID,
  );
  const responsePromise = page.waitForResponse('**/forecast/summaries');
  await page.reload();

  expect((await responsePromise).status()).toBe(200);
  await expect(page.getByRole('button', { name: 'From, Monza' })).toBeVisible();
  expect(await server.listRequestUrls('openMeteo')).toEqual(upstreamUrls);
});
