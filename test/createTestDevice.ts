import { getTestTime } from '@copriti/core/testing';
import { type EpochMs, systemClock } from '@copriti/core/time';
import { createFakeLocator, type FakeLocator } from '@/dev/createFakeLocator';
import { createFakeReminderScheduler } from '@/dev/createFakeReminderScheduler';
import { createFakeWidget } from '@/dev/createFakeWidget';
import { createFakePushGateway } from '@/dev/push/createFakePushGateway';
import { seedStorage } from '@/dev/seedStorage';
import { textDateTimePicker } from '@/dev/textDateTimePicker';
import type { Services } from '@/services/Services';
import { migrateDatabase } from '@/services/database/migrateDatabase';
import type { PushPermission } from '@/services/push/PushGateway';
import type { Settings } from '@/services/settings/settings';
import { openSettingsStore } from '@/services/settings/settingsStore';
import { createFakeMapPage } from './createFakeMapPage';
import { createFakeNetwork, type RouteHandlers, TEST_API_URL } from './createFakeNetwork';
import { createMemoryStorage } from './createMemoryStorage';
import { openSqlJsDatabase } from './openSqlJsDatabase';
import { openTestPlaceCatalog } from './openTestPlaceCatalog';
import { PLACE_IDS } from './placeIds';

export interface TestDeviceOptions {
  now?: EpochMs;
  placeIds?: string[];
  position?: FakeLocator['position'];
  pushPermission?: PushPermission;
  settings?: Partial<Settings>;
  routes?: RouteHandlers;
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** An onboarded phone in English with real SQL and a fake network. Its clock is Jest's fake system time. */
export async function createTestDevice(options: TestDeviceOptions = {}) {
  const { now = getTestTime('08:00'), placeIds = [PLACE_IDS.bologna], settings = {} } = options;
  const storage = {
    database: await openSqlJsDatabase(),
    placeCatalog: await openTestPlaceCatalog(),
    settingsStore: await openSettingsStore(createMemoryStorage(), 'en'),
  };
  await migrateDatabase(storage.database);
  await seedStorage(storage, { placeIds, settings }, now);
  jest.useFakeTimers({ now });

  const network = createFakeNetwork(options.routes);
  const mapPage = createFakeMapPage();
  const services = {
    ...storage,
    api: network.api,
    apiUrl: TEST_API_URL,
    appearance: { setColorScheme: jest.fn() },
    clock: systemClock,
    connectivity: network.connectivity,
    dateTimePicker: textDateTimePicker,
    homeWidget: createFakeWidget(),
    locator: createFakeLocator(options.position),
    PageView: mapPage.PageView,
    pushGateway: createFakePushGateway(network.api, createMemoryStorage(), options.pushPermission),
    reminderScheduler: createFakeReminderScheduler(),
  } satisfies Services;
  return { services, network, mapPage };
}
