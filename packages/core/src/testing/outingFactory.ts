import type { Forecast } from '../forecast';
import { getOuting, type Outing } from '../mountain';
import type { OutingInput } from '../mountain/types';
import { type ClockTime, type EpochMs, toEpochMs } from '../time';
import { createForecastFromSpans, type HourSpan } from './adviceFactory';
import { getTestTime, TEST_DATE } from './forecastFactory';

export function removeHour(forecast: Forecast, time: EpochMs): Forecast {
  return { ...forecast, hours: forecast.hours.filter((hour) => toEpochMs(hour.time) !== time) };
}

/** Sunrise is at 06:30 and sunset at 19:55. */
export function createOuting(
  clockTime: ClockTime,
  spans: HourSpan[] = [],
  overrides: Partial<OutingInput> = {},
): Outing {
  const outing = getOuting({
    placeId: 'peak-corno-grande',
    forecast: createForecastFromSpans(spans),
    date: TEST_DATE,
    now: getTestTime(clockTime),
    alerts: [],
    areAlertsChecked: true,
    ...overrides,
  });
  if (!outing) throw new Error(`forecast does not cover clockTime ${clockTime}`);
  return outing;
}
