import type { Coordinates, PlaceKind } from '@copriti/core/places';
import type { SqlDatabase } from '../database/SqlDatabase';
import { findCellTownsWithin, findNearestPlaces, findPlacesWithin } from './nearbyPlaces';
import { selectPlaces } from './placeRows';
import { searchPlaces } from './placeSearch';
import type { CatalogPlace, NearbyPlace, PlaceFilter } from './types';

export type { CatalogPlace, NearbyPlace };

/** Read-only access to the bundled municipalities and mountain sites. */
export interface PlaceCatalog {
  /** Best match first. A blank or oversized `query` has no results. */
  searchPlaces(query: string, filter: PlaceFilter): Promise<CatalogPlace[]>;
  getPlace(id: string): Promise<CatalogPlace | null>;
  /** Nearest first, however far: check `distanceKm` for a position that may be outside Italy. */
  findNearestPlaces(coordinates: Coordinates, filter: PlaceFilter): Promise<NearbyPlace[]>;
  /** Nearest first. */
  findPlacesWithin(
    coordinates: Coordinates,
    radiusKm: number,
    kinds: readonly PlaceKind[],
  ): Promise<NearbyPlace[]>;
  /** The most populous municipality of each landmass in each cell of a fixed grid. Nearest first. */
  findCellTownsWithin(
    coordinates: Coordinates,
    radiusKm: number,
    cellSizeDeg: Coordinates,
  ): Promise<NearbyPlace[]>;
  /** Most populous first. A province can have several capitals. */
  listProvincialCapitals(): Promise<CatalogPlace[]>;
  /** Most populous first. */
  listLargestMunicipalities(limit: number): Promise<CatalogPlace[]>;
}

export function createPlaceCatalog(database: SqlDatabase): PlaceCatalog {
  return {
    searchPlaces: (query, filter) => searchPlaces(database, query, filter),
    getPlace: async (id) => (await selectPlaces(database, 'WHERE id = ?', [id]))[0] ?? null,
    findNearestPlaces: (coordinates, filter) => findNearestPlaces(database, coordinates, filter),
    findPlacesWithin: (coordinates, radiusKm, kinds) =>
      findPlacesWithin(database, coordinates, radiusKm, kinds),
    findCellTownsWithin: (coordinates, radiusKm, cellSizeDeg) =>
      findCellTownsWithin(database, coordinates, radiusKm, cellSizeDeg),
    listProvincialCapitals: () =>
      selectPlaces(database, 'WHERE is_provincial_capital ORDER BY population DESC', []),
    listLargestMunicipalities: (limit) =>
      selectPlaces(database, "WHERE kind = 'municipality' ORDER BY population DESC LIMIT ?", [limit]),
  };
}
