import { groupBy } from '@copriti/core/collections';
import { MAX_SUMMARY_POINT_COUNT } from '@copriti/core/forecast';
import { getDistanceKm } from '@copriti/core/places';
import { getSearchCentre, TRIP_MODES, type TripMode } from '@copriti/core/trips';
import type { PlaceCatalog } from '@/services/places/placeCatalog';
import { openTestPlaceCatalog } from '@/test/openTestPlaceCatalog';
import { findTripPlaces } from './findTripPlaces';

let catalog: PlaceCatalog;

beforeAll(async () => {
  catalog = await openTestPlaceCatalog();
});

async function findTown(name: string) {
  return (await catalog.searchPlaces(name, { kinds: ['municipality'], limit: 1 }))[0]!;
}

async function findPlacesFrom(name: string, mode: TripMode = 'car') {
  return findTripPlaces(catalog, await findTown(name), mode);
}

it('chooses one town per grid cell', async () => {
  const towns = await findPlacesFrom('Milano');
  expect(groupBy(towns, (town) => JSON.stringify(getSearchCentre(town))).size).toBe(towns.length);
});

it('chooses the largest town of a cell', async () => {
  const names = (await findPlacesFrom('Milano')).map((town) => town.name);
  expect(names).toEqual(expect.arrayContaining(['Como', 'Bergamo', 'Brescia', 'Genova']));
});

it.each(TRIP_MODES)('by %s, returns the same list for two starts in one cell', async (mode) => {
  expect(await findPlacesFrom('Monza', mode)).toEqual(await findPlacesFrom('Milano', mode));
});

it('chooses the same towns wherever two search areas overlap', async () => {
  const milano = await findTown('Milano');
  const milanoIds = (await findPlacesFrom('Milano')).map((town) => town.id);
  const sharedTowns = (await findPlacesFrom('Verona')).filter((town) => getDistanceKm(milano, town) < 120);
  expect(sharedTowns.length).toBeGreaterThan(20);
  expect(milanoIds).toEqual(expect.arrayContaining(sharedTowns.map((town) => town.id)));
});

it.each([
  ['Piombino', 'mainland'],
  ['Reggio di Calabria', 'mainland'],
  ['Messina', 'sicily'],
  ['Olbia', 'sardinia'],
  ['Portoferraio', 'elba'],
])('from %s stays on the landmass %s', async (name, expectedLandmass) => {
  const places = await findPlacesFrom(name);
  expect([...new Set(places.map((place) => place.landmass))]).toEqual([expectedLandmass]);
});

it('by motorbike, returns road passes only', async () => {
  const places = await findPlacesFrom('Bolzano', 'motorbike');
  expect([...new Set(places.map((place) => place.isRoadPass))]).toEqual([true]);
});

it.each(TRIP_MODES)('by %s, fits one request from every provincial capital', async (mode) => {
  for (const capital of await catalog.listProvincialCapitals()) {
    expect((await findTripPlaces(catalog, capital, mode)).length).toBeLessThanOrEqual(
      MAX_SUMMARY_POINT_COUNT,
    );
  }
});
