import { listForecastDates, type SummaryDay } from '@copriti/core/forecast';
import type { ForecastPoint } from '@copriti/core/places';
import { createAlert, createAlertReport, createDay, getTestTime } from '@copriti/core/testing';
import { MINUTE_MS, toIsoInstant } from '@copriti/core/time';
import { fireEvent, screen } from '@testing-library/react-native';
import type { TestDeviceOptions } from '@/test/createTestDevice';
import { PLACE_IDS } from '@/test/placeIds';
import { advanceTime, launchApp, renderApp } from '@/test/renderApp';

const TRIP_URL = '/plans?view=trip';
const CAPRI_ID = '063014';

type GetDayOverrides = (point: ForecastPoint) => Partial<SummaryDay>[] | null;

function createSummary(dayOverrides: Partial<SummaryDay>[]) {
  const fetchedAt = getTestTime('08:00');
  const days = listForecastDates(fetchedAt).map((date, dayIndex) => ({
    ...createDay({ date }),
    daytimeCloudPct: 10,
    daytimeMinC: 12,
    previousDaySnowfallCm: 0,
    ...dayOverrides[dayIndex],
  }));
  return { fetchedAt: toIsoInstant(fetchedAt), hours: [], days };
}

/** Every point is sunny all week, except as `getDayOverrides` says; `null` is a missing summary. */
async function openTrip(options: TestDeviceOptions = {}, getDayOverrides: GetDayOverrides = () => []) {
  const handleRequest = jest.fn(async (request: Request) => {
    const { points }: { points: ForecastPoint[] } = await request.json();
    return {
      summaries: points.map(getDayOverrides).map((overrides) => overrides && createSummary(overrides)),
    };
  });
  const device = await renderApp({
    initialUrl: TRIP_URL,
    placeIds: [PLACE_IDS.milano],
    ...options,
    routes: { 'POST /forecast/summaries': handleRequest, ...options.routes },
  });
  return { device, handleRequest };
}

async function pressControl(role: 'button' | 'radio' | 'tab', name: RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(100);
}

async function chooseBikeRide() {
  await pressControl('button', /^How, /);
  await pressControl('radio', /^Bike ride/);
}

it('shows the better day of a grey one without another request', async () => {
  const { handleRequest } = await openTrip({}, () => [{ daytimeCloudPct: 90 }]);
  expect(await screen.findByText(/go tomorrow/)).toBeVisible();
  await pressControl('button', /Show me where/);
  expect(screen.getByRole('button', { name: 'When, Tomorrow' })).toBeVisible();
  expect(screen.getAllByTestId('destination')).toHaveLength(10);
  expect(handleRequest).toHaveBeenCalledTimes(1);
});

it('lists passes with a notice about road openings', async () => {
  await openTrip();
  await chooseBikeRide();
  expect(await screen.findByLabelText(/^Valico di Valcava, [\d,]+\sm · about \d+ min/)).toBeVisible();
  expect(screen.getByText(/don’t check whether the passes are open/)).toBeVisible();
});

it('opens the Peak detail of a pass', async () => {
  await openTrip();
  await chooseBikeRide();
  await pressControl('button', /^Valico di Valcava/);
  expect(await screen.findByLabelText(/^Ridge wind/)).toBeVisible();
});

it('keeps the search during a visit to another tab', async () => {
  await openTrip();
  await chooseBikeRide();
  await pressControl('tab', /^Today/);
  await pressControl('tab', /^Plans/);
  expect(screen.getByRole('button', { name: 'How, Bike ride' })).toBeVisible();
});

it('offers towns where no pass is within range', async () => {
  await openTrip({ placeIds: [PLACE_IDS.lecce] });
  await chooseBikeRide();
  await pressControl('button', /See sunny towns/);
  expect(await screen.findAllByTestId('destination')).toHaveLength(10);
});

it('requests nothing from a small island', async () => {
  const { handleRequest } = await openTrip({ placeIds: [CAPRI_ID] });
  expect(await screen.findByText('From here you need the ferry')).toBeVisible();
  expect(handleRequest).not.toHaveBeenCalled();
});

it('says when some summaries are missing', async () => {
  await openTrip({}, ({ lat }) => (lat > 45.5 ? null : []));
  expect(await screen.findByText('I couldn’t check some places.')).toBeVisible();
});

it('shows an error when all summaries are missing', async () => {
  await openTrip({}, () => null);
  expect(await screen.findByText('Forecast not available')).toBeVisible();
});

it('shows the last search offline', async () => {
  const { device } = await openTrip();
  await screen.findAllByTestId('destination');
  screen.unmount();
  device.network.setOnline(false);
  await launchApp(device, TRIP_URL);
  expect(await screen.findAllByTestId('destination')).toHaveLength(10);
  expect(screen.getByText(/^Offline · /)).toBeVisible();
});

it('moves a trip for today to tomorrow at 18:00', async () => {
  await openTrip({ now: getTestTime('17:59') });
  await pressControl('button', /^When, /);
  await pressControl('radio', /^Today/);
  expect(screen.getByRole('button', { name: 'When, Today' })).toBeVisible();
  await advanceTime(MINUTE_MS);
  expect(screen.getByRole('button', { name: 'When, Tomorrow' })).toBeVisible();
});

describe('alerts', () => {
  function openTripWithAlert(location: 'start' | 'destinations', level: 'yellow' | 'orange' = 'orange') {
    function getAlerts({ url }: Request) {
      const isStart = new URL(url).searchParams.get('municipality') === 'Milano';
      return createAlertReport(isStart === (location === 'start') ? [createAlert({ level })] : []);
    }
    return openTrip({ routes: { 'GET /alerts': getAlerts } });
  }

  it('lists no destination under an orange alert at the start', async () => {
    await openTripWithAlert('start');
    expect(await screen.findByText('Better not set off')).toBeVisible();
    expect(screen.queryAllByTestId('destination')).toEqual([]);
  });

  it('leads to the next day without an alert', async () => {
    await openTripWithAlert('start');
    await pressControl('button', /^Show me tomorrow/);
    expect(await screen.findAllByTestId('destination')).toHaveLength(10);
  });

  it('shows a yellow alert at the start above the destinations', async () => {
    await openTripWithAlert('start', 'yellow');
    expect(await screen.findByTestId('alert-banner')).toBeVisible();
    expect(await screen.findAllByTestId('destination')).toHaveLength(10);
  });

  it('marks each destination that has an orange alert', async () => {
    await openTripWithAlert('destinations');
    expect(await screen.findAllByLabelText(/Orange alert/)).toHaveLength(10);
  });

  it('does not recommend a destination that has an orange alert', async () => {
    await openTripWithAlert('destinations');
    expect(await screen.findByText(/^The sunniest place has an alert/)).toBeVisible();
  });
});
