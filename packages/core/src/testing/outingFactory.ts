import { getOuting, type Outing, type OutingInput } from '../mountain';
import type { ClockTime } from '../time';
import { getTestTime, TEST_DATE } from './forecastFactory';
import { createForecastFromSpans, type HourSpan } from './hourSpans';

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
