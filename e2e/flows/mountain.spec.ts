import { PLACE_IDS } from '@/test/placeIds';
import { expect, test } from '../support/fixtures';

for (const { name, elevationM } of [
  { name: 'Rifugio Kostner', elevationM: 2500 },
  { name: 'Corno Grande', elevationM: 2912 },
]) {
  test(`acceptance 8: at ${elevationM} m, a storm at 14:00 means back by 13:00`, async ({
    openApp,
    page,
    server,
  }) => {
    await openApp({ scenario: 'mountain-storm', path: '/mountain' });

    await page.getByRole('searchbox').fill(name);
    await page.getByRole('button', { name }).click();

    await expect(page.getByText('Thunderstorm from 14:00')).toBeVisible();
    await expect(page.getByLabel('Be back by 13:00')).toBeVisible();
    expect(await server.listRequestUrls('openMeteo')).toContainEqual(
      expect.stringContaining(`&elevation=${elevationM}&`),
    );
  });
}

test('Snow leads from a nearby ski area to the hours of its best day', async ({ openApp, page }) => {
  await openApp({ scenario: 'fresh-snow', path: '/mountain', placeIds: [PLACE_IDS.trento] });

  await page.getByRole('radio', { name: 'Snow' }).click();
  await page.getByRole('button', { name: /Paganella.*\+24\scm fresh/ }).click();
  await page.getByRole('button', { name: /^Best day, Saturday/ }).click();

  await expect(page).toHaveURL(/hours\?date=2027-02-13/);
});
