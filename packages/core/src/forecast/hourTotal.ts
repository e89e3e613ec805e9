import { sumBy } from '../collections';
import { type EpochMs, HOUR_MS } from '../time';
import { getHoursBetween } from './selectors';
import type { Hour } from './types';

export interface HourTotal {
  amount: number;
  /** When `false`, an hour is absent and `amount` is only a lower bound. */
  isComplete: boolean;
}

/** `start` and the exclusive `end` must be whole hours. */
export function sumHours(
  hours: readonly Hour[],
  field: 'precipMm' | 'snowfallCm',
  start: EpochMs,
  end: EpochMs,
): HourTotal {
  const summedHours = getHoursBetween(hours, start, end);
  return {
    // Rounding keeps floating-point error from moving the sum across a threshold.
    amount: Number(sumBy(summedHours, (hour) => hour[field]).toFixed(2)),
    isComplete: summedHours.length === (end - start) / HOUR_MS,
  };
}
