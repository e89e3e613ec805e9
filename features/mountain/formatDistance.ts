import { type Coordinates, getDistanceKm } from '@copriti/core/places';

/** The straight-line distance, such as "29 km". */
export function formatDistance(from: Coordinates, to: Coordinates): string {
  return `${Math.max(Math.round(getDistanceKm(from, to)), 1)}\u00a0km`;
}
