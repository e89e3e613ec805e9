import { MINUTE_MS } from '@copriti/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice } from '@/test/createTestDevice';
import { PLACE_IDS } from '@/test/placeIds';
import { advanceTime, launchApp, renderApp } from '@/test/renderApp';

const PUSH = {
  title: 'Rain in Roma in 20 minutes',
  body: 'Get the washing in.',
  data: { kind: 'rainSoon', placeId: PLACE_IDS.roma },
} as const;
const placeIds = [PLACE_IDS.bologna, PLACE_IDS.roma];

async function renderBanner() {
  const { services } = await renderApp({ placeIds, initialUrl: '/search' });
  await act(async () => services.pushGateway.firePush(PUSH));
}

async function expectTodayTab(townName: string) {
  expect(await screen.findByRole('heading', { name: townName })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
}

it('opens the town of a foreground push from its banner', async () => {
  await renderBanner();
  fireEvent.press(screen.getByText(PUSH.title));
  await expectTodayTab('Roma');
  expect(screen.queryByText(PUSH.title)).toBeNull();
});

it('closes the banner without navigating', async () => {
  await renderBanner();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.queryByText(PUSH.title)).toBeNull();
  expect(screen.getByRole('button', { name: 'Back' })).toBeVisible();
});

it('hides the banner after a timeout', async () => {
  await renderBanner();
  await advanceTime(MINUTE_MS);
  expect(screen.queryByText(PUSH.title)).toBeNull();
});

it('opens the town of the tap that launched the app', async () => {
  const device = await createTestDevice({ placeIds });
  device.services.pushGateway.fireTap(PUSH.data);
  await launchApp(device);
  await expectTodayTab('Roma');
});

it('opens a town that is no longer saved, from a closed app', async () => {
  const device = await createTestDevice();
  device.services.pushGateway.fireTap(PUSH.data);
  await launchApp(device);
  expect(await screen.findByRole('heading', { name: 'Roma' })).toBeVisible();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await expectTodayTab('Bologna');
});

it('opens the selected town for an unknown placeId', async () => {
  const { services } = await renderApp({ initialUrl: '/search' });
  await act(async () => services.pushGateway.fireTap({ kind: 'rainSoon', placeId: 'current' }));
  await expectTodayTab('Bologna');
});

it('refetches the nowcast when a push arrives', async () => {
  const getNowcast = jest.fn();
  const { services } = await renderApp({ routes: { 'GET /nowcast': getNowcast } });
  await screen.findByTestId('advice-sentence');
  await act(async () => services.pushGateway.firePush(PUSH));
  expect(getNowcast).toHaveBeenCalledTimes(2);
});
