import { captureScreen } from '../support/captureScreen';
import { LONGEST_NAME_PLACE_ID, offsetTemperatures } from '../support/extremeValues';
import { expect, test } from '../support/fixtures';

for (const { name, offsetC, units } of [
  { name: 'cold', offsetC: -26, units: 'metric' },
  { name: 'hot', offsetC: 26, units: 'imperial' },
] as const) {
  test(`the longest town name with ${name} temperatures`, async ({ openApp, page }) => {
    await offsetTemperatures(page, offsetC);
    await openApp({ scenario: 'afternoon-rain', placeIds: [LONGEST_NAME_PLACE_ID], settings: { units } });
    await expect(page.getByTestId('advice-sentence')).toBeVisible();
    await captureScreen(page, `today-${name}`);

    await page.getByRole('button', { name: 'The week' }).click();
    await captureScreen(page, `week-${name}`);

    await page.getByTestId('week-row').getByRole('button').first().click();
    await captureScreen(page, `hourly-${name}`);
  });
}
