import { openTestPlaceCatalog } from '@/test/openTestPlaceCatalog';
import type { PlaceCatalog } from './placeCatalog';

const ROMA = { lat: 41.9, lon: 12.5 };
const ITALY_RADIUS_KM = 1000;

let catalog: PlaceCatalog;
beforeAll(async () => {
  catalog = await openTestPlaceCatalog();
});

it.each([
  ['peak', 250],
  ['hut', 150],
  ['skiArea', 100],
] as const)('holds for the kind %s at least %i sites', async (kind, minCount) => {
  const sites = await catalog.findPlacesWithin(ROMA, ITALY_RADIUS_KM, [kind]);
  expect(sites.length).toBeGreaterThanOrEqual(minCount);
});

it('holds at least 120 road passes', async () => {
  const passes = await catalog.findPlacesWithin(ROMA, ITALY_RADIUS_KM, ['pass']);
  expect(passes.filter(({ isRoadPass }) => isRoadPass).length).toBeGreaterThanOrEqual(120);
});

it('holds Corno Grande at 2,912 m', async () => {
  expect(await catalog.getPlace('peak-corno-grande')).toMatchObject({
    kind: 'peak',
    elevationM: 2912,
    massif: 'Gran Sasso',
    region: 'Abruzzo',
    population: null,
  });
});

it('marks a foot pass as having no road', async () => {
  expect(await catalog.getPlace('pass-col-ferret')).toMatchObject({ isRoadPass: false });
});

it.each([
  ['stelvio', 'Passo dello Stelvio'],
  ['passo stelvio', 'Passo dello Stelvio'],
  ['matterhorn', 'Cervino'],
  ['dreizinnenhuette', 'Rifugio Locatelli'],
  ['gran sasso', 'Corno Grande'],
  ['monte etna', 'Etna'],
  ['monte rosa', 'Punta Gnifetti'],
])('ranks first for %j: %s', async (query, expected) => {
  const [site] = await catalog.searchPlaces(query, { kinds: ['peak', 'hut', 'pass'], limit: 1 });
  expect(site?.name).toBe(expected);
});

it('finds the sites of a massif by its name', async () => {
  const huts = await catalog.searchPlaces('gran sasso', { kinds: ['hut'], limit: 20 });
  expect(huts.map(({ name }) => name)).toContain('Rifugio Franchetti');
});

it('searches only the given kinds', async () => {
  const places = await catalog.searchPlaces('livigno', { kinds: ['skiArea'], limit: 20 });
  expect(places.map(({ id }) => id)).toEqual(['ski-livigno']);
});

it('finds the nearest place of the given kinds', async () => {
  const [nearest] = await catalog.findNearestPlaces(
    { lat: 37.5, lon: 15.09 },
    { kinds: ['skiArea'], limit: 1 },
  );
  expect(nearest).toMatchObject({ name: 'Etna Sud', landmass: 'sicily' });
});
