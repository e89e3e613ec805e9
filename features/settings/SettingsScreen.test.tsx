import { renderSampleSentence } from '@copriti/core/advice';
import { fireEvent, screen } from '@testing-library/react-native';
import { PLACE_IDS } from '@/test/placeIds';
import { advanceTime, renderApp } from '@/test/renderApp';
import { selectPickerChoice } from '@/test/selectPickerChoice';

it('changes the language at once', async () => {
  await renderApp({ initialUrl: '/settings' });
  await selectPickerChoice('Language', 'Deutsch');
  expect(screen.getByRole('button', { name: 'Sprache, Deutsch' })).toBeVisible();
});

it.each([
  ['Napulitano (Napoli)', 'napoli'],
  ['None', null],
] as const)('shows the sample sentence for the dialect %s', async (label, dialectCode) => {
  await renderApp({ initialUrl: '/settings', settings: { dialectCode: 'roma' } });
  await selectPickerChoice('Dialect', label);
  expect(
    screen.getByText(renderSampleSentence({ language: 'en', dialectCode, units: 'metric' })),
  ).toBeVisible();
});

it('suggests the dialect of the user’s town', async () => {
  const { services } = await renderApp({ initialUrl: '/settings', placeIds: [PLACE_IDS.genova] });
  fireEvent.press(await screen.findByRole('button', { name: 'Try Zeneize (Genova)' }));
  await advanceTime(0);
  expect(services.settingsStore.getSettings().dialectCode).toBe('genova');
});

it('applies imperial units to Today', async () => {
  await renderApp({ initialUrl: '/settings' });
  await selectPickerChoice('Units', '°F, mph');
  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));
  expect(await screen.findByLabelText(/^Wind, .*mph/)).toBeVisible();
});

it.each([
  ['Dark', 'dark'],
  ['Same as the phone', 'unspecified'],
])('passes the theme "%s" on to native controls', async (label, expectedScheme) => {
  const { services } = await renderApp({ initialUrl: '/settings', settings: { theme: 'light' } });
  await selectPickerChoice('Theme', label);
  expect(services.appearance.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('shows the accuracy address as selectable text', async () => {
  await renderApp({ initialUrl: '/settings' });
  expect(await screen.findByText('http://api.test/accuracy')).toHaveProp('selectable', true);
});
