import { sumBy } from '../collections';
import { type Day, type Forecast, FORECAST_DAY_COUNT, getHoursOfDate, type Hour } from '../forecast';
import {
  addDays,
  type CalendarDate,
  type ClockTime,
  countDaysBetween,
  type EpochMs,
  getRomeDate,
  getRomeHour,
  getRomeInstant,
  HOUR_MS,
  listDates,
  toIsoInstant,
} from '../time';

/** A Thursday. */
export const TEST_DATE: CalendarDate = '2027-04-15';

const PAST_HOUR_COUNT = 48;

/** The instant of `clockTime`, `dayIndex` days after `TEST_DATE`. */
export function getTestTime(clockTime: ClockTime, dayIndex = 0): EpochMs {
  return getRomeInstant(addDays(TEST_DATE, dayIndex), clockTime);
}

/** A mild, dry and clear hour. */
export function createHour(overrides: Partial<Hour> = {}): Hour {
  return {
    time: toIsoInstant(getTestTime('12:00')),
    tempC: 17,
    feelsC: 16,
    precipMm: 0,
    precipProb: 0,
    cloudPct: 10,
    windKmh: 8,
    gustKmh: 15,
    windDirDeg: 45,
    weatherCode: 0,
    snowfallCm: 0,
    snowDepthM: 0,
    isDay: true,
    ...overrides,
  };
}

export function createDay(overrides: Partial<Day> = {}): Day {
  const date = overrides.date ?? TEST_DATE;
  return {
    date,
    minC: 17,
    maxC: 17,
    precipSumMm: 0,
    precipProbMax: 0,
    sunrise: toIsoInstant(getRomeInstant(date, '06:30')),
    sunset: toIsoInstant(getRomeInstant(date, '19:55')),
    snowfallSumCm: 0,
    weatherCodeDom: 0,
    spread: 1,
    modelCount: 5,
    ...overrides,
  };
}

export interface ForecastOptions {
  date?: CalendarDate;
  fetchedAt?: EpochMs;
  /** `dayIndex` is 0 on `date` and negative for past days. */
  overrideHour?: (position: { dayIndex: number; hourOfDay: number }) => Partial<Hour> | undefined;
  overrideDay?: (dayIndex: number) => Partial<Day> | undefined;
}

function createHours(date: CalendarDate, overrideHour: ForecastOptions['overrideHour']): Hour[] {
  const start = getRomeInstant(date, '00:00') - PAST_HOUR_COUNT * HOUR_MS;
  const end = getRomeInstant(addDays(date, FORECAST_DAY_COUNT), '00:00');
  return Array.from({ length: (end - start) / HOUR_MS }, (_, index) => {
    const time = start + index * HOUR_MS;
    const hourOfDay = getRomeHour(time);
    return createHour({
      time: toIsoInstant(time),
      isDay: hourOfDay >= 7 && hourOfDay < 20,
      ...overrideHour?.({ dayIndex: countDaysBetween(date, getRomeDate(time)), hourOfDay }),
    });
  });
}

/** A whole forecast, fetched at 08:00 on `date`, whose days summarise its hours. */
export function createForecast({
  date = TEST_DATE,
  fetchedAt,
  overrideHour,
  overrideDay,
}: ForecastOptions = {}): Forecast {
  const hours = createHours(date, overrideHour);
  const days = listDates(date, addDays(date, FORECAST_DAY_COUNT - 1)).map((dayDate, dayIndex) => {
    const dayHours = getHoursOfDate(hours, dayDate);
    return createDay({
      date: dayDate,
      minC: Math.min(...dayHours.map((hour) => hour.tempC)),
      maxC: Math.max(...dayHours.map((hour) => hour.tempC)),
      precipSumMm: sumBy(dayHours, (hour) => hour.precipMm),
      precipProbMax: Math.max(...dayHours.map((hour) => hour.precipProb)),
      snowfallSumCm: sumBy(dayHours, (hour) => hour.snowfallCm),
      weatherCodeDom: Math.max(...dayHours.map((hour) => hour.weatherCode)),
      ...overrideDay?.(dayIndex),
    });
  });
  return { fetchedAt: toIsoInstant(fetchedAt ?? getRomeInstant(date, '08:00')), hours, days };
}
