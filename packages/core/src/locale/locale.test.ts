import { getMonthName, getWeekdayName } from './calendarNames';
import { getCompassPoint } from './compass';
import { getDialectName, suggestDialect } from './dialects';
import { capitalize, formatDecimal } from './text';
import { formatSpeed, formatTemperature } from './units';

it.each([
  [12.4, 'metric', '12°'],
  [-0.3, 'metric', '0°'],
  [0.3, 'metric', '0°'],
  [-0.6, 'metric', '−1°'],
  [20, 'imperial', '68°'],
  [-17.9, 'imperial', '0°'],
] as const)('formats %d °C in %s units as %s', (tempC, units, expected) => {
  expect(formatTemperature(tempC, units)).toBe(expected);
});

it.each([
  ['metric', '14 km/h'],
  ['imperial', '9 mph'],
] as const)('formats 14.2 km/h in %s units as %s', (units, expected) => {
  expect(formatSpeed(14.2, units)).toBe(expected);
});

it.each([
  [0.25, 'it', '0,3'],
  [2, 'it', '2'],
  [-0.04, 'it', '0'],
  [2500.5, 'de', '2.500,5'],
  [-2500.5, 'en', '−2,500.5'],
  [2500, 'fr', '2\u00a0500'],
] as const)('formats %d in %s as %s', (value, language, expected) => {
  expect(formatDecimal(value, language, 1)).toBe(expected);
});

it.each([
  [22, 'n'],
  [23, 'ne'],
  [225, 'sw'],
  [350, 'n'],
  [-90, 'w'],
])('maps %d degrees to compass point %s', (degrees, expected) => {
  expect(getCompassPoint(degrees)).toBe(expected);
});

it.each([
  ['it', 'long', 'venerdì'],
  ['de', 'short', 'Fr'],
] as const)('names a Friday in %s (%s)', (language, length, expected) => {
  expect(getWeekdayName('2027-01-08', language, length)).toBe(expected);
});

it('names the month of a date', () => {
  expect(getMonthName('2027-12-01', 'fr')).toBe('décembre');
});

it('capitalizes an accented initial', () => {
  expect(capitalize('à midi')).toBe('À midi');
});

it.each([
  ['BO', 'bologna'],
  ['BZ', null],
])('suggests for province %s the dialect %s', (province, expected) => {
  expect(suggestDialect({ province })).toBe(expected);
});

it('names a dialect with its city', () => {
  expect(getDialectName('genova')).toBe('Zeneize (Genova)');
});
