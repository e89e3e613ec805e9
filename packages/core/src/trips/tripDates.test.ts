import { getTestTime, TEST_DATE } from '../testing';
import { addDays } from '../time';
import { getDefaultTripDate } from './tripDates';

it.each([
  ['14:59', TEST_DATE],
  ['15:00', addDays(TEST_DATE, 1)],
])('the default date at %s is %s', (clockTime, expectedDate) => {
  expect(getDefaultTripDate(getTestTime(clockTime))).toBe(expectedDate);
});
