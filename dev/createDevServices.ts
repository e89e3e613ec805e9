import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Services } from '@/services/Services';
import { createApiClient } from '@/services/api/apiClient';
import type { DeviceAdapters } from '@/services/createDeviceAdapters';
import { openDeviceStorage } from '@/services/openDeviceStorage';
import type { HomeWidget } from '@/services/widget/HomeWidget';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { waitForDatabaseFiles } from './browser/waitForDatabaseFiles';
import { getDevOptions } from './devOptions';
import { joinScenario } from './joinScenario';
import { createFakePushGateway } from './push/createFakePushGateway';
import { pollRelayPushes } from './push/pollRelayPushes';
import { seedStorage } from './seedStorage';

/** The dev server runs beside Metro, so Metro's host reaches it from a phone on the same network too. */
function getDevServerUrl(): string {
  const metroHost = Constants.expoConfig?.hostUri ?? 'localhost';
  return `http://${new URL(`http://${metroHost}`).hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`;
}

async function createAdapters(): Promise<DeviceAdapters> {
  if (Platform.OS === 'web') return createBrowserAdapters();
  // Imported on demand, because several of these libraries throw when a browser loads them.
  return (await import('@/services/createDeviceAdapters')).createDeviceAdapters();
}

export async function createDevServices(homeWidget: HomeWidget): Promise<Services> {
  const { apiUrl = getDevServerUrl(), pushPermission, seed } = getDevOptions();
  if (Platform.OS === 'web') await waitForDatabaseFiles();
  const storage = await openDeviceStorage();
  const clock = await joinScenario(apiUrl, storage.database);
  if (seed) await seedStorage(storage, seed, clock.getTime());
  // Lets the screenshot run change the language without leaving the screen.
  globalThis.copritiDevSettingsStore = storage.settingsStore;

  const api = createApiClient(apiUrl, fetch);
  const pushGateway = createFakePushGateway(api, AsyncStorage, pushPermission);
  pollRelayPushes(apiUrl, pushGateway.firePush);

  return { ...storage, ...(await createAdapters()), api, apiUrl, clock, homeWidget, pushGateway };
}
