import { createForecast, createLocale, getTestTime } from '@copriti/core/testing';
import { getRomeClockTime, getRomeInstant } from '@copriti/core/time';
import { buildHourListItems, selectListHours } from './hourListItems';

const forecast = createForecast();

it('selects 48 hours from the current one', () => {
  const hours = selectListHours(forecast, undefined, getTestTime('09:41'));
  expect([hours.length, getRomeClockTime(hours[0]!.time)]).toEqual([48, '09:00']);
});

it("selects the hours that remain of today's date", () => {
  expect(selectListHours(forecast, '2027-04-15', getTestTime('21:30'))).toHaveLength(3);
});

it('falls back to 48 hours once date has passed', () => {
  expect(selectListHours(forecast, '2027-04-15', getTestTime('00:00', 1))).toHaveLength(48);
});

it('selects two 02:00 hours on the date on which DST ends', () => {
  const hours = selectListHours(
    createForecast({ date: '2027-10-30' }),
    '2027-10-31',
    getRomeInstant('2027-10-30', '08:00'),
  );
  expect(hours.filter((hour) => getRomeClockTime(hour.time) === '02:00')).toHaveLength(2);
});

it('places day headers and the sunset among the hours', () => {
  const hours = selectListHours(forecast, undefined, getTestTime('19:00')).slice(0, 6);
  const types = buildHourListItems(forecast, hours, createLocale()).map((item) => item.type);
  expect(types.join(' ')).toBe('dayHeader hour sunset hour hour hour hour dayHeader hour');
});
