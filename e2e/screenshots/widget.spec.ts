import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('widget: Android, with an ageing forecast', async ({ openApp, page, context, server }) => {
  await openApp({ path: '/widget', scenario: 'afternoon-rain', widgetPlatform: 'android' });
  const preview = page.getByTestId('widget-preview');
  await expect(preview).toContainText('Updated');
  await captureScreen(page, 'widget');
  await context.setOffline(true);

  for (const { name, elapsedDays, expectedText } of [
    { name: 'old', elapsedDays: 1, expectedText: 'Old data' },
    { name: 'expired', elapsedDays: 7, expectedText: 'Open the app' },
  ]) {
    await server.advanceClock(elapsedDays * 24 * 60);
    await page.reload();
    await expect(preview).toContainText(expectedText);
    await captureScreen(page, `widget-${name}`);
  }
});

for (const { name, expectedText, ...options } of [
  { name: 'night', scenario: 'winter-night', expectedText: 'Updated' },
  { name: 'alert', scenario: 'orange-alert', expectedText: /orange/i },
  { name: 'long-name', placeIds: ['068038'], expectedText: 'San Valentino' },
  { name: 'no-town', placeIds: [], expectedText: 'choose a town' },
]) {
  test(`widget: iOS, ${name}`, async ({ openApp, page }) => {
    await openApp({ path: '/widget', ...options });
    await expect(page.getByTestId('widget-preview')).toContainText(expectedText);
    await captureScreen(page, `widget-${name}`);
  });
}

test('widget: loading', async ({ openApp, page }) => {
  await page.route('**/forecast?*', () => {});
  await openApp({ path: '/widget' });
  await expect(page.getByText('How to add it')).toBeVisible();
  await captureScreen(page, 'widget-loading');
});

test.describe(() => {
  test.use({ deviceScaleFactor: 2 });

  test('widget: the source of assets/widget/picker-preview.png', async ({ openApp, page }) => {
    await openApp({ path: '/widget', scenario: 'afternoon-rain', settings: { language: 'it' } });
    await page.getByTestId('widget-preview').screenshot({
      path: 'screenshots/picker-preview.png',
      omitBackground: true,
      style: ':has([data-testid="widget-preview"]) { background: none !important }',
    });
  });
});
