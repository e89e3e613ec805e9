import type { Coordinates } from '@copriti/core/places';
import borderRings from '@/assets/data/italy-border.json';

function isEdgeDueEast(position: Coordinates, start: Coordinates, end: Coordinates): boolean {
  if (start.lat > position.lat === end.lat > position.lat) return false;
  const fraction = (position.lat - start.lat) / (end.lat - start.lat);
  return start.lon + fraction * (end.lon - start.lon) > position.lon;
}

/**
 * Ray casting against the border, territorial waters included. The distance to the nearest municipality
 * cannot decide this: Lugano is 4 km from one, and parts of Roma are over 10 km from any.
 */
export function isInItaly(position: Coordinates): boolean {
  const crossings = borderRings.flatMap((ring) =>
    ring.filter((start, index) => isEdgeDueEast(position, start, ring[index + 1] ?? start)),
  );
  return crossings.length % 2 === 1;
}
