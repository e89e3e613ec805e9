import { averageBy, findMaxBy, groupBy, sumBy } from '@copriti/core/collections';
import { type Day, FORECAST_DAY_COUNT } from '@copriti/core/forecast';
import { addDays, type CalendarDate, getRomeDate, listDates } from '@copriti/core/time';
import type { SkyHour } from './blendHours';
import { roundToDecimals } from './statistics';
import { FOG_CODE, getCloudCode, STORM_CODE } from './weatherCode';

// With fewer hours, the minimum or the maximum could be among the missing ones.
const MIN_HOURS_PER_DAY = 20;
const WET_DAY_MIN_PRECIP_MM = 0.2;
const FOGGY_DAY_MIN_HOUR_COUNT = 4;

type DayTotals = Omit<Day, 'sunrise' | 'sunset' | 'spread' | 'modelCount'>;

interface DayHours {
  date: CalendarDate;
  hours: SkyHour[];
}

/** One day more than is served, so that data fetched before midnight still has 7 days after it. */
export function splitIntoDays(hours: readonly SkyHour[], today: CalendarDate, firstDate = today): DayHours[] {
  const hoursByDate = groupBy(hours, (hour) => getRomeDate(hour.time));
  return listDates(firstDate, addDays(today, FORECAST_DAY_COUNT))
    .map((date) => ({ date, hours: hoursByDate.get(date) ?? [] }))
    .filter((day) => day.hours.length >= MIN_HOURS_PER_DAY);
}

export function getDaytimeCloudPct(hours: readonly SkyHour[]): number {
  const daylightHours = hours.filter((hour) => hour.isDay);
  return Math.round(averageBy(daylightHours, (hour) => hour.cloudPct) ?? 100);
}

function getDominantWeatherCode(hours: readonly SkyHour[]): number {
  if (hours.some((hour) => hour.weatherCode === STORM_CODE)) return STORM_CODE;

  const wettestHour = findMaxBy(hours, (hour) => hour.precipMm);
  if (wettestHour && wettestHour.precipMm >= WET_DAY_MIN_PRECIP_MM) return wettestHour.weatherCode;

  const fogHourCount = hours.filter((hour) => hour.isDay && hour.weatherCode === FOG_CODE).length;
  return fogHourCount >= FOGGY_DAY_MIN_HOUR_COUNT ? FOG_CODE : getCloudCode(getDaytimeCloudPct(hours));
}

export function summarizeDay({ date, hours }: DayHours): DayTotals {
  const temperatures = hours.map((hour) => hour.tempC);
  return {
    date,
    minC: Math.min(...temperatures),
    maxC: Math.max(...temperatures),
    precipSumMm: roundToDecimals(
      sumBy(hours, (hour) => hour.precipMm),
      1,
    ),
    precipProbMax: Math.max(...hours.map((hour) => hour.precipProb)),
    snowfallSumCm: roundToDecimals(
      sumBy(hours, (hour) => hour.snowfallCm),
      1,
    ),
    weatherCodeDom: getDominantWeatherCode(hours),
  };
}
