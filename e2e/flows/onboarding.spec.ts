import { expect, test } from '../support/fixtures';

test('acceptance 1: a fresh install reaches Today for the searched town', async ({ openApp, page }) => {
  await openApp({ scenario: 'dry-day', isFreshInstall: true });

  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('searchbox').fill('Bologna');
  await page.getByRole('button', { name: /^Bologna, BO/ }).click();

  await expect(page.getByRole('heading', { name: 'Bologna' })).toBeVisible();
  await expect(page.getByLabel('Umbrella:')).toBeVisible();
  await expect(page.getByLabel('What to wear:')).toBeVisible();
});
