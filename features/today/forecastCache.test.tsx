import { createForecast, createPlace, getTestTime } from '@copriti/core/testing';
import type { EpochMs } from '@copriti/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { refreshCacheEntry } from '@/services/cache/responseCache';
import { createTestDevice } from '@/test/createTestDevice';
import { advanceTime, launchApp, renderApp } from '@/test/renderApp';
import { getForecastResource } from '../forecast/forecastResource';

const neverRespond = () => new Promise(() => {});

/** A device that cached a forecast at 03:00, in which each hour's tempC is its hour of the day. */
async function createDeviceWithCache(now: EpochMs) {
  const forecast = createForecast({
    fetchedAt: getTestTime('03:00'),
    overrideHour: ({ hourOfDay }) => ({ tempC: hourOfDay }),
  });
  const device = await createTestDevice({ now, routes: { 'GET /forecast': () => forecast } });
  await refreshCacheEntry(device.services, getForecastResource(createPlace()));
  return device;
}

async function launchOffline(now: EpochMs) {
  const device = await createDeviceWithCache(now);
  device.network.setOnline(false);
  await launchApp(device);
  return device;
}

async function pullToRefresh() {
  await screen.findByTestId('advice-sentence');
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(100);
}

it('shows a skeleton while the first forecast loads', async () => {
  await renderApp({ routes: { 'GET /forecast': neverRespond } });
  expect(await screen.findByRole('progressbar')).toBeVisible();
});

it('shows the cache without waiting for the network', async () => {
  const device = await createDeviceWithCache(getTestTime('08:00'));
  device.network.routes['GET /forecast'] = neverRespond;
  await launchApp(device);
  expect(await screen.findByLabelText(/^Now 8°/)).toBeVisible();
});

it.each(['alerts', 'nowcast'])(
  'shows the cache only once the %s entry has been read too',
  async (keyPrefix) => {
    const readDelayMs = 500;
    const device = await createDeviceWithCache(getTestTime('08:00'));
    const { database } = device.services;
    const { getFirstAsync } = database;
    jest.spyOn(database, 'getFirstAsync').mockImplementation(async (sql, parameters) => {
      if (String(parameters[0]).startsWith(keyPrefix))
        await new Promise((resolve) => setTimeout(resolve, readDelayMs));
      return getFirstAsync(sql, parameters);
    });
    await launchApp(device);
    await screen.findByRole('heading', { name: 'Bologna' });

    await advanceTime(readDelayMs / 2);
    expect(screen.queryByTestId('advice-sentence')).toBeNull();
    expect(await screen.findByTestId('advice-sentence')).toBeVisible();
  },
);

it('shows the cache with its age when the server fails', async () => {
  const device = await createDeviceWithCache(getTestTime('08:00'));
  delete device.network.routes['GET /forecast'];
  await launchApp(device);
  expect(await screen.findByText('Can’t refresh right now · updated 5 h ago')).toBeVisible();
});

it('loads a new forecast on pull to refresh', async () => {
  const { network } = await renderApp();
  await screen.findByLabelText(/^Now 17°/);
  network.routes['GET /forecast'] = () => createForecast({ overrideHour: () => ({ tempC: 30 }) });
  await pullToRefresh();
  expect(await screen.findByLabelText(/^Now 30°/)).toBeVisible();
});

it('keeps the 15:00 values, marked old, after an offline pull to refresh at 15:30', async () => {
  await launchOffline(getTestTime('15:30'));
  await pullToRefresh();
  expect(screen.getByLabelText(/^Now 15°/)).toBeVisible();
  expect(screen.getByText('Old data · updated 12 h ago')).toBeVisible();
});

it('clears a cache older than 7 days', async () => {
  const { services } = await launchOffline(getTestTime('03:01', 7));
  await screen.findByText('No connection');
  expect(await services.database.getAllAsync('SELECT cache_key FROM response_cache', [])).toEqual([]);
});

it('refreshes on reconnect', async () => {
  const { network } = await launchOffline(getTestTime('08:00'));
  await screen.findByText(/^Offline/);
  network.routes['GET /forecast'] = () => createForecast({ overrideHour: () => ({ tempC: 30 }) });
  act(() => network.setOnline(true));
  expect(await screen.findByLabelText(/^Now 30°/)).toBeVisible();
});

it.each(['{"hours":', '{"hours":[{}]}'])('treats the corrupt cache row %s as absent', async (body) => {
  const device = await createDeviceWithCache(getTestTime('08:00'));
  await device.services.database.runAsync('UPDATE response_cache SET body = ?', [body]);
  device.network.setOnline(false);
  await launchApp(device);
  expect(await screen.findByText('No connection')).toBeVisible();
});
