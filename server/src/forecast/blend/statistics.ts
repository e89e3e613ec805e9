import { averageBy, sumBy } from '@copriti/core/collections';

export function getMean(values: readonly number[]): number | undefined {
  return averageBy(values, (value) => value);
}

export function getMedian(values: readonly number[]): number | undefined {
  const sorted = values.toSorted((left, right) => left - right);
  const middleIndex = (sorted.length - 1) / 2;
  return getMean(sorted.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** The direction of the sum of unit vectors, in whole degrees: 350° and 10° give 0°. */
export function getMeanDirection(directionsDeg: readonly number[]): number | undefined {
  if (directionsDeg.length === 0) return undefined;
  const angles = directionsDeg.map((degrees) => (degrees * Math.PI) / 180);
  const meanAngle = Math.atan2(sumBy(angles, Math.sin), sumBy(angles, Math.cos));
  return (Math.round((meanAngle * 180) / Math.PI) + 360) % 360;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}
