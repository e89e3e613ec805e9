import { MINUTE_MS } from '@copriti/core/time';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { PLACE_IDS } from '@/test/placeIds';
import { pressButtons, pressButtonTwice } from '@/test/pressButtons';
import { advanceTime, renderApp } from '@/test/renderApp';

const LUGANO = { lat: 46.004, lon: 8.951 };

async function expectOnlyTabs(heading: string) {
  expect(await screen.findByRole('heading', { name: heading })).toBeVisible();
  expect(router.canDismiss()).toBe(false);
}

it.each(['The week', 'Hour by hour', /suggest/])(
  'opens one screen for a double tap on "%s"',
  async (name) => {
    await renderApp();
    await pressButtonTwice(name);
    await pressButtons('Back');
    await expectOnlyTabs('Bologna');
  },
);

it('closes one screen for a double tap on Back', async () => {
  await renderApp();
  await pressButtons('The week', /^Friday/);
  await pressButtonTwice('Back');
  expect(router.canDismiss()).toBe(true);
  expect(await screen.findAllByTestId('week-row')).toHaveLength(7);
});

it.each([
  `/place/${PLACE_IDS.roma}/hours`,
  `/activity/running?placeId=${PLACE_IDS.roma}`,
  '/activity/dayTrip?placeId=peak-corno-grande',
  '/ski-area/ski-cimone',
])('goes back to Today after a launch at %s', async (initialUrl) => {
  await renderApp({ initialUrl });
  await advanceTime(MINUTE_MS);
  await pressButtons('Back');
  await expectOnlyTabs('Bologna');
});

it.each([
  ['/place/unknown', 'Bologna'],
  ['/unknown', 'Bologna'],
  ['/activity/unknown', 'Plans'],
])('closes the open screens for the invalid link %s', async (url, expectedHeading) => {
  await renderApp();
  await pressButtons('The week');
  act(() => router.navigate(url));
  await advanceTime(MINUTE_MS);
  await expectOnlyTabs(expectedHeading);
});

it('closes the screens of the follow-me entry when the position leaves Italy', async () => {
  const { services } = await renderApp({ settings: { followMe: true } });
  await screen.findByRole('heading', { name: 'Casalecchio di Reno' });
  await pressButtons('The week');
  services.locator.position = LUGANO;
  await advanceTime(6 * MINUTE_MS);
  await expectOnlyTabs('Bologna');
});

it('closes the open sheet of a tab when a tapped push opens a screen', async () => {
  const { services } = await renderApp();
  await pressButtons(/^Reliability/);
  await act(async () => services.pushGateway.fireTap({ kind: 'alert', placeId: PLACE_IDS.bologna }));
  await screen.findByRole('heading', { name: 'Alerts' });
  expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).toBeNull();
});
