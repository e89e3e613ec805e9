import { PLACE_IDS } from '@/test/placeIds';
import { expect, test } from '../support/fixtures';

test('acceptance 12: the only place cannot be deleted while follow me is off', async ({ openApp, page }) => {
  await openApp({ scenario: 'dry-day' });

  await page.getByRole('button', { name: 'My places' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: 'Delete Bologna' }).click();

  await expect(page.getByText('Add another town first, or turn on Follow me.')).toBeVisible();
  await page.getByRole('button', { name: 'All right' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByTestId('town-row')).toHaveText([/^Bologna/]);
});

test('an added, renamed and moved town is the first one after a restart', async ({ openApp, page }) => {
  await openApp({ scenario: 'dry-day', path: '/places' });

  await page.getByRole('searchbox').fill('bozen');
  await page.getByRole('button', { name: /^Bolzano, BZ/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: 'Move Bolzano up' }).click();
  await page.getByRole('button', { name: 'Rename Bolzano' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Casa');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Rename Casa' })).toBeVisible();
  await page.reload();

  await expect(page.getByTestId('town-row')).toHaveText([/^Casa/, /^Bologna/]);
});

test('dragging a handle reorders the towns', async ({ openApp, page }) => {
  const { bologna, lecce, bolzano } = PLACE_IDS;
  await openApp({ scenario: 'dry-day', path: '/places', placeIds: [bologna, lecce, bolzano] });
  await expect(page.getByTestId('town-row').filter({ hasText: '°' })).toHaveCount(3);

  const handles = page.getByTestId('drag-handle');
  await handles.first().dragTo(handles.last(), { steps: 60 });

  await expect(page.getByTestId('town-row')).toHaveText([/^Lecce/, /^Bolzano/, /^Bologna/]);
});
