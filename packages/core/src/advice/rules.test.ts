import { createDay, createHour, getTestTime, TEST_DATE } from '../testing';
import { addDays } from '../time';
import { getClothingLevel } from './clothing';
import { isDryHour, isUmbrellaHour } from './rainHours';
import { getReliability } from './reliability';

it.each([
  [40, 0.2, true],
  [39, 8, false],
  [90, 0.1, false],
])('isUmbrellaHour with precipProb %d and precipMm %d is %s', (precipProb, precipMm, expected) => {
  expect(isUmbrellaHour(createHour({ precipProb, precipMm }))).toBe(expected);
});

it.each([
  [19, true],
  [20, false],
])('isDryHour with precipProb %d is %s', (precipProb, expected) => {
  expect(isDryHour(createHour({ precipProb }))).toBe(expected);
});

it.each([
  [26, 1],
  [25.5, 2],
  [20, 2],
  [19.9, 3],
  [13, 3],
  [12.9, 4],
  [6, 4],
  [5.9, 5],
])('maps feelsC %d to clothing level %d', (feelsC, expected) => {
  expect(getClothingLevel(feelsC)).toBe(expected);
});

describe('getReliability', () => {
  it.each([
    [1.4, 'high'],
    [1.5, 'medium'],
    [3, 'medium'],
    [3.1, 'low'],
    [null, 'low'],
  ])('rates spread %s as %s', (spread, expected) => {
    expect(getReliability(createDay({ spread }), getTestTime('08:00'))).toBe(expected);
  });

  it.each([
    [5, 'high'],
    [6, 'medium'],
    [7, 'medium'],
  ])('rates day %d with a small spread as %s', (dayNumber, expected) => {
    const day = createDay({ date: addDays(TEST_DATE, dayNumber - 1), spread: 0.5 });
    expect(getReliability(day, getTestTime('08:00'))).toBe(expected);
  });
});
