import { PLACE_IDS } from '@/test/placeIds';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const NEAR_TRENTO = { path: '/mountain?view=snow', placeIds: [PLACE_IDS.trento] };

test('snow: winter', async ({ openApp, page }) => {
  await openApp({ scenario: 'fresh-snow', ...NEAR_TRENTO });
  await expect(page.getByText('Saturday has fresh snow and sun')).toBeVisible();
  await captureScreen(page, 'snow');
  await captureScreen(page, 'snow-scrolled', { isScrolled: true });

  await page.getByRole('button', { name: 'Search for a ski area' }).click();
  await captureScreen(page, 'snow-search');
  await page.getByRole('button', { name: 'Madonna di Campiglio' }).click();
  await expect(page.getByLabel('Fresh, last 24 hours')).toBeVisible();
  await captureScreen(page, 'ski-area');
  await captureScreen(page, 'ski-area-scrolled', { isScrolled: true });
});

test('snow: summer, then offline with an old cache', async ({ openApp, page, context, server }) => {
  await openApp({ scenario: 'summer-heat', ...NEAR_TRENTO });
  await expect(page.getByText('No snow for now')).toBeVisible();
  await captureScreen(page, 'snow-summer');

  await context.setOffline(true);
  await server.advanceClock(24 * 60);
  await page.reload();
  await expect(page.getByText('This forecast is old')).toBeVisible();
  await captureScreen(page, 'snow-old');
});

test('snow: loading, then offline', async ({ openApp, page, context }) => {
  await page.route('**/forecast?*', () => {});
  await openApp(NEAR_TRENTO);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'snow-loading');

  await context.setOffline(true);
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'snow-offline');
});

test('snow: the push toggle', async ({ openApp, page }) => {
  await openApp({ ...NEAR_TRENTO, path: '/notifications' });
  await page.getByRole('switch', { name: 'Fresh snow' }).click();
  await page.getByRole('button', { name: 'Madonna di Campiglio' }).click();
  await captureScreen(page, 'notifications-fresh-snow', { isScrolled: true });
});
