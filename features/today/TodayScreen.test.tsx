import { createForecast, type ForecastOptions, getTestTime } from '@copriti/core/testing';
import { HOUR_MS } from '@copriti/core/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '@/test/renderApp';

const RAIN = { precipProb: 60, precipMm: 1, weatherCode: 61 };

function renderToday(overrideHour: ForecastOptions['overrideHour'], now = getTestTime('08:00')) {
  return renderApp({
    now,
    routes: { 'GET /forecast': () => createForecast({ overrideHour, fetchedAt: now }) },
  });
}

it('names the hours of the rain on the umbrella card', async () => {
  await renderToday(({ hourOfDay }) => (hourOfDay === 15 ? RAIN : undefined));
  expect(await screen.findByLabelText('Umbrella: Yes, 15:00 to 16:00')).toBeVisible();
});

it('says in the sentence when the rain starts', async () => {
  await renderToday(({ hourOfDay }) => (hourOfDay === 15 ? RAIN : undefined));
  expect(await screen.findByTestId('advice-sentence')).toHaveTextContent(/three/i);
});

it('shows the longest dry window', async () => {
  await renderToday(({ hourOfDay }) => (hourOfDay === 10 ? RAIN : undefined));
  expect(await screen.findByLabelText('To go out and stay dry, 11:00 to 22:00')).toBeVisible();
});

it('adds a windproof layer at gusts of 40 km/h', async () => {
  await renderToday(() => ({ gustKmh: 40 }));
  expect(await screen.findByLabelText('What to wear: Cardigan, and a windproof layer')).toBeVisible();
});

it('describes tomorrow from 22:00', async () => {
  await renderToday(({ dayIndex }) => (dayIndex === 1 ? RAIN : undefined), getTestTime('22:00'));
  expect(await screen.findByLabelText(/^Umbrella tomorrow: Yes/)).toBeVisible();
});

it('drops the umbrella once the rain has passed while the app is open', async () => {
  await renderToday(({ hourOfDay }) => (hourOfDay === 8 ? RAIN : undefined));
  await screen.findByLabelText(/^Umbrella: Yes/);
  await advanceTime(HOUR_MS);
  expect(screen.getByLabelText(/^Umbrella: No/)).toBeVisible();
});

it('asks for a town when there is none', async () => {
  await renderApp({ placeIds: [] });
  expect(await screen.findByText('Add your town')).toBeVisible();
});

it('selects a searched town once it is saved', async () => {
  const { services } = await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Search' }));
  fireEvent.changeText(await screen.findByLabelText('Search for a town'), ' LECCE');
  fireEvent.press(await screen.findByRole('button', { name: /^Lecce, LE/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Save to my places' }));
  await screen.findByRole('button', { name: 'Search' });
  expect(services.settingsStore.getSettings().selectedPlaceId).toBe('075035');
});
