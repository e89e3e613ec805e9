import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeSubscriptionApi } from '@/test/createFakeSubscriptionApi';
import { createTestDevice } from '@/test/createTestDevice';
import { pressButtons } from '@/test/pressButtons';
import { advanceTime, launchApp, renderApp } from '@/test/renderApp';

async function enableToggle() {
  const server = createFakeSubscriptionApi();
  await renderApp({ initialUrl: '/notifications', pushPermission: 'granted', routes: server.routes });
  fireEvent.press(await screen.findByRole('switch', { name: 'Fresh snow' }));
  await advanceTime(0);
  return server;
}

it('subscribes the chosen ski area', async () => {
  const server = await enableToggle();
  fireEvent.changeText(await screen.findByRole('searchbox'), 'campiglio');
  await pressButtons(/^Madonna di Campiglio/);
  await waitFor(() =>
    expect(server.listRecords()).toMatchObject([
      { freshSnow: true, snowPlace: { name: 'Madonna di Campiglio', elevationM: 2050 } },
    ]),
  );
});

it('turns off again when no ski area is chosen', async () => {
  await enableToggle();
  await pressButtons('Close');
  expect(await screen.findByRole('switch', { name: 'Fresh snow', checked: false })).toBeVisible();
});

it('opens the ski area from a tap on the push', async () => {
  const device = await createTestDevice();
  device.services.pushGateway.fireTap({ kind: 'freshSnow', placeId: 'ski-livigno' });
  await launchApp(device);
  expect(await screen.findByLabelText(/^Fresh, last 24 hours/)).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Livigno' })).toBeVisible();
});
