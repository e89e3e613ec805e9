import type { Coordinates } from '../places';
import { MAX_TRIP_DISTANCE_KM } from './destinations';

/** A cell is about 22 × 24 km and contributes its largest town. */
export const TRIP_CELL_SIZE_DEG: Coordinates = { lat: 0.2, lon: 0.3 };

const MAX_CELL_HALF_DIAGONAL_KM = 18;

/** Measured from a cell's centre, this covers the driving range of every start in the cell. */
export const SEARCH_RADIUS_KM = MAX_TRIP_DISTANCE_KM + MAX_CELL_HALF_DIAGONAL_KM;

function snapToCellCentre(degrees: number, cellSizeDeg: number): number {
  return (Math.floor(degrees / cellSizeDeg) + 0.5) * cellSizeDeg;
}

/** All starts in one cell share a search area, so they send the same request and hit the same caches. */
export function getSearchCentre({ lat, lon }: Coordinates): Coordinates {
  return {
    lat: snapToCellCentre(lat, TRIP_CELL_SIZE_DEG.lat),
    lon: snapToCellCentre(lon, TRIP_CELL_SIZE_DEG.lon),
  };
}
