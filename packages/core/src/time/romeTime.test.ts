import { addDays } from './calendarDate';
import { HOUR_MS } from './durations';
import { toIsoInstant } from './instant';
import { getRomeClockTime, getRomeDate, getRomeInstant } from './romeTime';

it('matches Intl for every hour from 2026 to 2035', () => {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone: 'Europe/Rome',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const mismatches = [];
  for (let time = Date.UTC(2026, 0); time < Date.UTC(2036, 0); time += HOUR_MS) {
    if (`${getRomeDate(time)} ${getRomeClockTime(time)}` !== format.format(time)) mismatches.push(time);
  }
  expect(mismatches).toEqual([]);
});

it('returns the next date at 23:30 UTC', () => {
  expect(getRomeDate('2027-01-08T23:30:00Z')).toBe('2027-01-09');
});

describe('getRomeInstant', () => {
  it.each([
    ['2027-03-28', 23],
    ['2027-06-01', 24],
    ['2027-10-31', 25],
  ])('gives %s a length of %i hours', (date, hourCount) => {
    expect(getRomeInstant(addDays(date, 1), '00:00') - getRomeInstant(date, '00:00')).toBe(
      hourCount * HOUR_MS,
    );
  });

  it('resolves a repeated clockTime to its first occurrence', () => {
    expect(toIsoInstant(getRomeInstant('2027-10-31', '02:30'))).toBe('2027-10-31T00:30:00.000Z');
  });

  it('resolves a skipped clockTime to the following hour', () => {
    expect(getRomeClockTime(getRomeInstant('2027-03-28', '02:30'))).toBe('03:30');
  });
});
