import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/test/renderApp';

function renderFreshInstall() {
  return renderApp({ placeIds: [], settings: { isOnboarded: false } });
}

it('switches language as soon as one is chosen', async () => {
  await renderFreshInstall();
  fireEvent.press(await screen.findByRole('radio', { name: 'Deutsch' }));
  expect(await screen.findByRole('button', { name: 'Weiter' })).toBeVisible();
});

it('leads to Today once a town is chosen', async () => {
  await renderFreshInstall();
  fireEvent.press(await screen.findByRole('button', { name: 'Next' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Napoli, NA/ }));
  expect(await screen.findByRole('heading', { name: 'Napoli' })).toBeVisible();
});

it('reports a town that could not be saved', async () => {
  const { services } = await renderFreshInstall();
  fireEvent.press(await screen.findByRole('button', { name: 'Next' }));
  await services.database.execAsync('PRAGMA query_only = ON');
  fireEvent.press(await screen.findByRole('button', { name: /^Napoli, NA/ }));
  expect(await screen.findByText('I couldn’t save that. Try again.')).toBeOnTheScreen();
});
