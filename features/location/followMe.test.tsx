import { createAlert, createAlertReport } from '@copriti/core/testing';
import { MINUTE_MS } from '@copriti/core/time';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { TestDeviceOptions } from '@/test/createTestDevice';
import { PLACE_IDS } from '@/test/placeIds';
import { advanceTime, launchApp, renderApp } from '@/test/renderApp';

const MODENA = { lat: 44.64712, lon: 10.92523 };
const LECCE = { lat: 40.3548, lon: 18.1724 };
const LUGANO = { lat: 46.004, lon: 8.951 };

function renderFollowing(options: TestDeviceOptions & { initialUrl?: string } = {}) {
  return renderApp({
    placeIds: [PLACE_IDS.roma],
    settings: { followMe: true },
    position: MODENA,
    ...options,
  });
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

async function pressToggle() {
  fireEvent.press(await screen.findByRole('switch', { name: 'Follow me' }));
  await advanceTime(0);
}

describe('the current place', () => {
  it('has the rounded position, and the name and elevation of the nearest municipality', async () => {
    const { services } = await renderFollowing();
    await findHeading('Modena');
    expect(services.settingsStore.getSettings().currentPlace).toMatchObject({
      id: 'current',
      lat: 44.65,
      lon: 10.93,
      elevationM: 34,
    });
  });

  it('moves while the app stays open', async () => {
    const { services } = await renderFollowing();
    await findHeading('Modena');
    services.locator.position = LECCE;
    await advanceTime(5 * MINUTE_MS);
    expect(await findHeading('Lecce')).toBeVisible();
  });

  it('keeps the cached forecast and alerts after an offline move within the town', async () => {
    const { network, services } = await renderFollowing({
      routes: { 'GET /alerts': () => createAlertReport([createAlert()]) },
    });
    await findHeading('Modena');
    await advanceTime(MINUTE_MS);
    act(() => network.setOnline(false));
    services.locator.position = { ...MODENA, lat: 44.66 };
    await advanceTime(5 * MINUTE_MS);

    expect(services.settingsStore.getSettings().currentPlace).toMatchObject({ lat: 44.66 });
    expect(screen.getByTestId('advice-sentence')).toBeVisible();
    expect(screen.getByTestId('alert-banner')).toBeVisible();
  });

  it('moves on return to the foreground', async () => {
    const { services } = await renderFollowing();
    await findHeading('Modena');
    act(() => focusManager.setFocused(false));
    services.locator.position = LECCE;
    act(() => focusManager.setFocused(true));
    expect(await findHeading('Lecce')).toBeVisible();
  });

  it('becomes the place of the rain-soon push', async () => {
    const sentBodies: unknown[] = [];
    async function putSubscription(request: Request) {
      sentBodies.push(await request.json());
      return new Response(null, { status: 204 });
    }
    await renderFollowing({ pushPermission: 'granted', routes: { 'PUT /subscription': putSubscription } });
    await findHeading('Modena');
    await advanceTime(MINUTE_MS);
    expect(sentBodies.at(-1)).toMatchObject({ primaryPlace: { id: 'current', name: 'Modena' } });
  });

  it('stays in Modena when the fix of the next launch times out', async () => {
    const device = await renderFollowing();
    await findHeading('Modena');
    screen.unmount();
    device.services.locator.position = 'unavailable';
    await launchApp(device);
    await advanceTime(MINUTE_MS);
    expect(await findHeading('Modena')).toBeVisible();
  });

  it('gives way to the first saved town outside Italy', async () => {
    const { services } = await renderFollowing();
    await findHeading('Modena');
    services.locator.position = LUGANO;
    await advanceTime(5 * MINUTE_MS);
    expect(await findHeading('Roma')).toBeVisible();
  });

  it('is erased, with a message, when the permission is revoked', async () => {
    const { services } = await renderFollowing();
    await findHeading('Modena');
    services.locator.position = 'denied';
    await advanceTime(5 * MINUTE_MS);
    expect(await screen.findByText(/so Follow me is off/)).toBeOnTheScreen();
    expect(services.settingsStore.getSettings()).toMatchObject({ followMe: false, currentPlace: null });
  });

  it.each([
    ['Looking for you…', 'pending'],
    ['I can’t find you', 'unavailable'],
    ['You’re outside Italy', LUGANO],
  ] as const)('leaves "%s" on Today when it is missing and no town is saved', async (title, position) => {
    await renderFollowing({ placeIds: [], position });
    expect(await findHeading(title)).toBeVisible();
  });
});

describe('the toggle', () => {
  it('adds the live entry', async () => {
    await renderApp({ initialUrl: '/places', position: MODENA });
    await pressToggle();
    expect(await screen.findByRole('button', { name: /^Modena, Your location/ })).toBeVisible();
  });

  it('takes a new fix each time it is turned on', async () => {
    const { services } = await renderFollowing({ initialUrl: '/places' });
    await screen.findByText('You’re near Modena now');
    await pressToggle();
    services.locator.position = LECCE;
    await pressToggle();
    expect(await screen.findByText('You’re near Lecce now')).toBeVisible();
  });

  it('stays off and leads to the system settings after a refusal', async () => {
    const { services } = await renderApp({ initialUrl: '/places', position: 'denied' });
    const openSystemSettings = jest.spyOn(services.locator, 'openSystemSettings');
    await pressToggle();
    fireEvent.press(await screen.findByRole('button', { name: 'Open phone settings' }));
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(openSystemSettings).toHaveBeenCalled();
  });

  it('discards a fix that arrives after it was turned off', async () => {
    const { services } = await renderApp({ initialUrl: '/places' });
    services.locator.getPosition = () =>
      new Promise((resolve) => setTimeout(() => resolve(MODENA), MINUTE_MS));
    await pressToggle();
    await pressToggle();
    await advanceTime(MINUTE_MS);
    expect(services.settingsStore.getSettings().currentPlace).toBeNull();
  });

  it('turns off once a town is chosen, when none is saved', async () => {
    await renderFollowing({ initialUrl: '/places', placeIds: [] });
    await pressToggle();
    fireEvent.press(await screen.findByRole('button', { name: /^Napoli, NA/ }));
    expect(await screen.findByRole('switch', { checked: false })).toBeVisible();
    expect(await screen.findByRole('button', { name: /^Napoli, Campania/ })).toBeVisible();
  });

  it('stays on when the choice of a town is cancelled', async () => {
    await renderFollowing({ initialUrl: '/places', placeIds: [] });
    await pressToggle();
    fireEvent.press(await screen.findByRole('button', { name: 'Close' }));
    expect(screen.getByRole('switch')).toBeChecked();
  });
});
