import type { ForecastPoint } from '@copriti/core/places';

const CELLS_PER_DEGREE = 50;

/** A point rounded to 0.02° at its exact elevation: the unit that is requested and cached. */
export interface Cell extends ForecastPoint {
  cacheKey: string;
}

function snapToGrid(degrees: number): number {
  return Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
}

export function getCell(keyPrefix: string, point: ForecastPoint): Cell {
  const lat = snapToGrid(point.lat);
  const lon = snapToGrid(point.lon);
  const elevationM = Math.round(point.elevationM);
  return { lat, lon, elevationM, cacheKey: `${keyPrefix}:${lat}:${lon}:${elevationM}` };
}
