import type { Coordinates } from '@copriti/core/places';
import { getSearchCentre, SEARCH_RADIUS_KM, TRIP_CELL_SIZE_DEG, type TripMode } from '@copriti/core/trips';
import type { CatalogPlace, PlaceCatalog } from '@/services/places/placeCatalog';

/** The places whose summaries a search requests: one town per grid cell, or every road pass. */
export async function findTripPlaces(
  catalog: PlaceCatalog,
  start: Coordinates,
  mode: TripMode,
): Promise<CatalogPlace[]> {
  const centre = getSearchCentre(start);
  const [nearestTown] = await catalog.findNearestPlaces(start, { kinds: ['municipality'], limit: 1 });
  const places =
    mode === 'car'
      ? await catalog.findCellTownsWithin(centre, SEARCH_RADIUS_KM, TRIP_CELL_SIZE_DEG)
      : (await catalog.findPlacesWithin(centre, SEARCH_RADIUS_KM, ['pass'])).filter(
          (pass) => pass.isRoadPass,
        );
  return places.filter((place) => place.landmass === nearestTown?.landmass);
}
