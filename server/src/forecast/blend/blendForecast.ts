import { groupBy } from '@copriti/core/collections';
import type { Day, Forecast } from '@copriti/core/forecast';
import type { Coordinates } from '@copriti/core/places';
import { type EpochMs, getRomeDate, toIsoInstant } from '@copriti/core/time';
import type { ModelHour } from '../modelHours';
import { blendHours } from './blendHours';
import { measureModelAgreement } from './modelAgreement';
import { splitIntoDays, summarizeDay } from './summarizeDay';
import { getSunTimes } from './sunTimes';

export function blendForecast(
  modelHours: readonly ModelHour[],
  coordinates: Coordinates,
  fetchedAt: EpochMs,
): Forecast {
  const hours = blendHours(modelHours, coordinates);
  const modelHoursByDate = groupBy(modelHours, (hour) => getRomeDate(hour.time));

  const days: Day[] = [];
  // Short-range models drop out during the week; without this floor a later day could look more certain.
  let minSpread = 0;
  for (const day of splitIntoDays(hours, getRomeDate(fetchedAt))) {
    const agreement = measureModelAgreement(modelHoursByDate.get(day.date) ?? [], minSpread);
    minSpread = agreement.spread ?? minSpread;
    days.push({ ...summarizeDay(day), ...getSunTimes(day.date, coordinates), ...agreement });
  }
  return { fetchedAt: toIsoInstant(fetchedAt), hours, days };
}
