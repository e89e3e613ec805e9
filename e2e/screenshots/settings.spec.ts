import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('settings', async ({ openApp, page }) => {
  await openApp({ path: '/settings' });
  await expect(page.getByTestId('sample-sentence')).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'Try Bulgnais' }).click();
  await captureScreen(page, 'settings-dialect', { isScrolled: true });

  await page.getByRole('button', { name: 'Privacy and sources' }).click();
  await captureScreen(page, 'data');

  await page.getByRole('button', { name: 'Erase my server data' }).click();
  await captureScreen(page, 'data-erase');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('radio', { name: 'Sources' }).click();
  await captureScreen(page, 'data-sources');
  await captureScreen(page, 'data-sources-scrolled', { isScrolled: true });
});
