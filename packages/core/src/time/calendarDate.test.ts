import { addDays, countDaysBetween, getWeekdayIndex, listDates } from './calendarDate';

it('adds days across a year boundary', () => {
  expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
});

it('counts whole days across a DST transition', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

it('lists both bounds of a date range', () => {
  expect(listDates('2027-10-30', '2027-11-01')).toEqual(['2027-10-30', '2027-10-31', '2027-11-01']);
});

it('returns weekday index 5 for a Friday', () => {
  expect(getWeekdayIndex('2027-01-08')).toBe(5);
});
