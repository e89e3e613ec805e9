import type { EpochMs } from '@copriti/core/time';
import { insertSavedPlace } from '@/features/places/savedPlaceRepository';
import type { DeviceStorage } from '@/services/openDeviceStorage';
import type { DevOptions } from './devOptions';

/** Leaves `storage` as onboarding would. Does nothing on later launches. */
export async function seedStorage(
  storage: DeviceStorage,
  { placeIds, settings }: NonNullable<DevOptions['seed']>,
  now: EpochMs,
): Promise<void> {
  if (storage.settingsStore.getSettings().isOnboarded) return;

  for (const placeId of placeIds) {
    const place = await storage.placeCatalog.getPlace(placeId);
    if (!place) throw new Error(`placeIds contains "${placeId}", which is not in the catalog`);
    await insertSavedPlace(storage.database, place, now);
  }
  await storage.settingsStore.updateSettings({ isOnboarded: true, ...settings });
}
