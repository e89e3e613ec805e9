import type { Place } from '@copriti/core/places';
import { type EpochMs, type IsoInstant, toIsoInstant } from '@copriti/core/time';
import type { SqlDatabase } from '@/services/database/SqlDatabase';

/** A full copy of the catalog's row, so that it outlives a merger or a removal in a later catalog. */
export interface SavedPlace extends Place {
  /** The user's own name for the place, such as "Casa". */
  customName: string | null;
  sortIndex: number;
  createdAt: IsoInstant;
}

export function listSavedPlaces(database: SqlDatabase): Promise<SavedPlace[]> {
  return database.getAllAsync<SavedPlace>(
    `SELECT id, kind, name, custom_name AS customName, province, region, lat, lon,
            elevation_m AS elevationM, sort_index AS sortIndex, created_at AS createdAt
     FROM saved_places ORDER BY sort_index`,
    [],
  );
}

/** Appends `place`. A place that is already saved keeps its name and order. */
export async function insertSavedPlace(database: SqlDatabase, place: Place, now: EpochMs): Promise<void> {
  await database.runAsync(
    `INSERT OR IGNORE INTO saved_places (id, kind, name, province, region, lat, lon, elevation_m, created_at, sort_index)
     SELECT ?, ?, ?, ?, ?, ?, ?, ?, ?, COALESCE(MAX(sort_index) + 1, 0) FROM saved_places`,
    [
      place.id,
      place.kind,
      place.name,
      place.province,
      place.region,
      place.lat,
      place.lon,
      place.elevationM,
      toIsoInstant(now),
    ],
  );
}

export async function deleteSavedPlace(database: SqlDatabase, placeId: string): Promise<void> {
  await database.runAsync('DELETE FROM saved_places WHERE id = ?', [placeId]);
}

/** A blank `name`, or the place's own, removes the custom name. */
export async function renameSavedPlace(database: SqlDatabase, placeId: string, name: string): Promise<void> {
  const customName = name.trim().replace(/\s+/g, ' ') || null;
  await database.runAsync('UPDATE saved_places SET custom_name = NULLIF(?, name) WHERE id = ?', [
    customName,
    placeId,
  ]);
}

/** Gives each of `placeIds` its index in that list. Other places keep theirs. */
export async function reorderSavedPlaces(database: SqlDatabase, placeIds: string[]): Promise<void> {
  const cases = placeIds.map((_, index) => `WHEN ? THEN ${index}`).join(' ');
  await database.runAsync(
    `UPDATE saved_places SET sort_index = CASE id ${cases} ELSE sort_index END`,
    placeIds,
  );
}
