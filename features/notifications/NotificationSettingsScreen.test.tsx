import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { PushPermission } from '@/services/push/PushGateway';
import { createFakeSubscriptionApi } from '@/test/createFakeSubscriptionApi';
import { PLACE_IDS } from '@/test/placeIds';
import { advanceTime, renderApp } from '@/test/renderApp';

async function renderSettings(pushPermission: PushPermission) {
  const { routes, listRecords } = createFakeSubscriptionApi();
  const { services } = await renderApp({
    initialUrl: '/notifications',
    placeIds: [PLACE_IDS.lecce],
    pushPermission,
    routes,
  });
  await advanceTime(100);
  return { pushGateway: services.pushGateway, listRecords };
}

async function pressRainToggle() {
  fireEvent.press(await screen.findByRole('switch', { name: 'Rain soon' }));
  await advanceTime(100);
}

it('shows a sample push for the primary town', async () => {
  await renderSettings('granted');
  expect(await screen.findByText('Rain in Lecce in 20 minutes')).toBeVisible();
});

it('tells the server when rain soon is turned off', async () => {
  const { listRecords } = await renderSettings('granted');
  await pressRainToggle();
  await waitFor(() => expect(listRecords()).toMatchObject([{ rainSoon: false, alerts: true }]));
});

it('subscribes once the user allows notifications', async () => {
  const { listRecords } = await renderSettings('requestable');
  fireEvent.press(await screen.findByRole('button', { name: 'Allow notifications' }));
  await waitFor(() => expect(listRecords()).toHaveLength(1));
});

it('requests permission when a toggle is turned on, not off', async () => {
  const { pushGateway } = await renderSettings('requestable');
  await pressRainToggle();
  expect(await pushGateway.getPermission()).toBe('requestable');
  await pressRainToggle();
  expect(await pushGateway.getPermission()).toBe('granted');
});

it('keeps the toggle on and links to the system settings when permission is denied', async () => {
  const { pushGateway } = await renderSettings('denied');
  fireEvent.press(await screen.findByRole('button', { name: 'Open phone settings' }));
  expect(pushGateway.calls).toContainEqual({ method: 'openSystemSettings' });
  expect(screen.getByRole('switch', { name: 'Rain soon' })).toBeChecked();
});

it.each([
  { before: 'denied', after: 'granted', expectedCount: 1 },
  { before: 'granted', after: 'denied', expectedCount: 0 },
] as const)(
  'notices permission $after on return to the foreground',
  async ({ before, after, expectedCount }) => {
    const { pushGateway, listRecords } = await renderSettings(before);
    await waitFor(() => expect(listRecords()).toHaveLength(1 - expectedCount));

    act(() => focusManager.setFocused(false));
    await pushGateway.setPermission(after);
    act(() => focusManager.setFocused(true));
    await waitFor(() => expect(listRecords()).toHaveLength(expectedCount));
  },
);
