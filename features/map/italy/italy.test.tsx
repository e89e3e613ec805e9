import { createDay, createHour, getTestTime, TEST_DATE } from '@copriti/core/testing';
import { addDays, DAY_MS, HOUR_MS, SECOND_MS, toIsoInstant } from '@copriti/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { TestDeviceOptions } from '@/test/createTestDevice';
import { PLACE_IDS } from '@/test/placeIds';
import { advanceTime, launchApp, renderApp } from '@/test/renderApp';

const ITALY_URL = '/map?view=italy';

/** Clear and 10 °C at 08:00 on Thursday, then 1 °C more each hour. Friday has rain and a high of 21 °C. */
const SUMMARY = {
  fetchedAt: toIsoInstant(getTestTime('08:00')),
  hours: Array.from({ length: 24 }, (_, index) =>
    createHour({
      time: toIsoInstant(getTestTime('08:00') + index * HOUR_MS),
      tempC: 10 + index,
      weatherCode: 0,
    }),
  ),
  days: [createDay(), createDay({ date: addDays(TEST_DATE, 1), maxC: 21, weatherCodeDom: 63 })].map(
    (day) => ({
      ...day,
      daytimeCloudPct: 50,
      daytimeMinC: 10,
      previousDaySnowfallCm: 0,
    }),
  ),
};

async function openItaly(options: TestDeviceOptions = {}, firstSummary: typeof SUMMARY | null = SUMMARY) {
  const getSummaries = jest.fn(async (request: Request) => {
    const { points } = await request.json();
    return { summaries: [firstSummary, ...points.slice(1).map(() => SUMMARY)] };
  });
  const device = await renderApp({
    initialUrl: ITALY_URL,
    routes: { 'POST /forecast/summaries': getSummaries },
    ...options,
  });
  await screen.findByRole('button', { name: 'Show as a list' });

  function getMarkers() {
    const labels = device.mapPage.getLastMessage('setLabels')?.labels;
    return labels?.kind === 'weather' ? labels.markers : [];
  }
  return { ...device, getSummaries, getMarkers };
}

async function reopenOffline(elapsedMs: number) {
  const device = await openItaly();
  screen.unmount();
  device.network.setOnline(false);
  await advanceTime(elapsedMs);
  await launchApp(device, ITALY_URL);
  return device;
}

it('marks every provincial capital with the current hour, largest first', async () => {
  const { getMarkers } = await openItaly();
  expect(getMarkers()).toHaveLength(118);
  expect(getMarkers()[0]).toMatchObject({ name: 'Roma', temperature: '10°', glyph: { name: 'day-sunny' } });
});

it('shows the high of another day without a second request', async () => {
  const { getMarkers, getSummaries } = await openItaly();
  fireEvent.press(screen.getByRole('radio', { name: 'Fri' }));
  await advanceTime(SECOND_MS);
  expect(getMarkers()[0]).toMatchObject({ temperature: '21°', glyph: { name: 'rain' } });
  expect(getSummaries).toHaveBeenCalledTimes(1);
});

it('shows an error for a day that the summaries lack', async () => {
  await openItaly();
  fireEvent.press(screen.getByRole('radio', { name: 'Wed' }));
  expect(await screen.findByText('Forecast not available')).toBeVisible();
});

it('uses the units setting', async () => {
  const { getMarkers } = await openItaly({ settings: { units: 'imperial' } });
  expect(getMarkers()[0]?.temperature).toBe('50°');
});

it('leaves out a town without a forecast', async () => {
  const { getMarkers } = await openItaly({}, null);
  expect(getMarkers()[0]?.name).toBe('Milano');
});

it('opens the town of a marker without saving it', async () => {
  const { mapPage } = await openItaly();
  act(() => mapPage.postToApp({ type: 'markerPress', placeId: PLACE_IDS.napoli }));
  expect(await screen.findByRole('heading', { name: 'Napoli' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save to my places' })).toBeVisible();
});

it('offers each marker as a labelled row', async () => {
  await openItaly();
  fireEvent.press(screen.getByRole('button', { name: 'Show as a list' }));
  fireEvent.press(screen.getByLabelText('Lecce, clear, 10°'));
  expect(await screen.findByRole('heading', { name: 'Lecce' })).toBeVisible();
});

it('shows the stored forecast with its age offline', async () => {
  const { getMarkers } = await reopenOffline(2 * HOUR_MS);
  expect(await screen.findByText('Offline · updated 2 h ago')).toBeVisible();
  expect(getMarkers()[0]?.temperature).toBe('12°');
});

it('shows no marker offline once the stored hours have passed', async () => {
  const { getMarkers } = await reopenOffline(DAY_MS);
  await advanceTime(SECOND_MS);
  expect(await screen.findByText('No connection')).toBeVisible();
  expect(getMarkers()).toEqual([]);
});

it('stops polling while the radar is shown', async () => {
  const { getSummaries } = await openItaly();
  fireEvent.press(screen.getByRole('radio', { name: 'Radar' }));
  await advanceTime(HOUR_MS + SECOND_MS);
  expect(getSummaries).toHaveBeenCalledTimes(1);
});
