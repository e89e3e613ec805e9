import { findMinBy } from '@copriti/core/collections';
import { type Coordinates, getDistanceKm } from '@copriti/core/places';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Geometry, MultiPolygon, Polygon } from 'geojson';

/** Covers piers, islets, border summits and rounded positions on the coast. */
const MAX_FALLBACK_DISTANCE_KM = 15;

type ZoneGeometry = Polygon | MultiPolygon;

export interface Zone {
  code: string;
  name: string;
  geometry: ZoneGeometry;
  bounds: { minLat: number; maxLat: number; minLon: number; maxLon: number };
}

function listVertices(geometry: ZoneGeometry): Coordinates[] {
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  return (rings.flat() as [number, number][]).map(([lon, lat]) => ({ lat, lon }));
}

export function createZone(code: string, name: string, geometry: Geometry): Zone {
  if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') {
    throw new Error(`Zone ${code} has geometry type ${geometry.type}, expected a polygon`);
  }
  const bounds = { minLat: Infinity, maxLat: -Infinity, minLon: Infinity, maxLon: -Infinity };
  for (const { lat, lon } of listVertices(geometry)) {
    bounds.minLat = Math.min(bounds.minLat, lat);
    bounds.maxLat = Math.max(bounds.maxLat, lat);
    bounds.minLon = Math.min(bounds.minLon, lon);
    bounds.maxLon = Math.max(bounds.maxLon, lon);
  }
  return { code, name, geometry, bounds };
}

/** 0 inside the zone's bounding box. */
export function getBoundsDistanceKm({ bounds }: Zone, point: Coordinates): number {
  return getDistanceKm(point, {
    lat: Math.min(Math.max(point.lat, bounds.minLat), bounds.maxLat),
    lon: Math.min(Math.max(point.lon, bounds.minLon), bounds.maxLon),
  });
}

export function containsPoint({ bounds, geometry }: Zone, { lat, lon }: Coordinates): boolean {
  const isInBounds =
    lat >= bounds.minLat && lat <= bounds.maxLat && lon >= bounds.minLon && lon <= bounds.maxLon;
  return isInBounds && booleanPointInPolygon([lon, lat], geometry);
}

function getVertexDistanceKm({ geometry }: Zone, point: Coordinates): number {
  return listVertices(geometry).reduce(
    (minKm, vertex) => Math.min(minKm, getDistanceKm(point, vertex)),
    Infinity,
  );
}

function findNearestZone(zones: Zone[], point: Coordinates): Zone | undefined {
  const candidates = zones
    .filter((zone) => getBoundsDistanceKm(zone, point) <= MAX_FALLBACK_DISTANCE_KM)
    .map((zone) => ({ zone, distanceKm: getVertexDistanceKm(zone, point) }))
    .filter(({ distanceKm }) => distanceKm <= MAX_FALLBACK_DISTANCE_KM);
  return findMinBy(candidates, ({ distanceKm }) => distanceKm)?.zone;
}

/** The zone that contains `point`, else the nearest one. `undefined` for a point far from all of them. */
export function findZone(zones: Zone[], point: Coordinates): Zone | undefined {
  return zones.find((zone) => containsPoint(zone, point)) ?? findNearestZone(zones, point);
}
