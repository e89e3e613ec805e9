import { PLACE_IDS } from '@/test/placeIds';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const SITE_PATH = '/site/peak-corno-grande';

test('mountain: sites', async ({ openApp, page }) => {
  await openApp({ path: '/mountain', placeIds: [PLACE_IDS.trento, 'peak-corno-grande'] });
  await expect(page.getByRole('button', { name: /Corno Grande.*°/ })).toBeVisible();
  await captureScreen(page, 'sites');

  await page.getByRole('searchbox').fill('sella');
  await expect(page.getByText('Passo Sella', { exact: true })).toBeVisible();
  await captureScreen(page, 'sites-search');
  await page.getByRole('searchbox').fill('everest');
  await captureScreen(page, 'sites-no-results');

  await page.getByRole('searchbox').fill('quintino sella');
  await page.getByRole('button', { name: 'Rifugio Quintino Sella al Felik' }).click();
  await expect(page.getByLabel('Trail, Icy')).toBeVisible();
  await captureScreen(page, 'site-winter');
});

test('mountain: a week of verdicts', async ({ openApp, page }) => {
  await openApp({ scenario: 'mountain-storm', path: SITE_PATH });
  await expect(page.getByLabel('Be back by 13:00')).toBeVisible();
  await captureScreen(page, 'site-storm');

  for (const [weekday, name] of [
    ['Fri', 'fine'],
    ['Sat', 'wind'],
    ['Sun', 'rain'],
  ]) {
    await page.getByRole('radio', { name: weekday }).click();
    await captureScreen(page, `site-${name}`);
  }
  await captureScreen(page, 'site-scrolled', { isScrolled: true });
});

test('mountain: offline with an ageing cache', async ({ openApp, page, context, server }) => {
  await openApp({ scenario: 'mountain-storm', path: SITE_PATH });
  await expect(page.getByLabel('Be back by 13:00')).toBeVisible();
  await context.setOffline(true);

  for (const [name, elapsedMinutes, heading] of [
    ['return-past', 320, 'Go down now'],
    ['old', 19 * 60, 'I can’t say'],
    ['expired', 7 * 24 * 60, 'No connection'],
  ] as const) {
    await server.advanceClock(elapsedMinutes);
    await page.reload();
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, `site-${name}`);
  }
});

test('mountain: loading, then an error', async ({ openApp, page }) => {
  await page.route(/forecast(\?|\/summaries)/, () => {});
  await openApp({ path: '/mountain', placeIds: [PLACE_IDS.trento] });
  await page.getByRole('button', { name: /^Paganella/ }).click();
  await captureScreen(page, 'site-loading');
  await expect(page.getByRole('heading', { name: 'Forecast not available' })).toBeVisible();
  await captureScreen(page, 'site-error');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'sites-error');
});
