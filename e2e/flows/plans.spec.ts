import { PLACE_IDS } from '@/test/placeIds';
import { expect, test } from '../support/fixtures';

test('acceptance 7: stargazing under 10% night cloud is good, after sunset', async ({ openApp, page }) => {
  await openApp({ scenario: 'clear-night' });
  const sunsetText = await page.getByLabel(/^Sunset, /).innerText();
  await page.getByRole('tab', { name: 'Plans' }).click();
  await page.getByRole('button', { name: /^Stargazing/ }).click();

  const headline = page.getByTestId('plan-headline');
  await expect(headline).toContainText(/Good\s*Tonight/);
  const getFirstHour = (text: string) => Number(text.match(/(\d+):\d\d/)?.[1]);
  expect(getFirstHour(await headline.innerText())).toBeGreaterThan(getFirstHour(sunsetText));
});

test('a saved plan and its reminder survive a restart', async ({ openApp, page }) => {
  await openApp({ path: `/activity/laundry?placeId=${PLACE_IDS.bologna}` });
  await page.getByRole('button', { name: 'Save and remind me' }).click();
  await expect(page.getByText(/^Saturday at \d\d:00$/)).toBeVisible();

  await page.reload();
  await expect(page.getByRole('switch', { name: 'Reminder' })).toBeChecked();
});
