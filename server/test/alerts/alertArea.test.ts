import { expect, it } from 'vitest';
import { resolveAlertArea } from '../../src/alerts/alertArea';
import { parseMunicipalityIndex } from '../../src/alerts/bulletin/municipalityIndex';
import { createZone } from '../../src/alerts/zones';

function createSquare(west: number, south: number, size: number) {
  const [east, north] = [west + size, south + size];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

const EXCLAVE = createSquare(11.08, 44.08, 0.04);
const ZONES = [
  createZone('Emil-A', 'West', { type: 'Polygon', coordinates: [createSquare(11, 44, 0.2), EXCLAVE] }),
  createZone('Tosc-B', 'East', {
    type: 'MultiPolygon',
    coordinates: [[createSquare(11.2, 44, 0.2)], [EXCLAVE]],
  }),
  createZone('Pugl-C', 'South', { type: 'Polygon', coordinates: [createSquare(18, 40, 0.2)] }),
];
const WEST_POINT = { lat: 44.02, lon: 11.02 };

function createIndex(zoneName: string, municipalities: string[] | undefined) {
  const geometries = [{ properties: { 'Nome zona': zoneName, Comuni: municipalities } }];
  return parseMunicipalityIndex(Buffer.from(JSON.stringify({ objects: { today: { geometries } } })));
}

it.each([
  ['inside a polygon', WEST_POINT, ['Emil-A']],
  ['in an exclave', { lat: 44.1, lon: 11.1 }, ['Tosc-B']],
  ['just outside every zone', { lat: 44.01, lon: 11.41 }, ['Tosc-B']],
  ['far from every zone', { lat: 45, lon: 11 }, []],
])('resolves a point %s', (_description, point, expectedCodes) => {
  expect(resolveAlertArea(ZONES, null, point).zoneCodes).toEqual(expectedCodes);
});

it.each([
  ['Forlì', ' FORLI '],
  ['Forl?', 'Forlì'],
  ['San Don\uFFFD di Piave', 'San Donà di Piave'],
  ['Cittè di Castello', 'Città di Castello'],
  ["L'Aquila", 'L’Aquila'],
  ['Bolzano/Bozen', 'Bolzano'],
])('adds the zone that lists %j for the municipality %j', (listedName, municipality) => {
  const area = resolveAlertArea(ZONES, createIndex('East', [listedName]), { ...WEST_POINT, municipality });
  expect(area.zoneCodes).toEqual(['Emil-A', 'Tosc-B']);
});

it('ignores a distant municipality with the same name', () => {
  const area = resolveAlertArea(ZONES, createIndex('South', ['Castro']), {
    ...WEST_POINT,
    municipality: 'Castro',
  });
  expect(area).toEqual({ zoneCodes: ['Emil-A'], regionCode: 'IT008' });
});

it('takes the region of a border town from the zone that lists it', () => {
  const area = resolveAlertArea(ZONES, createIndex('East', ['Vernio']), {
    ...WEST_POINT,
    municipality: 'Vernio',
  });
  expect(area.regionCode).toBe('IT009');
});

it.each([
  ['Messina', { lat: 38.19, lon: 15.55 }, 'IT018'],
  ['Villa San Giovanni', { lat: 38.22, lon: 15.64 }, 'IT001'],
  ['Aosta', { lat: 45.74, lon: 7.32 }, 'IT004'],
])('finds the region of %s without zones', (_name, point, expectedCode) => {
  expect(resolveAlertArea([], null, point).regionCode).toBe(expectedCode);
});

it('rejects a TopoJSON file without municipality lists', () => {
  expect(() => createIndex('East', undefined)).toThrow('Comuni');
});
