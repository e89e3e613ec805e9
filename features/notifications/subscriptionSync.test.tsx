import { createPlace } from '@copriti/core/testing';
import { MINUTE_MS, SECOND_MS } from '@copriti/core/time';
import { act, renderHook, screen } from '@testing-library/react-native';
import { ServicesContext } from '@/contexts/ServicesContext';
import { FAKE_PUSH_TOKEN } from '@/dev/push/createFakePushGateway';
import { parseSettings, type Settings } from '@/services/settings/settings';
import { createFakeSubscriptionApi } from '@/test/createFakeSubscriptionApi';
import { PLACE_IDS } from '@/test/placeIds';
import { advanceTime, renderApp } from '@/test/renderApp';
import { disableToggles } from './notificationPrefs';
import { useEraseSubscription } from './useEraseSubscription';

const DEFAULT_PREFS = parseSettings({}, 'en').notificationPrefs;

/** Each query that the sync depends on needs a render of its own. */
async function flushQueries() {
  for (let renderIndex = 0; renderIndex < 3; renderIndex++) await advanceTime(10);
}

async function renderSubscribedApp(options: Parameters<typeof renderApp>[0] = {}) {
  const server = createFakeSubscriptionApi();
  const device = await renderApp({ pushPermission: 'granted', routes: server.routes, ...options });
  await flushQueries();

  async function changeSettings(changes: Partial<Settings>) {
    await act(() => device.services.settingsStore.updateSettings(changes));
    await flushQueries();
  }
  return { ...device, server, changeSettings };
}

it('subscribes the first saved town at launch', async () => {
  const { server } = await renderSubscribedApp({
    placeIds: [PLACE_IDS.bologna, PLACE_IDS.roma],
    settings: { selectedPlaceId: PLACE_IDS.roma },
  });
  expect(server.listRecords()).toMatchObject([
    { pushToken: FAKE_PUSH_TOKEN, rainSoon: true, language: 'en', primaryPlace: { name: 'Bologna' } },
  ]);
});

it.each(['requestable', 'denied'] as const)(
  'takes no token while permission is %s',
  async (pushPermission) => {
    const { server, services } = await renderSubscribedApp({ pushPermission });
    expect(services.pushGateway.calls).not.toContainEqual({ method: 'register' });
    expect(server.listRecords()).toEqual([]);
  },
);

it.each<Partial<Settings>>([{ language: 'de' }, { dialectCode: 'napoli' }, { units: 'imperial' }])(
  'resends after the change %j',
  async (changes) => {
    const { server, changeSettings } = await renderSubscribedApp();
    await changeSettings(changes);
    expect(server.listRecords()).toMatchObject([changes]);
  },
);

it('sends the follow-me position rounded', async () => {
  const { server, changeSettings } = await renderSubscribedApp();
  const currentPlace = createPlace({ id: 'current', kind: 'current', lat: 44.47612, lon: 11.27548 });
  await changeSettings({ followMe: true, currentPlace });
  expect(server.listRecords()).toMatchObject([{ primaryPlace: { id: 'current', lat: 44.48, lon: 11.28 } }]);
});

it('sends the place of a toggle only while that toggle is on', async () => {
  const targets = { fridayOuting: true, outingPlaceId: PLACE_IDS.trento, snowPlaceId: PLACE_IDS.bolzano };
  const { server } = await renderSubscribedApp({
    settings: { notificationPrefs: { ...DEFAULT_PREFS, ...targets } },
  });
  expect(server.listRecords()).toMatchObject([{ outingPlace: { name: 'Trento' }, snowPlace: null }]);
});

it('deletes the record when every toggle is off', async () => {
  const { server, changeSettings } = await renderSubscribedApp();
  await changeSettings({ notificationPrefs: disableToggles(DEFAULT_PREFS) });
  expect(server.listRecords()).toEqual([]);
});

it('names the previous token after a rotation', async () => {
  const { server, services } = await renderSubscribedApp();
  act(() => services.pushGateway.rotateToken('new-token'));
  await flushQueries();
  expect(server.listRecords()).toMatchObject([
    { pushToken: 'new-token', previousPushToken: FAKE_PUSH_TOKEN },
  ]);
});

it('retries a failure with the toggle on and no error message', async () => {
  const { server, network } = await renderSubscribedApp({ routes: {}, initialUrl: '/notifications' });
  expect(screen.getByRole('switch', { name: 'Rain soon' })).toBeChecked();
  expect(screen.queryByText(/save/i)).toBeNull();

  Object.assign(network.routes, server.routes);
  await advanceTime(MINUTE_MS);
  expect(server.listRecords()).toHaveLength(1);
});

it('sends a change made offline on reconnect', async () => {
  const { server, network, changeSettings } = await renderSubscribedApp();
  act(() => network.setOnline(false));
  await changeSettings({ language: 'de' });
  await changeSettings({ language: 'fr' });
  await advanceTime(MINUTE_MS);
  act(() => network.setOnline(true));
  await advanceTime(MINUTE_MS);
  expect(server.listRecords()).toMatchObject([{ language: 'fr' }]);
});

it('ends with the last state when an earlier request is slow', async () => {
  const { server, network, changeSettings } = await renderSubscribedApp();
  const delaysMs = [5 * SECOND_MS];
  network.routes['PUT /subscription'] = async (request) => {
    await new Promise((resolve) => setTimeout(resolve, delaysMs.shift()));
    return server.routes['PUT /subscription'](request);
  };
  for (const language of ['de', 'fr', 'es', 'fr'] as const) await changeSettings({ language });
  await advanceTime(MINUTE_MS);
  expect(server.listRecords()).toMatchObject([{ language: 'fr' }]);
});

it('deletes a record whose response was lost', async () => {
  const { routes, listRecords } = createFakeSubscriptionApi();
  const storeAndFail = async (request: Request) => void (await routes['PUT /subscription'](request));
  const { changeSettings } = await renderSubscribedApp({
    routes: { ...routes, 'PUT /subscription': storeAndFail },
  });
  expect(listRecords()).toHaveLength(1);

  await changeSettings({ notificationPrefs: disableToggles(DEFAULT_PREFS) });
  await advanceTime(MINUTE_MS);
  expect(listRecords()).toEqual([]);
});

it('renames the Android channels with the language', async () => {
  const { services, changeSettings } = await renderSubscribedApp();
  await changeSettings({ language: 'it' });
  expect(services.pushGateway.calls.findLast(({ method }) => method === 'setChannels')).toMatchObject({
    argument: { rainSoon: 'Sta per piovere' },
  });
});

describe('useEraseSubscription', () => {
  it.each([true, false])('turns the toggles off and resolves to isOnline = %s', async (isOnline) => {
    const { server, services, network } = await renderSubscribedApp();
    screen.unmount();
    network.setOnline(isOnline);
    const { result } = renderHook(useEraseSubscription, {
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });

    expect(await result.current()).toBe(isOnline);
    expect(server.listRecords()).toHaveLength(isOnline ? 0 : 1);
    expect(Object.values(services.settingsStore.getSettings().notificationPrefs)).not.toContain(true);
  });
});
