import { openTestPlaceCatalog } from '@/test/openTestPlaceCatalog';
import { isInItaly } from './isInItaly';

it.each([
  ['Lugano', 46.004, 8.951],
  ['Chiasso', 45.835, 9.025],
  ['Nice', 43.703, 7.266],
  ['Menton', 43.775, 7.504],
  ['San Marino', 43.936, 12.447],
  ['Nova Gorica', 45.956, 13.648],
  ['Bonifacio', 41.387, 9.159],
  ['Valletta', 35.899, 14.514],
  ['New York', 40.713, -74.006],
])('excludes %s', (_name, lat, lon) => {
  expect(isInItaly({ lat, lon })).toBe(false);
});

it.each([
  ['St Peter’s Square', 41.902, 12.457],
  ['the ferry to Capri', 40.68, 14.25],
  ['Linosa', 35.86, 12.863],
])('includes %s', (_name, lat, lon) => {
  expect(isInItaly({ lat, lon })).toBe(true);
});

it('includes the centre of every municipality', async () => {
  const municipalities = await (await openTestPlaceCatalog()).listLargestMunicipalities(10_000);
  expect(municipalities.filter((place) => !isInItaly(place)).map(({ name }) => name)).toEqual([]);
});
