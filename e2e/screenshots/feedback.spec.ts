import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

async function sendMessage(page: Page, message: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(message);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('feedback: form', async ({ openApp, page }) => {
  await openApp({ scenario: 'feedback', path: '/feedback' });
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await captureScreen(page, 'feedback');

  await page.getByRole('textbox', { name: 'E-mail' }).fill('maria@');
  await sendMessage(page, 'Ciao');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen(page, 'feedback-errors');
});

test('feedback: statuses', async ({ openApp, page, context, server }) => {
  await openApp({ scenario: 'feedback', path: '/feedback' });
  await sendMessage(page, 'Cara nonna, mi piacerebbe sapere anche quanti pollini ci sono in giro.');
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();

  await page.route(`${server.url}/feedback`, (route) => route.fulfill({ status: 503 }));
  await page.getByRole('combobox').selectOption('A problem');
  await sendMessage(page, 'Il radar resta fermo quando torno indietro.');
  await expect(async () => {
    await context.setOffline(true);
    await context.setOffline(false);
    await expect(page.getByText('Not sent')).toBeVisible({ timeout: 1000 });
  }).toPass();

  await context.setOffline(true);
  await sendMessage(page, 'A Bobbio oggi pioveva, ma tu dicevi sole.');
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  await captureScreen(page, 'feedback-queued');
  await captureScreen(page, 'feedback-statuses', { isScrolled: true });
});
