import { isNearCoast } from './coast';

it.each([
  ['Genova', 44.41, 8.93, true],
  ['Senigallia', 43.71, 13.22, true],
  ['Lecce', 40.35, 18.17, true],
  ['Cagliari', 39.22, 9.12, true],
  ['Lampedusa', 35.5, 12.6, true],
  ['Ferrara', 44.84, 11.62, false],
  ['Firenze', 43.77, 11.25, false],
  ['Enna', 37.57, 14.28, false],
])('classifies %s (%f, %f) as %s', (_name, lat, lon, expected) => {
  expect(isNearCoast({ lat, lon })).toBe(expected);
});
