import type { Forecast, Hour } from '../forecast';
import { type EpochMs, toEpochMs } from '../time';
import { createForecast } from './forecastFactory';

/** The bounds are inclusive and count hours from 00:00 of `TEST_DATE`: 31 is 07:00 on the next day. */
export type HourSpan = [firstHour: number, lastHour: number, overrides: Partial<Hour>];

export const HOUR_PRESETS = {
  rain: { precipProb: 60, precipMm: 1, weatherCode: 61 },
  heavyRain: { precipProb: 90, precipMm: 9, weatherCode: 65 },
  possibleRain: { precipProb: 35, precipMm: 8 },
  storm: { precipProb: 70, precipMm: 5, weatherCode: 95 },
  snow: { precipProb: 80, precipMm: 1, weatherCode: 73, tempC: -1, feelsC: -4 },
  gale: { gustKmh: 60 },
  wind: { gustKmh: 40 },
  heat: { tempC: 33, feelsC: 35 },
  frost: { tempC: -2, feelsC: -4 },
  fog: { weatherCode: 45 },
  overcast: { weatherCode: 3 },
  partlyCloudy: { weatherCode: 2 },
} satisfies Record<string, Partial<Hour>>;

/** A mild and clear forecast, apart from `spans`. A later span overrides an earlier one. */
export function createForecastFromSpans(spans: HourSpan[]): Forecast {
  return createForecast({
    overrideHour: ({ dayIndex, hourOfDay }) => {
      const hourIndex = dayIndex * 24 + hourOfDay;
      return spans
        .filter(([firstHour, lastHour]) => hourIndex >= firstHour && hourIndex <= lastHour)
        .reduce((merged, [, , overrides]) => ({ ...merged, ...overrides }), {});
    },
  });
}

export function removeHour(forecast: Forecast, time: EpochMs): Forecast {
  return { ...forecast, hours: forecast.hours.filter((hour) => toEpochMs(hour.time) !== time) };
}
