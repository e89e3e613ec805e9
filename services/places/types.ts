import type { Landmass, Place, PlaceKind } from '@copriti/core/places';

export interface CatalogPlace extends Place {
  /** The 2011 census, for ranking only. `null` for a mountain site and where unknown. */
  population: number | null;
  landmass: Landmass;
  /** The mountain group of a site, such as "Gran Sasso". `null` for a municipality and where unknown. */
  massif: string | null;
  /** Whether the place is a pass that a paved public road reaches. */
  isRoadPass: boolean;
}

export interface NearbyPlace extends CatalogPlace {
  distanceKm: number;
}

export interface PlaceFilter {
  kinds: readonly PlaceKind[];
  limit: number;
}
