import { renderSampleSentence } from '@copriti/core/advice';
import { fireEvent, screen } from '@testing-library/react-native';
import type { TestDeviceOptions } from '@/test/createTestDevice';
import { pressButtons } from '@/test/pressButtons';
import { renderApp } from '@/test/renderApp';

function renderFreshInstall(position?: TestDeviceOptions['position']) {
  return renderApp({ placeIds: [], settings: { isOnboarded: false }, position });
}

async function renderTownStep(position?: TestDeviceOptions['position']) {
  const device = await renderFreshInstall(position);
  await pressButtons('Next', 'Next', 'Use my location', 'Not now');
  return device;
}

it('switches language as soon as one is chosen', async () => {
  await renderFreshInstall();
  fireEvent.press(await screen.findByRole('radio', { name: 'Deutsch' }));
  expect(await screen.findByRole('button', { name: 'Weiter' })).toBeVisible();
});

it('shows the sample sentence in the chosen dialect', async () => {
  await renderFreshInstall();
  await pressButtons('Next');
  fireEvent.press(screen.getByRole('radio', { name: 'Roma' }));
  const expectedSentence = renderSampleSentence({ language: 'en', dialectCode: 'roma', units: 'metric' });
  expect(await screen.findByText(expectedSentence)).toBeVisible();
});

describe("with the town's dialect chosen", () => {
  async function completeWithTown(townName: string) {
    const device = await renderFreshInstall();
    await pressButtons('Next');
    fireEvent.press(screen.getByRole('radio', { name: 'My town’s own' }));
    await pressButtons('Next', 'I’ll choose a town', 'Not now');
    fireEvent.changeText(screen.getByRole('searchbox'), townName);
    await pressButtons(new RegExp(`^${townName}, `));
    await screen.findByRole('heading', { name: townName });
    return device;
  }

  it('sets the dialect of the first town', async () => {
    const { services } = await completeWithTown('Pozzuoli');
    expect(services.settingsStore.getSettings().dialectCode).toBe('napoli');
  });

  it('says so when the town has no dialect', async () => {
    await completeWithTown('Aosta');
    expect(screen.getByText('I don’t know that dialect yet, love.')).toBeOnTheScreen();
  });
});

it('leads to Today for the current position without a saved town', async () => {
  await renderTownStep();
  await pressButtons('Just follow me');
  expect(await screen.findByRole('heading', { name: 'Casalecchio di Reno' })).toBeVisible();
});

it.each(['denied', 'pending', 'unavailable', { lat: 43.703, lon: 7.266 }] as const)(
  'requires a town when the position is %j',
  async (position) => {
    await renderTownStep(position);
    expect(screen.getByRole('heading', { name: 'Where are you staying, love?' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Just follow me' })).toBeNull();
  },
);

it('leads to Today for the chosen town', async () => {
  await renderTownStep();
  await pressButtons(/^Napoli, NA/);
  expect(await screen.findByRole('heading', { name: 'Napoli' })).toBeVisible();
});

it('reports a town that could not be saved', async () => {
  const { services } = await renderTownStep('denied');
  await services.database.execAsync('PRAGMA query_only = ON');
  await pressButtons(/^Napoli, NA/);
  expect(await screen.findByText('I couldn’t save that. Try again.')).toBeOnTheScreen();
});
