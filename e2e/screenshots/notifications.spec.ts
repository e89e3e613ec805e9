import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('notification settings', async ({ openApp, page }) => {
  await openApp({ scenario: 'dry-day', path: '/notifications' });
  const allowButton = page.getByRole('button', { name: 'Allow notifications' });
  await expect(allowButton).toBeVisible();
  await captureScreen(page, 'notifications-requestable');
  await allowButton.click();
  await expect(allowButton).toBeHidden();
  await captureScreen(page, 'notifications');
});

test('notification settings: denied', async ({ openApp, page }) => {
  await openApp({ scenario: 'dry-day', path: '/notifications', pushPermission: 'denied' });
  await expect(page.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
  await captureScreen(page, 'notifications-denied');
});
