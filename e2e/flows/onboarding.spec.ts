import { expect, test } from '../support/fixtures';

test('acceptance 1: with location refused, a searched town gets Today and Week', async ({
  openApp,
  page,
}) => {
  await openApp({ scenario: 'dry-day', isFreshInstall: true, position: 'denied' });

  for (const name of ['Next', 'Next', 'Use my location', 'Not now']) {
    await page.getByRole('button', { name }).click();
  }
  await page.getByRole('searchbox').fill('Bologna');
  await page.getByRole('button', { name: /^Bologna, BO/ }).click();

  await expect(page.getByRole('heading', { name: 'Bologna' })).toBeVisible();
  await expect(page.getByLabel('Umbrella:')).toBeVisible();
  await expect(page.getByLabel('What to wear:')).toBeVisible();
  await page.getByRole('button', { name: 'The week' }).click();
  await expect(page.getByTestId('week-row')).toHaveCount(7);
});
