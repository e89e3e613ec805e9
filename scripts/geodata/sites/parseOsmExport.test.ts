import assert from 'node:assert/strict';
import { it } from 'node:test';
import { parseOsmExport } from './parseOsmExport';

function parseSingleFeature(tags: object, coordinates: unknown[] = [11, 46]) {
  const properties = { '@id': 'node/7', natural: 'peak', name: 'Testspitze', ele: '2.912 m', ...tags };
  return parseOsmExport(JSON.stringify({ features: [{ properties, geometry: { coordinates } }] }));
}

it('imports a peak under its Italian name', () => {
  assert.deepEqual(parseSingleFeature({ 'name:it': 'Cima Prova' }).sites, [
    {
      id: 'osm-node-7',
      kind: 'peak',
      name: 'Cima Prova',
      aliases: ['Testspitze'],
      lat: 46,
      lon: 11,
      elevationM: 2912,
      massif: null,
      isRoadPass: false,
    },
  ]);
});

it('positions a polygon at the mean of its vertices', () => {
  const [site] = parseSingleFeature({}, JSON.parse('[[[11, 46], [15, 46], [11, 42], [11, 46]]]')).sites;
  assert.deepEqual([site?.lat, site?.lon], [45, 12]);
});

const SKIPPED_TAGS: [object, string][] = [
  [{ ele: undefined }, 'no ele'],
  [{ name: null }, 'no name'],
  [{ natural: 'tree' }, 'not a peak, hut, pass or ski area'],
  [{ ele: '2900;2912' }, 'ele is "2900;2912", expected metres from 10 to 4810, such as 2912'],
];

for (const [tags, reason] of SKIPPED_TAGS) {
  it(`skips a feature: ${reason}`, () => {
    assert.deepEqual(parseSingleFeature(tags), { sites: [], skipped: [{ id: 'osm-node-7', reason }] });
  });
}

it('rejects raw Overpass JSON', () => {
  assert.throws(() => parseOsmExport('{ "elements": [] }'), /Expected a GeoJSON FeatureCollection/);
});
