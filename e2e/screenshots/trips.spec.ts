import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { chooseTripOption, chooseTripStart, TRIP_FROM_MILANO } from '../support/trips';

test('trips', async ({ openApp, page }) => {
  await openApp(TRIP_FROM_MILANO);
  await expect(page.getByTestId('destination')).toHaveCount(10);
  await captureScreen(page, 'trip');
  await captureScreen(page, 'trip-scrolled', { isScrolled: true });

  await page.getByRole('button', { name: 'When, ' }).click();
  await captureScreen(page, 'trip-dates');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(page.getByText('It’s grey everywhere')).toBeVisible();
  await captureScreen(page, 'trip-grey');

  await chooseTripStart(page, 'Capri');
  await expect(page.getByText('you need the ferry')).toBeVisible();
  await captureScreen(page, 'trip-island');
});

test('trips: pass rides', async ({ openApp, page }) => {
  await openApp(TRIP_FROM_MILANO);
  await expect(page.getByTestId('destination')).toHaveCount(10);
  await page.getByRole('button', { name: 'How, ' }).click();
  await captureScreen(page, 'trip-modes');
  await page.getByRole('radio', { name: 'Bike ride' }).click();
  await expect(page.getByText('whether the passes are open')).toBeVisible();
  await captureScreen(page, 'trip-passes');

  await chooseTripOption(page, 'When', 'Sunday');
  await expect(page.getByText('snow or ice')).toBeVisible();
  await captureScreen(page, 'trip-icy-passes');

  await chooseTripStart(page, 'Barcellona Pozzo di Gotto');
  await expect(page.getByText('No passes nearby')).toBeVisible();
  await captureScreen(page, 'trip-no-passes');
});

test('trips: alerts', async ({ openApp, page }) => {
  await openApp({ ...TRIP_FROM_MILANO, scenario: 'trip-alerts' });
  await expect(page.getByText('Better not set off')).toBeVisible();
  await captureScreen(page, 'trip-start-alert');

  await chooseTripStart(page, 'Torino');
  await expect(page.getByTestId('destination').getByText('Orange alert').first()).toBeVisible();
  await captureScreen(page, 'trip-destination-alert');
});

test('trips: without fresh data', async ({ openApp, page, context, server }) => {
  await openApp(TRIP_FROM_MILANO);
  await expect(page.getByTestId('destination')).toHaveCount(10);

  await server.setFault('openMeteo', 'unavailable');
  await chooseTripStart(page, 'Roma');
  await expect(page.getByText('Forecast not available')).toBeVisible();
  await captureScreen(page, 'trip-error');

  await page.route('**/forecast/summaries', () => {});
  await chooseTripStart(page, 'Bari');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'trip-loading');

  await context.setOffline(true);
  await server.advanceClock(48 * 60);
  await page.reload();
  await expect(page.getByText('Old data ·')).toBeVisible();
  await captureScreen(page, 'trip-old');

  await chooseTripOption(page, 'How', 'Bike ride');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'trip-offline');
});
