import type { SqlDatabase, SqlValue } from '../database/SqlDatabase';
import type { CatalogPlace } from './types';

type PlaceRow = Omit<CatalogPlace, 'isRoadPass'> & { isRoadPass: number };

/** Runs `SELECT … FROM places` followed by `clauses`. */
export async function selectPlaces(
  database: SqlDatabase,
  clauses: string,
  params: SqlValue[],
): Promise<CatalogPlace[]> {
  const rows = await database.getAllAsync<PlaceRow>(
    `SELECT id, kind, name, province, region, lat, lon, elevation_m AS elevationM, population, landmass,
       massif, is_road_pass AS isRoadPass
     FROM places ${clauses}`,
    params,
  );
  return rows.map((row) => ({ ...row, isRoadPass: row.isRoadPass === 1 }));
}

export function createPlaceholders(values: readonly SqlValue[]): string {
  return values.map(() => '?').join(', ');
}
