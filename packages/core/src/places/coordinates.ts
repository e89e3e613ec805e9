import type { Coordinates } from './types';

const EARTH_RADIUS_KM = 6371;

/** Italy and its surroundings: the area for which the server answers. */
export const SERVICE_AREA = { minLat: 35, maxLat: 48, minLon: 6, maxLon: 19 } as const;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Rounds to 0.01°, about 1 km: the precision at which a device's position leaves the phone. */
export function roundPosition({ lat, lon }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
}
