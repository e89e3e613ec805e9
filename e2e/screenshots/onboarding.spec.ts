import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('onboarding', async ({ openApp, page }) => {
  await openApp({ scenario: 'dry-day', isFreshInstall: true });
  await expect(page.getByText('Copriti!')).toBeVisible();
  await captureScreen(page, 'onboarding-language');

  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('radio', { name: 'Napoli' }).click();
  await captureScreen(page, 'onboarding-dialect');

  await page.getByRole('button', { name: 'Next' }).click();
  await captureScreen(page, 'onboarding-location');

  await page.getByRole('button', { name: 'I’ll choose a town' }).click();
  await captureScreen(page, 'onboarding-notifications');

  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByText('Roma', { exact: true })).toBeVisible();
  await captureScreen(page, 'onboarding-town');

  await page.getByRole('searchbox').fill('Springfield');
  await expect(page.getByText('I don’t know that one')).toBeVisible();
  await captureScreen(page, 'onboarding-town-no-results');

  for (const name of ['Back', 'Back', 'Use my location', 'Not now']) {
    await page.getByRole('button', { name }).click();
  }
  await expect(page.getByText('Just follow me')).toBeVisible();
  await captureScreen(page, 'onboarding-town-located');
});
