import type { Page } from '@playwright/test';
import { PLACE_IDS } from '@/test/placeIds';

export const TRIP_FROM_MILANO = {
  scenario: 'sunny-trip',
  path: '/plans?view=trip',
  placeIds: [PLACE_IDS.milano],
};

export async function chooseTripOption(page: Page, fieldLabel: 'When' | 'How', optionName: string) {
  await page.getByRole('button', { name: `${fieldLabel}, ` }).click();
  await page.getByRole('radio', { name: optionName }).click();
}

/** Searches the start chooser for `townName` and returns its row. */
export async function findTripStartRow(page: Page, townName: string) {
  await page.getByRole('button', { name: 'From, ' }).click();
  const chooser = page.getByRole('dialog');
  await chooser.getByRole('searchbox').fill(townName);
  const row = chooser.getByRole('button', { name: new RegExp(`^${townName}, `) });
  await row.waitFor();
  return row;
}

export async function chooseTripStart(page: Page, townName: string) {
  await (await findTripStartRow(page, townName)).click();
}
