import { type Coordinates, getDistanceKm, type PlaceKind } from '@copriti/core/places';
import type { SqlDatabase, SqlValue } from '../database/SqlDatabase';
import { createPlaceholders, selectPlaces } from './placeRows';
import type { CatalogPlace, NearbyPlace, PlaceFilter } from './types';

// SQLite builds differ in their trigonometric functions, so SQL preselects on a flat projection.
const FLAT_DISTANCE_SQUARED = '((lat - ?1) * (lat - ?1) * ?3 + (lon - ?2) * (lon - ?2) * ?4)';
/** The largest ratio of flat to great-circle distance within Italy, rounded up. */
const MAX_FLAT_DISTANCE_RATIO = 1.1;

function getFlatDistanceParams(origin: Coordinates): number[] {
  const kmPerLatDegree = getDistanceKm(origin, { lat: origin.lat + 1, lon: origin.lon });
  const kmPerLonDegree = getDistanceKm(origin, { lat: origin.lat, lon: origin.lon + 1 });
  return [origin.lat, origin.lon, kmPerLatDegree ** 2, kmPerLonDegree ** 2];
}

function sortByDistance(places: CatalogPlace[], origin: Coordinates): NearbyPlace[] {
  return places
    .map((place) => ({ ...place, distanceKm: getDistanceKm(origin, place) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

export async function findNearestPlaces(
  database: SqlDatabase,
  origin: Coordinates,
  { kinds, limit }: PlaceFilter,
): Promise<NearbyPlace[]> {
  const places = await selectPlaces(
    database,
    `JOIN (SELECT id, ${FLAT_DISTANCE_SQUARED} AS distance_squared FROM places
           WHERE kind IN (${createPlaceholders(kinds)}) ORDER BY distance_squared LIMIT ?) USING (id)`,
    [...getFlatDistanceParams(origin), ...kinds, limit],
  );
  return sortByDistance(places, origin);
}

/** The places within `radiusKm` that satisfy the SQL `condition`. */
async function selectPlacesWithin(
  database: SqlDatabase,
  origin: Coordinates,
  radiusKm: number,
  condition: string,
  conditionParams: readonly SqlValue[],
): Promise<NearbyPlace[]> {
  const places = await selectPlaces(database, `WHERE ${FLAT_DISTANCE_SQUARED} <= ? AND ${condition}`, [
    ...getFlatDistanceParams(origin),
    (radiusKm * MAX_FLAT_DISTANCE_RATIO) ** 2,
    ...conditionParams,
  ]);
  return sortByDistance(places, origin).filter(({ distanceKm }) => distanceKm <= radiusKm);
}

export function findPlacesWithin(
  database: SqlDatabase,
  origin: Coordinates,
  radiusKm: number,
  kinds: readonly PlaceKind[],
): Promise<NearbyPlace[]> {
  return selectPlacesWithin(database, origin, radiusKm, `kind IN (${createPlaceholders(kinds)})`, kinds);
}

export function findCellTownsWithin(
  database: SqlDatabase,
  origin: Coordinates,
  radiusKm: number,
  cellSizeDeg: Coordinates,
): Promise<NearbyPlace[]> {
  // With a single MAX aggregate, SQLite reads `id` from the row that holds the maximum.
  const isLargestInCell = `id IN (SELECT id FROM (
    SELECT id, MAX(IFNULL(population, 0)) FROM places WHERE kind = 'municipality'
    GROUP BY CAST(lat / ? AS INTEGER), CAST(lon / ? AS INTEGER), landmass))`;
  return selectPlacesWithin(database, origin, radiusKm, isLargestInCell, [cellSizeDeg.lat, cellSizeDeg.lon]);
}
