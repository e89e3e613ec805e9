import {
  createAlert,
  createAlertReport,
  createForecast,
  createPlace,
  getTestTime,
} from '@copriti/core/testing';
import { act } from '@testing-library/react-native';
import type { Settings } from '@/services/settings/settings';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from '@/test/createTestDevice';
import { PLACE_IDS } from '@/test/placeIds';
import { advanceTime, renderApp } from '@/test/renderApp';
import { getForecastResource } from '../forecast/forecastResource';
import { PUBLISH_DEBOUNCE_MS } from './WidgetPublisher';
import { registerWidgetRefresh } from './registerWidgetRefresh';

const placeIds = [PLACE_IDS.bologna, PLACE_IDS.roma];
const currentPlace = createPlace({ id: 'current', kind: 'current', name: 'Modena' });
const createHotForecast = () => createForecast({ overrideHour: () => ({ tempC: 30 }) });

function getShownEntry({ services }: TestDevice) {
  return services.homeWidget.shownEntries.at(-1);
}

describe('while the app is open', () => {
  async function waitForPublication() {
    // Effects run when `act` returns, so the debounce starts only after the first call.
    await advanceTime(PUBLISH_DEBOUNCE_MS);
    await advanceTime(PUBLISH_DEBOUNCE_MS);
  }

  async function openApp(options?: TestDeviceOptions) {
    const device = await renderApp(options);
    await waitForPublication();
    return device;
  }

  it('publishes the first saved town, whichever town is selected', async () => {
    const device = await openApp({ placeIds, settings: { selectedPlaceId: PLACE_IDS.roma } });
    expect(getShownEntry(device)?.weather?.placeName).toBe('Bologna');
  });

  it('asks for a town during onboarding', async () => {
    const device = await openApp({ placeIds: [], settings: { isOnboarded: false } });
    expect(getShownEntry(device)?.sentence).toBe('Open the app to choose a town');
  });

  it('leaves the widget unchanged while the forecast loads', async () => {
    const device = await openApp({ routes: { 'GET /forecast': () => new Promise(() => {}) } });
    expect(device.services.homeWidget.shownEntries).toEqual([]);
  });

  it.each<{ name: string; changes: Partial<Settings>; expectedCount: number }>([
    { name: 'language', changes: { language: 'de' }, expectedCount: 2 },
    { name: 'dialect', changes: { dialectCode: 'roma' }, expectedCount: 2 },
    { name: 'units', changes: { units: 'imperial' }, expectedCount: 2 },
    { name: 'primary place', changes: { followMe: true, currentPlace }, expectedCount: 2 },
    { name: 'theme', changes: { theme: 'dark' }, expectedCount: 1 },
  ])(
    'has published $expectedCount distinct entries after a change of $name',
    async ({ changes, expectedCount }) => {
      const { services } = await openApp({ position: { lat: 44.647, lon: 10.925 } });
      await act(() => services.settingsStore.updateSettings(changes));
      await waitForPublication();

      const labels = services.homeWidget.shownEntries.map((entry) => entry.accessibilityLabel);
      expect(labels).toHaveLength(expectedCount);
      expect(new Set(labels).size).toBe(expectedCount);
    },
  );

  it.each([
    { route: 'GET /forecast', handler: createHotForecast, expected: /30°/ },
    { route: 'GET /alerts', handler: () => createAlertReport([createAlert()]), expected: /orange/i },
  ])('publishes a new response of $route', async ({ route, handler, expected }) => {
    const device = await openApp();
    device.network.routes[route] = handler;
    await advanceTime(getForecastResource(currentPlace).staleTimeMs);
    await waitForPublication();
    expect(getShownEntry(device)?.accessibilityLabel).toMatch(expected);
  });
});

describe('while the app is closed', () => {
  async function runFirstRefresh(options?: TestDeviceOptions) {
    const device = await createTestDevice(options);
    registerWidgetRefresh(device.services.homeWidget, async () => device.services);
    await device.services.homeWidget.runRefreshTask();
    return device;
  }

  async function runRefreshAt(device: TestDevice, now: number) {
    jest.setSystemTime(now);
    await device.services.homeWidget.runRefreshTask();
  }

  it.each([
    { followMe: true, expected: 'Modena' },
    { followMe: false, expected: 'Bologna' },
  ])('shows $expected when followMe is $followMe', async ({ followMe, expected }) => {
    const device = await runFirstRefresh({ placeIds, settings: { followMe, currentPlace } });
    expect(getShownEntry(device)?.weather?.placeName).toBe(expected);
  });

  it('asks for a town when none is saved', async () => {
    const device = await runFirstRefresh({ placeIds: [] });
    expect(getShownEntry(device)?.sentence).toBe('Open the app to choose a town');
  });

  it('publishes the cached forecast, then the fetched one', async () => {
    const device = await runFirstRefresh();
    device.network.routes['GET /forecast'] = createHotForecast;
    await runRefreshAt(device, getTestTime('09:00'));

    expect(
      device.services.homeWidget.shownEntries.slice(-2).map((entry) => entry.weather?.currentHour),
    ).toMatchObject([
      { label: '09', temperature: '17°' },
      { label: '09', temperature: '30°' },
    ]);
  });

  it('requests no forecast while the cached one is fresh', async () => {
    const getForecast = jest.fn(() => createForecast());
    const device = await runFirstRefresh({ routes: { 'GET /forecast': getForecast } });
    await runRefreshAt(device, getTestTime('08:10'));
    expect(getForecast).toHaveBeenCalledTimes(1);
  });

  it('shows the forecast when the alerts request fails', async () => {
    const device = await runFirstRefresh({ routes: { 'GET /alerts': () => undefined } });
    expect(getShownEntry(device)?.weather?.currentHour.temperature).toBe('17°');
  });

  it.each([
    { name: 'the cached alert', dayIndex: 0, expected: { sentence: expect.stringMatching(/orange/i) } },
    { name: 'an old forecast', dayIndex: 1, expected: { weather: { updateLabel: 'Old data · Thu 08:00' } } },
    { name: 'a message', dayIndex: 8, expected: { sentence: 'Open the app for a fresh forecast' } },
  ])('shows $name after $dayIndex days offline', async ({ dayIndex, expected }) => {
    const device = await runFirstRefresh({
      routes: { 'GET /alerts': () => createAlertReport([createAlert()]) },
    });
    device.network.setOnline(false);
    await runRefreshAt(device, getTestTime('11:10', dayIndex));
    expect(getShownEntry(device)).toMatchObject({ time: getTestTime('11:00', dayIndex), ...expected });
  });
});
