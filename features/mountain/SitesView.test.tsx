import { createForecast, createHour, getTestTime } from '@copriti/core/testing';
import { toIsoInstant } from '@copriti/core/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PLACE_IDS } from '@/test/placeIds';
import { renderApp } from '@/test/renderApp';

function renderSites(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({
    initialUrl: '/mountain',
    placeIds: [PLACE_IDS.trento, 'peak-corno-grande'],
    ...options,
  });
}

async function enterQuery(query: string) {
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
}

it('lists saved and nearby sites when the weather cannot be loaded', async () => {
  await renderSites();
  expect(
    await screen.findByRole('button', { name: /^Corno Grande, Peak · 2,912 m · Gran Sasso/ }),
  ).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Near Trento' })).toBeVisible();
  expect(await screen.findByText('Forecast not available')).toBeVisible();
});

it('shows the weather of listed sites without requesting a full forecast', async () => {
  const time = toIsoInstant(getTestTime('08:00'));
  const summary = { fetchedAt: time, hours: [createHour({ time, tempC: -4 })], days: [] };
  const getForecast = jest.fn(() => createForecast());
  await renderSites({
    routes: { 'GET /forecast': getForecast, 'POST /forecast/summaries': () => ({ summaries: [summary] }) },
  });
  expect(await screen.findByRole('button', { name: /^Corno Grande.*clear, −4°$/ })).toBeVisible();
  expect(getForecast).not.toHaveBeenCalledWith(
    expect.objectContaining({ url: expect.stringContaining('elevationM=2912') }),
  );
});

it('filters the search results by kind', async () => {
  await renderSites();
  await enterQuery(' SELLA ');
  await screen.findByText('Passo Sella');
  fireEvent.press(screen.getByRole('radio', { name: 'Huts' }));
  await waitFor(() => expect(screen.queryByText('Passo Sella')).not.toBeOnTheScreen());
  expect(screen.getAllByRole('button', { name: /Sella.*, Hut · / })).not.toEqual([]);
});

it('says what to try when nothing matches', async () => {
  await renderSites();
  await enterQuery('everest');
  expect(await screen.findByText(/^Check the name/)).toBeVisible();
});

it('invites a search when the user has no town', async () => {
  await renderSites({ placeIds: [] });
  expect(await screen.findByText('Where to?')).toBeVisible();
});
