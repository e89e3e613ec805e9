import { expect, test } from '../support/fixtures';

const MESSAGE = 'Cara nonna, aggiungi i pollini 🌼';

test('acceptance 11: feedback sent offline is queued, and sent on reconnect', async ({
  openApp,
  page,
  context,
  server,
}) => {
  await openApp({ scenario: 'feedback', path: '/feedback' });
  await page.getByRole('textbox', { name: 'Message' }).fill(MESSAGE);

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Message queued')).toBeVisible();
  await expect(page.getByLabel(`Queued: ${MESSAGE}`)).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByLabel(`, Sent: ${MESSAGE}`)).toBeVisible();

  await server.runJobs();
  await expect
    .poll(async () => (await fetch(`${server.url}/dev/mails`)).json())
    .toMatchObject([{ text: expect.stringContaining(MESSAGE) }]);
});

test('a draft survives a restart', async ({ openApp, page }) => {
  await openApp({ scenario: 'feedback', path: '/feedback' });
  await page.getByRole('textbox', { name: 'Message' }).fill(MESSAGE);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('advice-sentence')).toBeVisible();

  await page.goto(new URL('/feedback', page.url()).href);

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(MESSAGE);
});

test('a request that times out leaves the message queued', async ({ openApp, page, server }) => {
  await page.route(`${server.url}/feedback`, () => {});
  await openApp({ scenario: 'feedback', path: '/feedback' });
  await page.getByRole('textbox', { name: 'Message' }).fill(MESSAGE);
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByLabel(`Sending: ${MESSAGE}`)).toBeVisible();
  await expect(page.getByText('Message queued')).toBeVisible();
});
