import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';
import placesAssetId from '@/assets/data/places.db';
import placesMetadata from '@/assets/data/places.version.json';
import type { Services } from './Services';
import type { SqlDatabase } from './database/SqlDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { createPlaceCatalog, type PlaceCatalog } from './places/placeCatalog';
import { selectLanguage } from './settings/settings';
import { openSettingsStore } from './settings/settingsStore';

export type DeviceStorage = Pick<Services, 'database' | 'placeCatalog' | 'settingsStore'>;

async function openUserDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync('copriti.db');
  await migrateDatabase(database);
  return database;
}

async function openPlaceCatalog(): Promise<PlaceCatalog> {
  // The import keeps an existing file, so the name carries the data version.
  const databaseName = `places-${placesMetadata.version}.db`;
  await importDatabaseFromAssetAsync(databaseName, { assetId: placesAssetId });
  return createPlaceCatalog(await openDatabaseAsync(databaseName));
}

export async function openDeviceStorage(): Promise<DeviceStorage> {
  const deviceLanguage = selectLanguage(getLocales().map((locale) => locale.languageCode));
  return {
    database: await openUserDatabase(),
    placeCatalog: await openPlaceCatalog(),
    settingsStore: await openSettingsStore(AsyncStorage, deviceLanguage),
  };
}
