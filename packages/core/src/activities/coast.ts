import { type Coordinates, getDistanceKm } from '../places';
import coastlines from './coastlines.json';

const COAST_MAX_DISTANCE_KM = 15;
/** The squared cosine of 42°, Italy's middle latitude: it puts degrees of longitude on the scale of latitude. */
const LON_WEIGHT = 0.55;

/** Each coastline is a list of `lat,lon` vertices, accurate to a few kilometres. */
const SEGMENTS = Object.values(coastlines).flatMap((coastline) => {
  const vertices = coastline.split(' ').map((vertex) => {
    const [lat, lon] = vertex.split(',');
    return { lat: Number(lat), lon: Number(lon) };
  });
  return vertices.map((start, index) => ({ start, end: vertices[index + 1] ?? start }));
});

function projectOntoSegment(point: Coordinates, start: Coordinates, end: Coordinates): Coordinates {
  if (start === end) return start;
  const deltaLat = end.lat - start.lat;
  const deltaLon = end.lon - start.lon;
  const projection =
    ((point.lat - start.lat) * deltaLat + (point.lon - start.lon) * deltaLon * LON_WEIGHT) /
    (deltaLat ** 2 + deltaLon ** 2 * LON_WEIGHT);
  const fraction = Math.min(1, Math.max(0, projection));
  return { lat: start.lat + fraction * deltaLat, lon: start.lon + fraction * deltaLon };
}

export function isNearCoast(point: Coordinates): boolean {
  return SEGMENTS.some(
    ({ start, end }) => getDistanceKm(point, projectOntoSegment(point, start, end)) <= COAST_MAX_DISTANCE_KM,
  );
}
