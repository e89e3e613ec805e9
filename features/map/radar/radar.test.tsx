import { NOWCAST_STEP_MS } from '@copriti/core/nowcast';
import { getTestTime } from '@copriti/core/testing';
import { getRomeClockTime, MINUTE_MS, SECOND_MS, toIsoInstant } from '@copriti/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestDevice, type TestDevice } from '@/test/createTestDevice';
import { PLACE_IDS } from '@/test/placeIds';
import { advanceTime, launchApp } from '@/test/renderApp';

const UNAVAILABLE_TEXT = 'Radar not available';

/** Observed from 06:50 to 07:50, and forecast to 10:00. */
const RADAR_FRAMES = {
  observedAt: toIsoInstant(getTestTime('07:50')),
  bounds: { south: 35, west: 5, north: 48, east: 20 },
  frames: Array.from({ length: 39 }, (_, index) => {
    const time = getTestTime('06:50') + index * NOWCAST_STEP_MS;
    return {
      time: toIsoInstant(time),
      kind: index <= 12 ? 'observed' : 'forecast',
      url: `/${getRomeClockTime(time)}.png`,
    };
  }),
};

async function openRadar({ initialUrl = '/map', prepareDevice = (_device: TestDevice) => {} } = {}) {
  const getFrames = jest.fn<unknown, []>(() => RADAR_FRAMES);
  const device = await createTestDevice({ routes: { 'GET /radar/frames': getFrames } });
  prepareDevice(device);
  await launchApp(device, initialUrl);
  await advanceTime(SECOND_MS);
  return { ...device, getFrames, getOverlay: () => device.mapPage.getLastMessage('setRadar')?.overlay };
}

async function pressControl(role: string, name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(10);
}

const getSlider = () => screen.getByLabelText('Radar time');

function adjustSlider(actionName: string, stepCount: number) {
  for (let step = 0; step < stepCount; step++) {
    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName } });
  }
}

describe('on opening', () => {
  it('shows the present frame', async () => {
    const { getOverlay } = await openRadar();
    expect(getSlider()).toHaveAccessibilityValue({ text: '08:00, forecast · now' });
    expect(getOverlay()?.url).toBe('http://api.test/08:00.png');
  });

  it('preloads every frame, the following ones first', async () => {
    const { getOverlay } = await openRadar();
    expect(getOverlay()?.preloadUrls[1]).toContain('08:05');
    expect(getOverlay()?.preloadUrls).toHaveLength(39);
  });

  it.each([
    { initialUrl: '/map', expectedName: 'Bologna' },
    { initialUrl: `/map?placeId=${PLACE_IDS.lecce}`, expectedName: 'Lecce' },
    { initialUrl: '/map?placeId=unknown&view=unknown', expectedName: 'Bologna' },
  ])('centres $initialUrl on $expectedName', async ({ initialUrl, expectedName }) => {
    const { mapPage } = await openRadar({ initialUrl });
    expect(mapPage.getLastMessage('setView')?.center).toMatchObject({ name: expectedName });
  });
});

it.each([
  { initialUrl: '/', expectedName: 'Bologna' },
  { initialUrl: `/place/${PLACE_IDS.lecce}`, expectedName: 'Lecce' },
])('opens on $expectedName from the rain chart of $initialUrl', async ({ initialUrl, expectedName }) => {
  const { observedAt, frames } = RADAR_FRAMES;
  const steps = frames.map(({ time }) => ({ time, rateMmH: 3 }));
  const { mapPage } = await openRadar({
    initialUrl,
    prepareDevice({ network }) {
      network.routes['GET /nowcast'] = () => ({
        source: 'radar',
        observedAt,
        isRaining: true,
        rainStartsAt: null,
        steps,
      });
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: /Next two hours/ }));
  expect(await screen.findByLabelText('Radar time')).toBeVisible();
  expect(mapPage.getLastMessage('setView')?.center).toMatchObject({ name: expectedName });
  expect(router.canDismiss()).toBe(false);
});

it('returns to the selected town when opened from the tab bar', async () => {
  const { mapPage } = await openRadar({ initialUrl: `/map?placeId=${PLACE_IDS.lecce}` });
  await pressControl('tab', 'Today');
  await pressControl('tab', 'Map');
  expect(mapPage.getLastMessage('setView')?.center).toMatchObject({ name: 'Bologna' });
});

describe('playback', () => {
  it('steps back to an observed frame with screen-reader actions', async () => {
    await openRadar();
    adjustSlider('decrement', 2);
    expect(getSlider()).toHaveAccessibilityValue({ text: '07:50, observed · 10 min ago' });
  });

  it('selects the last frame for a drag beyond the track', async () => {
    const { getOverlay } = await openRadar();
    fireEvent(getSlider(), 'layout', { nativeEvent: { layout: { width: 280 } } });
    await advanceTime(0);
    act(() => fireGestureHandler(getByGestureTestId('time-slider'), [{ x: 20 }, { x: 100 }, { x: 400 }]));
    expect(getOverlay()?.url).toContain('10:00');
  });

  it('loops from the last frame to the first', async () => {
    const { getOverlay } = await openRadar();
    adjustSlider('increment', 24);
    await pressControl('button', 'Play');
    await advanceTime(SECOND_MS);
    expect(getOverlay()?.url).toContain('06:50');
  });

  it('waits for a slow image', async () => {
    const { getOverlay, mapPage } = await openRadar();
    mapPage.setImageResult('stall');
    await pressControl('button', 'Play');
    await advanceTime(SECOND_MS);
    await advanceTime(SECOND_MS);
    expect(getOverlay()?.url).toContain('08:05');
  });

  it('is paused at the present after a visit to another tab', async () => {
    await openRadar();
    await pressControl('button', 'Play');
    await pressControl('tab', 'Today');
    await advanceTime(5 * MINUTE_MS);
    await pressControl('tab', 'Map');
    expect(screen.getByRole('button', { name: 'Play' })).toBeVisible();
    expect(getSlider()).toHaveAccessibilityValue({ text: '08:05, forecast · now' });
  });
});

it('stops polling while another tab is open', async () => {
  const { getFrames } = await openRadar();
  await pressControl('tab', 'Today');
  await advanceTime(5 * MINUTE_MS);
  expect(getFrames).toHaveBeenCalledTimes(1);
});

it('restores a page that restarted', async () => {
  const { getOverlay, mapPage } = await openRadar();
  adjustSlider('increment', 1);
  act(mapPage.restartPage);
  expect(getOverlay()?.url).toContain('08:05');
  expect((['setView', 'setColors', 'setLabels'] as const).map(mapPage.getLastMessage)).not.toContain(
    undefined,
  );
});

describe(UNAVAILABLE_TEXT, () => {
  it('is shown when the server fails', async () => {
    await openRadar({ prepareDevice: ({ network }) => void delete network.routes['GET /radar/frames'] });
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeVisible();
  });

  it('is shown offline, until the connection returns', async () => {
    const { network } = await openRadar({ prepareDevice: (device) => device.network.setOnline(false) });
    expect(screen.getByText(/without the internet/)).toBeVisible();
    act(() => network.setOnline(true));
    expect(await screen.findByLabelText('Radar time')).toBeVisible();
  });

  it('is shown for a failed image, until a retry succeeds', async () => {
    const { mapPage } = await openRadar({
      prepareDevice: (device) => device.mapPage.setImageResult('error'),
    });
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeVisible();
    mapPage.setImageResult('load');
    await pressControl('button', 'Try again');
    expect(await screen.findByLabelText('Radar time')).toBeVisible();
  });

  it('is shown for an image that takes over 8 seconds', async () => {
    await openRadar({ prepareDevice: ({ mapPage }) => mapPage.setImageResult('stall') });
    expect(screen.getByRole('progressbar')).toBeVisible();
    await advanceTime(8 * SECOND_MS);
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeVisible();
  });

  it('replaces the rain only once the newest frame is over 20 minutes old', async () => {
    const { getFrames, getOverlay } = await openRadar();
    getFrames.mockReturnValue(undefined);
    for (let minute = 0; minute < 10; minute++) await advanceTime(MINUTE_MS);
    expect(getOverlay()?.url).toContain('08:10');

    await advanceTime(MINUTE_MS);
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeVisible();
    expect(getOverlay()).toBeNull();
  });
});
