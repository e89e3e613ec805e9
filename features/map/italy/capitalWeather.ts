import type { ForecastSummary, SummaryHour } from '@copriti/core/forecast';
import type { Place } from '@copriti/core/places';
import { type CalendarDate, type EpochMs, toEpochMs } from '@copriti/core/time';

type Weather = Omit<SummaryHour, 'time'>;

export interface CapitalWeather extends Weather {
  place: Place;
}

/** A whole day, or the hour that starts at an instant. */
type Period = CalendarDate | EpochMs;

function findWeather({ hours, days }: ForecastSummary, period: Period): Weather | undefined {
  if (typeof period === 'number') return hours.find((hour) => toEpochMs(hour.time) === period);
  const day = days.find(({ date }) => date === period);
  return day && { tempC: day.maxC, weatherCode: day.weatherCodeDom, isDay: true };
}

/** `summaries` is parallel to `places`. A place without a forecast for `period` is left out. */
export function listCapitalWeather(
  places: readonly Place[],
  summaries: readonly (ForecastSummary | null)[],
  period: Period,
): CapitalWeather[] {
  return places.flatMap((place, index) => {
    const summary = summaries[index];
    const weather = summary && findWeather(summary, period);
    return weather ? [{ ...weather, place }] : [];
  });
}
