import { PLACE_IDS } from '@/test/placeIds';
import { captureScreen } from '../support/captureScreen';
import { LONGEST_NAME_PLACE_ID } from '../support/extremeValues';
import { expect, test } from '../support/fixtures';

test('places', async ({ openApp, page, context }) => {
  const { bologna, lecce, bolzano } = PLACE_IDS;
  await openApp({ path: '/places', placeIds: [bologna, lecce, bolzano, LONGEST_NAME_PLACE_ID] });
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: 'Rename Bologna' }).click();
  await captureScreen(page, 'places-rename');

  await page.getByRole('textbox', { name: 'Name' }).fill('Casa');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'places-edit');

  await page.getByRole('button', { name: 'Delete Lecce' }).click();
  await captureScreen(page, 'places-delete');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('switch').click();
  await expect(page.getByTestId('town-row').filter({ hasText: '°' })).toHaveCount(5);
  await captureScreen(page, 'places');

  await context.setOffline(true);
  await page.getByRole('searchbox').fill('castro');
  await captureScreen(page, 'places-search');

  await page.getByRole('button', { name: /^Castro, LE/ }).click();
  await captureScreen(page, 'places-offline', { isScrolled: true });
});

test('places outside Italy', async ({ openApp, page }) => {
  await openApp({ placeIds: [], settings: { followMe: true }, position: { lat: 46.004, lon: 8.951 } });
  await expect(page.getByText('You’re outside Italy')).toBeVisible();
  await captureScreen(page, 'today-outside-italy');

  await page.getByRole('button', { name: 'My places' }).click();
  await captureScreen(page, 'places-empty');

  await page.getByRole('switch').click();
  await captureScreen(page, 'places-choose-town');
});

test('places with location refused', async ({ openApp, page }) => {
  await openApp({ path: '/places', position: 'denied' });
  await page.getByRole('switch').click();
  await captureScreen(page, 'places-location-refused');

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: 'Delete Bologna' }).click();
  await captureScreen(page, 'places-delete-blocked');
});

test('search', async ({ openApp, page }) => {
  await openApp({ scenario: 'dry-day', placeIds: [] });
  await expect(page.getByText('Add your town')).toBeVisible();
  await captureScreen(page, 'today-no-town');

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill('san valentino');
  const townRow = page.getByRole('button', { name: /^San Valentino in Abruzzo/ });
  await expect(townRow).toBeVisible();
  await captureScreen(page, 'search');

  await townRow.click();
  await expect(page.getByTestId('advice-sentence')).toBeVisible();
  await captureScreen(page, 'today-unsaved-town');
});

test('the first fix', async ({ openApp, page }) => {
  await openApp({ placeIds: [], settings: { followMe: true }, position: 'pending' });
  await expect(page.getByText('Looking for you…')).toBeVisible();
  await captureScreen(page, 'today-locating');
});
