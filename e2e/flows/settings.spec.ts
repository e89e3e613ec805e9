import { renderSampleSentence } from '@copriti/core/advice';
import { expect, test } from '../support/fixtures';

test('acceptance 10: a sentence that the dialect lacks appears in German', async ({ openApp, page }) => {
  await openApp({ scenario: 'morning-frost' });

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('combobox', { name: 'Language' }).selectOption('Deutsch');
  await page.getByRole('combobox', { name: 'Dialekt' }).selectOption('Napulitano (Napoli)');
  await expect(page.getByTestId('sample-sentence')).toHaveText(
    renderSampleSentence({ language: 'it', dialectCode: 'napoli', units: 'metric' }),
  );
  await page.getByRole('tab', { name: 'Heute' }).click();

  await expect(page.getByTestId('advice-sentence')).toHaveText(/Es friert|glatt sein/);
});
