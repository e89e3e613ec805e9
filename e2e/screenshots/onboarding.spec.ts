import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('onboarding', async ({ openApp, page }) => {
  await openApp({ scenario: 'dry-day', isFreshInstall: true });
  await expect(page.getByText('Copriti!')).toBeVisible();
  await captureScreen(page, 'onboarding-language');

  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByText('Roma', { exact: true })).toBeVisible();
  await captureScreen(page, 'onboarding-town');

  await page.getByRole('searchbox').fill('Springfield');
  await expect(page.getByText('I don’t know that one')).toBeVisible();
  await captureScreen(page, 'onboarding-town-no-results');
});
