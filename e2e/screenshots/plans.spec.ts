import type { Page } from '@playwright/test';
import { PLACE_IDS } from '@/test/placeIds';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const LAUNDRY_PATH = `/activity/laundry?placeId=${PLACE_IDS.bologna}`;

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

test('plans: list, search and results', async ({ openApp, page }) => {
  await openApp({ path: '/plans' });
  await expect(page.getByText('Today in Bologna')).toBeVisible();
  await captureScreen(page, 'plans');
  await captureScreen(page, 'plans-scrolled', { isScrolled: true });

  await page.getByRole('searchbox').fill('uncinetto');
  await captureScreen(page, 'plans-no-match');
  for (const { name, query, activity } of [
    { name: 'good', query: 'panni', activity: /^Laundry/ },
    { name: 'night', query: 'stars', activity: /^Stargazing/ },
    { name: 'fair', query: 'trip today', activity: /^Day trip/ },
    { name: 'no', query: 'sunset today', activity: /^Sunset/ },
  ]) {
    await page.getByRole('searchbox').fill(query);
    await pressButton(page, activity);
    await captureScreen(page, `plan-${name}`);
    await pressButton(page, 'Back');
  }
});

test('plans: saved, offline and ended', async ({ openApp, page, context, server }) => {
  await openApp({ path: '/saved-plans' });
  await expect(page.getByText('Nothing planned yet')).toBeVisible();
  await captureScreen(page, 'saved-plans-empty');

  await pressButton(page, 'Pick an activity');
  for (const query of ['Cycling today', 'Beach', 'Sunset', 'Laundry']) {
    await page.getByRole('searchbox').fill(query);
    await pressButton(page, `${query.replace(' today', '')},`);
    await pressButton(page, /^Save (and remind me|it anyway)/);
    await expect(page.getByRole('switch', { name: 'Reminder' })).toBeVisible();
    await page.goBack();
  }
  await pressButton(page, 'Saved plans');
  await context.setOffline(true);
  await server.advanceClock(24 * 60);
  await page.reload();
  await expect(page.getByText(/ended 18 March/)).toBeVisible();
  await captureScreen(page, 'saved-plans');
  await pressButton(page, /^Laundry/);
  await captureScreen(page, 'plan-saved-old');
});

test('plans: ruled out by an alert', async ({ openApp, page }) => {
  await openApp({ scenario: 'orange-alert', path: '/plans' });
  await expect(page.getByTestId('alert-banner')).toBeVisible();
  await captureScreen(page, 'plans-alert');

  await page.getByRole('searchbox').fill('hiking today');
  await pressButton(page, /^Hiking/);
  await expect(page.getByTestId('plan-headline')).toBeVisible();
  await captureScreen(page, 'plan-alert');
});

test('plans: the place chooser and a long name', async ({ openApp, page }) => {
  await openApp({ path: LAUNDRY_PATH });
  await pressButton(page, 'Where, ');
  await captureScreen(page, 'plan-place');
  await page.getByRole('searchbox').fill('san valentino in abruzzo');
  await pressButton(page, /^San Valentino/);
  await expect(page.getByTestId('plan-headline')).toBeVisible();
  await captureScreen(page, 'plan-long-name');
});

test('plans, sites and radar: no town', async ({ openApp, page }) => {
  await openApp({ path: '/plans', placeIds: [] });
  for (const [tabName, screenName] of Object.entries({ Plans: 'plans', Mountain: 'sites', Map: 'radar' })) {
    await page.getByRole('tab', { name: tabName }).click();
    await captureScreen(page, `${screenName}-no-town`);
  }
});

test('plans: suggestions and the Friday toggle', async ({ openApp, page }) => {
  await openApp({ path: `/place/${PLACE_IDS.bologna}/week`, pushPermission: 'granted' });
  await expect(page.getByLabel(/^Worth doing/).first()).toBeVisible();
  await captureScreen(page, 'week-suggestions');

  await pressButton(page, 'Back');
  await page.getByLabel(/^Today I’d suggest/).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'today-suggestion');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Notifications/);
  await page.getByRole('switch', { name: 'Saturday outing' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Roma,/ })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'notifications-outing');
});

test('plans: reminder without permission', async ({ openApp, page }) => {
  await openApp({ path: LAUNDRY_PATH, pushPermission: 'denied' });
  await pressButton(page, 'Save and remind me');
  await expect(page.getByText('Your plan is saved all the same')).toBeVisible();
  await expect(page.getByText('Plan saved')).toBeHidden();
  await captureScreen(page, 'plan-no-permission');
});

for (const [name, path] of Object.entries({ plans: '/plans', plan: LAUNDRY_PATH })) {
  test(`${name}: loading, then an error`, async ({ openApp, page }) => {
    await page.route('**/forecast?*', () => {});
    await openApp({ path });
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `${name}-loading`);
    await expect(page.getByRole('heading', { name: 'Forecast not available' })).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}
