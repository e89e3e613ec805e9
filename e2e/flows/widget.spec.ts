import { expect, test } from '../support/fixtures';

const LONGEST_SENTENCE =
  'Morgen Nachmittag kommen schwere Gewitter mit Sturmböen. Wäsche hereinholen, Fensterläden schließen!';

test('the widget has room for a German sentence of 100 characters beside the umbrella', async ({
  openApp,
  page,
}) => {
  await openApp({ path: '/widget', scenario: 'orange-alert', settings: { language: 'de' } });
  // An alert's sentence is long enough to have the smallest font size.
  const sentence = page.getByTestId('widget-preview').getByText(/Orange/);

  const overflowPx = await sentence.evaluate((element, text) => {
    element.textContent = text;
    const row = element.parentElement!.parentElement!;
    return element.scrollHeight - Math.min(element.clientHeight, row.clientHeight);
  }, LONGEST_SENTENCE);

  expect(LONGEST_SENTENCE).toHaveLength(100);
  expect(overflowPx).toBe(0);
});
