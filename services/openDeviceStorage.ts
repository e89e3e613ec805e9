import AsyncStorage from '@react-native-async-storage/async-storage';
import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';
import placesAssetId from '@/assets/data/places.db';
import placesMetadata from '@/assets/data/places.version.json';
import type { Services } from './Services';
import type { SqlDatabase } from './database/SqlDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { createPlaceCatalog, type PlaceCatalog } from './places/placeCatalog';
import { getDeviceLanguage } from './settings/deviceLanguage';
import { openSettingsStore } from './settings/settingsStore';

const PLACES_DATABASE_NAME = 'places.db';
const PLACES_VERSION_KEY = 'placesVersion';

export type DeviceStorage = Pick<Services, 'database' | 'placeCatalog' | 'settingsStore'>;

/** A retried start-up would otherwise share a connection that Android closes when the first handle is collected. */
function openDatabase(databaseName: string): Promise<SqlDatabase> {
  return openDatabaseAsync(databaseName, { useNewConnection: true });
}

async function openUserDatabase(): Promise<SqlDatabase> {
  const database = await openDatabase('copriti.db');
  await migrateDatabase(database);
  return database;
}

async function openPlaceCatalog(): Promise<PlaceCatalog> {
  // The import is not atomic. The version is stored after it, so the next launch repeats an interrupted one.
  if ((await AsyncStorage.getItem(PLACES_VERSION_KEY)) !== placesMetadata.version) {
    await importDatabaseFromAssetAsync(PLACES_DATABASE_NAME, {
      assetId: placesAssetId,
      forceOverwrite: true,
    });
    await AsyncStorage.setItem(PLACES_VERSION_KEY, placesMetadata.version);
  }
  return createPlaceCatalog(await openDatabase(PLACES_DATABASE_NAME));
}

export async function openDeviceStorage(): Promise<DeviceStorage> {
  return {
    database: await openUserDatabase(),
    placeCatalog: await openPlaceCatalog(),
    settingsStore: await openSettingsStore(AsyncStorage, getDeviceLanguage()),
  };
}
