import { getTestTime } from '@copriti/core/testing';
import { toIsoInstant } from '@copriti/core/time';
import { getReminderTime } from './reminderTime';

const toInstant = (clockTime: string | null) => clockTime && toIsoInstant(getTestTime(clockTime));

it.each([
  ['is an hour before bestStart', '15:00', null, '14:00'],
  ['moves with bestStart', '17:00', '14:00', '16:00'],
  ['is null without bestStart', null, '14:00', null],
  ['is null for a new plan that starts within the hour', '11:00', null, null],
  ['is brought forward when bestStart moves to within the hour', '11:00', '14:00', '10:32'],
  ['does not recede once brought forward', '11:00', '10:31', '10:31'],
  ['does not move after it was due', '15:00', '09:00', '09:00'],
])('at 10:30 the reminder time %s', (_title, bestStart, previousTime, expected) => {
  expect(getReminderTime(toInstant(bestStart), toInstant(previousTime), getTestTime('10:30'))).toBe(
    toInstant(expected),
  );
});
