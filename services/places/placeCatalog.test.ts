import { createHash } from 'node:crypto';
import { getDistanceKm } from '@copriti/core/places';
import placesVersion from '@/assets/data/places.version.json';
import { openTestPlaceCatalog, readPlacesDatabaseFile } from '@/test/openTestPlaceCatalog';
import type { CatalogPlace, PlaceCatalog } from './placeCatalog';

const MILANO = { lat: 45.4642, lon: 9.19 };

let catalog: PlaceCatalog;
let municipalities: CatalogPlace[];
beforeAll(async () => {
  catalog = await openTestPlaceCatalog();
  municipalities = await catalog.listLargestMunicipalities(10_000);
});

it('records the hash of places.db in places.version.json', () => {
  const hash = createHash('sha256').update(readPlacesDatabaseFile()).digest('hex');
  expect(placesVersion.version).toBe(hash.slice(0, 12));
});

it('holds all 7,894 municipalities', () => {
  expect(municipalities).toHaveLength(7894);
});

it('lists the largest municipalities first', async () => {
  const places = await catalog.listLargestMunicipalities(3);
  expect(places.map(({ name }) => name)).toEqual(['Roma', 'Milano', 'Napoli']);
});

it('gets a municipality by its ISTAT code', async () => {
  expect(await catalog.getPlace('037006')).toEqual({
    id: '037006',
    kind: 'municipality',
    name: 'Bologna',
    province: 'BO',
    region: 'Emilia-Romagna',
    lat: expect.closeTo(44.49),
    lon: expect.closeTo(11.34),
    elevationM: 54,
    population: 371_337,
    landmass: 'mainland',
    massif: null,
    isRoadPass: false,
  });
});

it('returns null for an unknown id', async () => {
  expect(await catalog.getPlace('999999')).toBeNull();
});

it('lists a capital for each of the 110 provinces', async () => {
  const capitals = await catalog.listProvincialCapitals();
  expect(new Set(capitals.map(({ province }) => province)).size).toBe(110);
});

it.each([
  ['Piombino', 'mainland'],
  ['Portoferraio', 'elba'],
  ['Messina', 'sicily'],
  ['Venezia', 'mainland'],
  ["Sant'Antioco", 'sardinia'],
  ['Carloforte', 'sanPietro'],
])('assigns %s to the landmass %s', (name, expected) => {
  expect(municipalities.find((place) => place.name === name)?.landmass).toBe(expected);
});

it('finds the nearest municipalities in order of distance', async () => {
  const expected = municipalities
    .map((place) => ({ ...place, distanceKm: getDistanceKm(MILANO, place) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  expect(await catalog.findNearestPlaces(MILANO, { kinds: ['municipality'], limit: 10 })).toEqual(
    expected.slice(0, 10),
  );
});

it('reports the distance from a position outside Italy', async () => {
  const [nearest] = await catalog.findNearestPlaces(
    { lat: 48.85, lon: 2.35 },
    { kinds: ['municipality'], limit: 1 },
  );
  expect(nearest?.distanceKm).toBeGreaterThan(400);
});

it.each([5, 150, 900])('finds exactly the municipalities within %i km', async (radiusKm) => {
  const expected = municipalities.filter((place) => getDistanceKm(MILANO, place) <= radiusKm);
  expect(await catalog.findPlacesWithin(MILANO, radiusKm, ['municipality'])).toHaveLength(expected.length);
});
