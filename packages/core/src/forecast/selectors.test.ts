import fc from 'fast-check';
import { createForecast, getTestTime, removeHour } from '../testing';
import { getRomeClockTime, HOUR_MS, toEpochMs } from '../time';
import { findHour, getHoursBetween, getHoursOfDate, getUpcomingDays, getUpcomingHours } from './selectors';

describe('selectors', () => {
  const forecast = createForecast();

  it('starts the upcoming hours with the hour that contains now', () => {
    expect(getRomeClockTime(getUpcomingHours(forecast.hours, getTestTime('15:59'))[0]!.time)).toBe('15:00');
  });

  it('finds no hour past the end of the forecast', () => {
    expect(findHour(forecast.hours, getTestTime('00:00', 7))).toBeUndefined();
  });

  it('finds no hour where the forecast has a gap', () => {
    const { hours } = removeHour(forecast, getTestTime('15:00'));
    expect(findHour(hours, getTestTime('15:30'))).toBeUndefined();
  });

  it('selects the same hours as a linear filter, whatever the gaps and bounds', () => {
    const boundArbitrary = fc
      .integer({ min: -120, max: 360 })
      .map((index) => getTestTime('00:00') + (index * HOUR_MS) / 2);
    const property = fc.property(
      fc.subarray(forecast.hours),
      boundArbitrary,
      boundArbitrary,
      (hours, start, end) => {
        expect(getHoursBetween(hours, start, end)).toEqual(
          hours.filter(({ time }) => toEpochMs(time) >= start && toEpochMs(time) < end),
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it('drops the past days of a cached forecast', () => {
    expect(getUpcomingDays(forecast, getTestTime('00:10', 2))[0]?.date).toBe('2027-04-17');
  });

  it('returns 25 hours for the date on which DST ends', () => {
    expect(getHoursOfDate(createForecast({ date: '2027-10-29' }).hours, '2027-10-31')).toHaveLength(25);
  });
});
