import { addDays, getRomeInstant, toIsoInstant } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { listOccurrences } from '../../src/notifications/scheduled/occurrences';

function getDaysRange(date: string, dayCount: number) {
  return { start: getRomeInstant(date, '00:00'), end: getRomeInstant(addDays(date, dayCount), '00:00') };
}

it.each([
  ['2027-03-27', '07:00', '2027-03-27T06:00:00.000Z'],
  ['2027-03-28', '07:00', '2027-03-28T05:00:00.000Z'],
  ['2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
  ['2027-10-31', '07:00', '2027-10-31T06:00:00.000Z'],
])('on %s, %s occurs once, at %s', (date, sendTime, expected) => {
  const occurrences = listOccurrences([sendTime], undefined, getDaysRange(date, 1));
  expect(occurrences.map(({ dueAt }) => toIsoInstant(dueAt))).toEqual([expected]);
});

it('keeps only the dates with weekdayIndex', () => {
  expect(listOccurrences(['18:00'], 5, getDaysRange('2027-04-12', 7)).map(({ date }) => date)).toEqual([
    '2027-04-16',
  ]);
});

it("finds the previous date's occurrence after midnight", () => {
  const range = { start: getRomeInstant('2027-04-15', '23:10'), end: getRomeInstant('2027-04-16', '00:10') };
  expect(listOccurrences(['23:50'], undefined, range).map(({ date }) => date)).toEqual(['2027-04-15']);
});
