import type { Hour } from '@copriti/core/forecast';
import { createAlert, createAlertReport, createForecast, getTestTime } from '@copriti/core/testing';
import { toIsoInstant } from '@copriti/core/time';
import { fireEvent, screen } from '@testing-library/react-native';
import type { RouteHandlers } from '@/test/createFakeNetwork';
import { PLACE_IDS } from '@/test/placeIds';
import { renderApp } from '@/test/renderApp';

/** 0.5 cm of snow an hour until Friday night, then a sunny Saturday. */
function createWinterForecast(overrides: Partial<Hour> = {}) {
  return createForecast({
    overrideHour: ({ dayIndex }) => ({
      snowDepthM: 1.35,
      snowfallCm: dayIndex < 2 ? 0.5 : 0,
      cloudPct: dayIndex === 2 ? 10 : 90,
      ...overrides,
    }),
  });
}

async function renderSnow(routes: RouteHandlers = {}) {
  const device = await renderApp({
    initialUrl: '/mountain',
    placeIds: [PLACE_IDS.trento],
    routes: { 'GET /forecast': () => createWinterForecast(), ...routes },
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'Snow' }));
  return device;
}

it('lists the four nearest ski areas with their snow and best day', async () => {
  await renderSnow();
  await screen.findByText(/^Saturday has fresh snow and sun/);
  const name = /\+12 cm fresh, 135 cm on the ground, Best day, Saturday: fresh snow, sun and little wind$/;
  expect(screen.getAllByRole('button', { name })).toHaveLength(4);
});

it.each([/estimate of natural snow/, /^Avalanche bulletins/])('shows the notice %s', async (notice) => {
  await renderSnow();
  expect(await screen.findByText(notice)).toBeVisible();
});

it('recommends no day when the depth is unknown', async () => {
  await renderSnow({ 'GET /forecast': () => createWinterForecast({ snowDepthM: null }) });
  await screen.findByText(/^I don’t know how much snow/);
  expect(screen.getAllByRole('button', { name: /Unknown on the ground, No day to recommend$/ })).toHaveLength(
    4,
  );
});

it('skips the days of an orange alert', async () => {
  const alert = createAlert({ phenomenon: 'avalanche', validTo: toIsoInstant(getTestTime('23:59', 2)) });
  await renderSnow({ 'GET /alerts': () => createAlertReport([alert]) });
  expect(await screen.findByText(/Sunday is your best bet/)).toBeVisible();
});

it('says when alerts could not be checked', async () => {
  await renderSnow({ 'GET /alerts': () => undefined });
  expect(await screen.findByText('Alerts could not be checked')).toBeVisible();
});

it('leads to the sites when there is no snow', async () => {
  await renderSnow({ 'GET /forecast': () => createForecast() });
  fireEvent.press(await screen.findByRole('button', { name: 'See peaks and huts' }));
  expect(await screen.findByRole('searchbox')).toBeVisible();
});

it('loads every ski area on a retry', async () => {
  const { network } = await renderSnow({ 'GET /forecast': () => undefined });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  network.routes['GET /forecast'] = () => createWinterForecast();
  fireEvent.press(retryButton);
  expect(await screen.findByText(/^Saturday has fresh snow and sun/)).toBeVisible();
});

it('opens a distant ski area from the search', async () => {
  await renderSnow();
  fireEvent.press(screen.getByRole('button', { name: 'Search for a ski area' }));
  fireEvent.changeText(screen.getByRole('searchbox'), 'roccaraso');
  fireEvent.press(await screen.findByRole('button', { name: /^Roccaraso/ }));
  expect(await screen.findByRole('button', { name: /^Best day, Saturday/ })).toBeVisible();
});
