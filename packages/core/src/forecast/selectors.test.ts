import { createForecast, getTestTime } from '../testing';
import { getRomeClockTime } from '../time';
import { findHour, getHoursOfDate, getUpcomingDays, getUpcomingHours } from './selectors';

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
