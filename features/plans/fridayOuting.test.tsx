import { act, fireEvent, screen } from '@testing-library/react-native';
import { PLACE_IDS } from '@/test/placeIds';
import { renderApp } from '@/test/renderApp';

async function enableOuting() {
  const { services } = await renderApp({ initialUrl: '/notifications' });
  fireEvent.press(await screen.findByLabelText('Saturday outing'));
  await screen.findByRole('searchbox');
  return () => services.settingsStore.getSettings().notificationPrefs;
}

it('asks for a place when it is turned on', async () => {
  const getPrefs = await enableOuting();
  fireEvent.press(screen.getAllByLabelText(/^Bologna,/)[0]!);
  await screen.findByLabelText('Bologna');
  expect(getPrefs()).toMatchObject({ fridayOuting: true, outingPlaceId: PLACE_IDS.bologna });
});

it('accepts a mountain site as the place', async () => {
  const getPrefs = await enableOuting();
  fireEvent.changeText(screen.getByRole('searchbox'), 'corno grande');
  fireEvent.press((await screen.findAllByLabelText(/^Corno Grande,/))[0]!);
  await screen.findByLabelText('Corno Grande');
  expect(getPrefs()).toMatchObject({ fridayOuting: true, outingPlaceId: 'peak-corno-grande' });
});

it("opens Saturday's day-trip verdict from a tap on the push", async () => {
  const { services } = await renderApp();
  await act(async () =>
    services.pushGateway.fireTap({ kind: 'fridayOuting', placeId: PLACE_IDS.roma, date: '2027-04-17' }),
  );
  expect(await screen.findByTestId('plan-headline')).toHaveTextContent(/GoodSaturday/);
  expect(screen.getByLabelText('Where, Roma')).toBeOnTheScreen();
});

it("opens Saturday's Peak detail from a tap on the push for a mountain site", async () => {
  const { services } = await renderApp();
  await act(async () =>
    services.pushGateway.fireTap({ kind: 'fridayOuting', placeId: 'peak-corno-grande', date: '2027-04-17' }),
  );
  expect(await screen.findByRole('radio', { name: 'Sat' })).toBeChecked();
});
