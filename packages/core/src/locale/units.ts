import { formatDecimal } from './text';
import type { UnitSystem } from './types';

const FAHRENHEIT_PER_CELSIUS = 1.8;
const FREEZING_POINT_F = 32;
const KM_PER_MILE = 1.609344;

/** Rounded to a whole degree. */
export function convertTemperatureDifference(differenceC: number, units: UnitSystem): number {
  return Math.round(units === 'metric' ? differenceC : differenceC * FAHRENHEIT_PER_CELSIUS);
}

export function formatTemperature(tempC: number, units: UnitSystem): string {
  const degrees = units === 'metric' ? tempC : tempC * FAHRENHEIT_PER_CELSIUS + FREEZING_POINT_F;
  // A whole temperature has no separator, so it reads the same in every language.
  return `${formatDecimal(degrees, 'en', 0)}°`;
}

/** Rounded to a whole km/h or mph. */
export function convertSpeed(speedKmh: number, units: UnitSystem): number {
  return Math.round(units === 'metric' ? speedKmh : speedKmh / KM_PER_MILE);
}

export function formatSpeed(speedKmh: number, units: UnitSystem): string {
  return `${convertSpeed(speedKmh, units)} ${units === 'metric' ? 'km/h' : 'mph'}`;
}
