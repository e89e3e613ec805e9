import { createForecast, getTestTime } from '../testing';
import { DAY_MS, getRomeClockTime, HOUR_MS } from '../time';
import { isCacheExpired, isCacheOld } from './cacheAge';
import { findHourRuns } from './hourRuns';
import { findHour, getHoursOfDate, getUpcomingDays, getUpcomingHours } from './selectors';
import { getSkyCondition } from './skyCondition';

describe('selectors', () => {
  const forecast = createForecast();

  it('starts the upcoming hours with the hour that contains now', () => {
    expect(getRomeClockTime(getUpcomingHours(forecast.hours, getTestTime('15:59'))[0]!.time)).toBe('15:00');
  });

  it('finds no hour past the end of the forecast', () => {
    expect(findHour(forecast.hours, getTestTime('00:00', 7))).toBeUndefined();
  });

  it('drops the past days of a cached forecast', () => {
    expect(getUpcomingDays(forecast, getTestTime('00:10', 2))[0]?.date).toBe('2027-04-17');
  });

  it('returns 25 hours for the date on which DST ends', () => {
    expect(getHoursOfDate(createForecast({ date: '2027-10-29' }).hours, '2027-10-31')).toHaveLength(25);
  });
});

describe('findHourRuns', () => {
  const hours = getUpcomingHours(createForecast().hours, getTestTime('10:00')).slice(0, 5);

  it('ends a run at an hour that fails the predicate', () => {
    const runs = findHourRuns(hours, (hour) => hour !== hours[2]);
    expect(runs.map((run) => getRomeClockTime(run.end))).toEqual(['12:00', '15:00']);
  });

  it('ends a run at an absent hour', () => {
    expect(findHourRuns(hours.toSpliced(1, 1), () => true).map((run) => run.hours.length)).toEqual([1, 3]);
  });
});

describe('cache age', () => {
  it.each([
    [12 * HOUR_MS, false],
    [12 * HOUR_MS + 1, true],
  ])('isCacheOld at %i ms is %s', (ageMs, expected) => {
    expect(isCacheOld(0, ageMs)).toBe(expected);
  });

  it.each([
    [7 * DAY_MS, false],
    [7 * DAY_MS + 1, true],
  ])('isCacheExpired at %i ms is %s', (ageMs, expected) => {
    expect(isCacheExpired(0, ageMs)).toBe(expected);
  });
});

it.each([
  [1, 'clear'],
  [2, 'partlyCloudy'],
  [3, 'overcast'],
  [48, 'fog'],
  [53, 'drizzle'],
  [80, 'rain'],
  [65, 'heavyRain'],
  [86, 'snow'],
  [99, 'storm'],
])('maps weatherCode %i to %s', (weatherCode, expected) => {
  expect(getSkyCondition(weatherCode)).toBe(expected);
});
