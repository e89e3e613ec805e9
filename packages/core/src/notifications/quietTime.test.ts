import { getTestTime } from '../testing';
import { isQuietTime } from './quietTime';

it.each([
  ['21:59', false],
  ['22:00', true],
  ['06:59', true],
  ['07:00', false],
])('at %s is %s', (clockTime, expected) => {
  expect(isQuietTime(getTestTime(clockTime))).toBe(expected);
});
