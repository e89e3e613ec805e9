import { getCyclicItem } from '../collections';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
type CompassPoint = (typeof COMPASS_POINTS)[number];

const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length;

export function getCompassPoint(degrees: number): CompassPoint {
  return getCyclicItem(COMPASS_POINTS, Math.round(degrees / DEGREES_PER_POINT));
}
