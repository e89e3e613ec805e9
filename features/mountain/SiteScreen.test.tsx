import {
  createAlert,
  createAlertReport,
  createForecast,
  type ForecastOptions,
  getTestTime,
} from '@copriti/core/testing';
import { MINUTE_MS, SECOND_MS } from '@copriti/core/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, renderApp } from '@/test/renderApp';

const SITE_URL = '/site/peak-corno-grande';

const createStormOptions = (stormDayIndex: number): ForecastOptions => ({
  overrideHour: ({ dayIndex, hourOfDay }) =>
    dayIndex === stormDayIndex && hourOfDay === 14 ? { weatherCode: 95 } : {},
});

function renderSite(forecastOptions: ForecastOptions = {}, options: Parameters<typeof renderApp>[0] = {}) {
  const routes = { 'GET /forecast': () => createForecast(forecastOptions), ...options.routes };
  return renderApp({ initialUrl: SITE_URL, ...options, routes });
}

it('shows a fine day with its return time and conditions', async () => {
  await renderSite();
  expect(await screen.findByLabelText('Good to go. Be back by 18:55')).toBeVisible();
  expect(screen.getByText('No thunderstorm forecast')).toBeVisible();
  expect(screen.getByLabelText('Trail, Dry, 0 mm in the 24 h before')).toBeVisible();
  expect(screen.getByLabelText('View, Likely, 10% cloud at midday')).toBeVisible();
});

describe('with gusts of 60 km/h', () => {
  async function renderWindySite() {
    await renderSite({ overrideHour: () => ({ gustKmh: 60 }) });
    await screen.findByRole('heading', { name: 'Don’t set out' });
  }

  it('flags the ridge wind as dangerous', async () => {
    await renderWindySite();
    expect(screen.getByLabelText('Ridge wind, 60 km/h, dangerous')).toBeVisible();
  });

  it('offers no return time at sunset', async () => {
    await renderWindySite();
    expect(screen.queryByText(/18:55/)).toBeNull();
  });
});

it('opens on tomorrow from 22:00', async () => {
  await renderSite({}, { now: getTestTime('22:00') });
  expect(await screen.findByRole('radio', { name: 'Fri' })).toBeChecked();
});

it('keeps the selected date when midnight passes', async () => {
  await renderSite({}, { initialUrl: `${SITE_URL}?date=2027-04-16`, now: getTestTime('23:59') });
  await screen.findByRole('radio', { name: 'Fri', checked: true });
  await advanceTime(MINUTE_MS);
  expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
});

it('says to go down once the return time has passed', async () => {
  await renderSite(createStormOptions(0), { now: getTestTime('13:20') });
  expect(await screen.findByRole('heading', { name: 'Go down now' })).toBeVisible();
  expect(screen.getByText('The time to be back was 13:00')).toBeVisible();
});

it.each([
  ['2027-04-17', 'Sat', '13:00'],
  ['2027-04-14', 'Today', '18:55'],
  ['invalid', 'Today', '18:55'],
])('with date=%s selects %s', async (date, dayName, returnTime) => {
  await renderSite(createStormOptions(2), { initialUrl: `${SITE_URL}?date=${date}` });
  expect(await screen.findByLabelText(new RegExp(`Be back by ${returnTime}`))).toBeVisible();
  expect(screen.getByRole('radio', { name: dayName })).toBeChecked();
});

it('shows no verdict and no favourable value from an old forecast', async () => {
  await renderSite({ fetchedAt: getTestTime('08:00', -1) });
  expect(await screen.findByRole('heading', { name: 'I can’t say' })).toBeVisible();
  expect(screen.getByText('Thunderstorms not ruled out')).toBeVisible();
  expect(screen.getAllByLabelText(/^(Ridge wind|Trail|View), Unknown$/)).toHaveLength(3);
});

it('shows the snow depth beside an icy trail', async () => {
  await renderSite({ overrideHour: () => ({ tempC: -2, precipMm: 0.1, snowDepthM: 0.4 }) });
  expect(await screen.findByLabelText(/^Trail, Icy.*about 40\scm of snow/)).toBeVisible();
});

it('does not call the trail dry when the snow depth is unknown', async () => {
  await renderSite({ overrideHour: () => ({ snowDepthM: null }) });
  expect(await screen.findByLabelText('Trail, Unknown')).toBeVisible();
});

it('advises against going under an orange alert', async () => {
  await renderSite({}, { routes: { 'GET /alerts': () => createAlertReport([createAlert()]) } });
  expect(await screen.findByRole('heading', { name: 'Don’t set out' })).toBeVisible();
  expect(screen.getByTestId('alert-banner')).toBeVisible();
});

it('gives no good verdict when alerts could not be checked', async () => {
  await renderSite({}, { routes: { 'GET /alerts': () => undefined } });
  expect(await screen.findByLabelText('Take care. Be back by 18:55')).toBeVisible();
  expect(await screen.findByText('Alerts could not be checked')).toBeVisible();
});

it('keeps the verdict on screen while alerts are checked again', async () => {
  const { network } = await renderSite();
  await screen.findByLabelText(/^Good to go/);
  const getAlerts = jest.fn(() => new Promise(() => {}));
  network.routes['GET /alerts'] = getAlerts;
  await advanceTime(5 * MINUTE_MS + SECOND_MS);
  expect(getAlerts).toHaveBeenCalled();
  expect(screen.getByLabelText(/^Good to go/)).toBeVisible();
});

it('saves and removes the site with the star', async () => {
  await renderSite();
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Remove from saved' }));
  expect(await screen.findByRole('button', { name: 'Save' })).toBeVisible();
});

describe('a checked packing item', () => {
  const findItem = (checked: boolean) => screen.findByRole('checkbox', { name: 'Wind jacket', checked });

  async function renderWithCheckedItem() {
    const device = await renderSite();
    fireEvent.press(await findItem(false));
    await findItem(true);
    return device;
  }

  it('stays checked after a restart', async () => {
    const device = await renderWithCheckedItem();
    screen.unmount();
    await launchApp(device, SITE_URL);
    expect(await findItem(true)).toBeVisible();
  });

  it('is unchecked on another date', async () => {
    await renderWithCheckedItem();
    fireEvent.press(screen.getByRole('radio', { name: 'Sat' }));
    expect(await findItem(false)).toBeVisible();
  });

  it('is unchecked by a second press', async () => {
    await renderWithCheckedItem();
    fireEvent.press(await findItem(true));
    expect(await findItem(false)).toBeVisible();
  });
});
