import { expect, test } from '../support/fixtures';
import { listClippedTexts } from '../support/listClippedTexts';
import { applyVariant, VARIANTS } from '../support/variants';

test.describe('at font scale 2, in German, 360 wide, with an orange alert', () => {
  test.beforeEach(async ({ openApp, page }) => {
    await openApp({ scenario: 'orange-alert' });
    await expect(page.getByTestId('advice-sentence')).toContainText(/orange/i);
    await applyVariant(page, VARIANTS['large-text']);
    await expect(page.getByTestId('alert-banner').getByText('Warnstufe Orange')).toHaveCSS(
      'font-size',
      '32px',
    );
  });

  test('Today clips no text', async ({ page }) => {
    expect(await listClippedTexts(page)).toEqual([]);
  });

  test('Alert detail clips no text', async ({ page }) => {
    await page.getByTestId('alert-banner').click();
    await expect(page.getByText('Herausgegeben von')).toBeVisible();
    expect(await listClippedTexts(page)).toEqual([]);
  });
});
