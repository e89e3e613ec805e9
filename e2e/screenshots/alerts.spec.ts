import { PLACE_IDS } from '@/test/placeIds';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('alerts: one alert', async ({ openApp, page }) => {
  await openApp({ scenario: 'orange-alert' });
  await expect(page.getByTestId('advice-sentence')).toBeVisible();
  await captureScreen(page, 'alerts-today');

  await page.getByTestId('alert-banner').click();
  await captureScreen(page, 'alert-detail');
  await captureScreen(page, 'alert-detail-scrolled', { isScrolled: true });
});

test('alerts: several alerts', async ({ openApp, page, context }) => {
  await openApp({ scenario: 'several-alerts' });
  await expect(page.getByTestId('advice-sentence')).toBeVisible();
  await captureScreen(page, 'alerts-today-several');

  await page.getByTestId('alert-banner').click();
  await context.setOffline(true);
  await captureScreen(page, 'alerts-list-offline');

  await page.getByRole('button', { name: /^Orange warning/ }).click();
  await captureScreen(page, 'alerts-warning');
  await captureScreen(page, 'alerts-warning-scrolled', { isScrolled: true });
});

test('alerts: loading', async ({ openApp, page }) => {
  await page.route('**/alerts?*', () => {});
  await openApp({ scenario: 'dry-day', path: `/place/${PLACE_IDS.bologna}/alerts` });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'alerts-loading');
});

test('alerts: unchecked, then none', async ({ openApp, page, server }) => {
  await openApp({ scenario: 'alerts-outage', path: `/place/${PLACE_IDS.bologna}/alerts` });
  await expect(page.getByRole('heading', { name: 'Alerts could not be checked' })).toBeVisible();
  await captureScreen(page, 'alerts-unchecked');

  await server.setFault('bulletin', 'none');
  await server.runJobs();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('heading', { name: /^Wind, snow/ })).toBeVisible();
  await captureScreen(page, 'alerts-warnings-unchecked');

  await server.setFault('meteoalarm', 'none');
  await server.runJobs();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No alerts')).toBeVisible();
  await captureScreen(page, 'alerts-none');
});
