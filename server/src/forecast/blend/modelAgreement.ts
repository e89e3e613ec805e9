import type { Day } from '@copriti/core/forecast';
import { collectValues, type ModelHour } from '../modelHours';
import { getMean, getMedian, roundToDecimals } from './statistics';

function listPairDifferences(values: readonly number[]): number[] {
  return values.flatMap((value, index) =>
    values.slice(index + 1).map((otherValue) => Math.abs(value - otherValue)),
  );
}

/**
 * `spread` is the mean absolute temperature difference between each pair of models, and at least `minSpread`.
 * `modelCount` is the number of models that cover most of `dayHours`.
 */
export function measureModelAgreement(
  dayHours: readonly ModelHour[],
  minSpread: number,
): Pick<Day, 'spread' | 'modelCount'> {
  const temperaturesByHour = dayHours.map((hour) => collectValues(hour.models, 'tempC'));
  const modelCount = Math.floor(
    getMedian(temperaturesByHour.map((temperatures) => temperatures.length)) ?? 0,
  );
  const meanDifference = getMean(temperaturesByHour.flatMap(listPairDifferences));
  if (modelCount < 2 || meanDifference === undefined) return { spread: null, modelCount };
  return { spread: Math.max(roundToDecimals(meanDifference, 2), minSpread), modelCount };
}
