import type { ForecastSummary } from '@copriti/core/forecast';
import type { Coordinates } from '@copriti/core/places';
import { addDays, type EpochMs, floorInstant, getRomeDate, HOUR_MS, toIsoInstant } from '@copriti/core/time';
import { blendSkyHours } from '../blend/blendHours';
import { getDaytimeCloudPct, splitIntoDays, summarizeDay } from '../blend/summarizeDay';
import type { ModelHour } from '../modelHours';

const SUMMARY_HOUR_COUNT = 24;

export function blendSummary(
  modelHours: readonly ModelHour[],
  coordinates: Coordinates,
  fetchedAt: EpochMs,
): ForecastSummary {
  const skyHours = blendSkyHours(modelHours, coordinates);
  const firstHourTime = toIsoInstant(floorInstant(fetchedAt, HOUR_MS));
  const today = getRomeDate(fetchedAt);
  const daysFromYesterday = splitIntoDays(skyHours, today, addDays(today, -1)).map((day) => ({
    ...summarizeDay(day),
    daytimeCloudPct: getDaytimeCloudPct(day.hours),
    daytimeMinC: Math.min(...day.hours.filter((hour) => hour.isDay).map((hour) => hour.tempC)),
  }));
  return {
    fetchedAt: toIsoInstant(fetchedAt),
    hours: skyHours
      .filter((hour) => hour.time >= firstHourTime)
      .slice(0, SUMMARY_HOUR_COUNT)
      .map(({ time, tempC, weatherCode, isDay }) => ({ time, tempC, weatherCode, isDay })),
    days: daysFromYesterday
      .filter((day) => day.date >= today)
      .map((day) => ({
        ...day,
        previousDaySnowfallCm:
          daysFromYesterday.find(({ date }) => addDays(date, 1) === day.date)?.snowfallSumCm ?? null,
      })),
  };
}
