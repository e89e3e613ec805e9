import assert from 'node:assert/strict';
import { it } from 'node:test';
import type { SiteKind } from '../sites/types';
import { CORNO_GRANDE } from '../test/fixtures';
import { findSiteFault } from './findSiteFault';
import type { Reference } from './readReferences';

const POSITION_FAULT = 'name or position not confirmed';
const ELEVATION_FAULT = 'elevation not confirmed';

const CASES: [SiteKind, string, Partial<Reference>, string | undefined][] = [
  ['peak', '0.9 km and 50 m away', { lat: 42.477, elevationM: 2862 }, undefined],
  ['peak', '1.1 km away', { lat: 42.479 }, POSITION_FAULT],
  ['peak', 'of another name', { name: 'Corno Piccolo' }, POSITION_FAULT],
  ['peak', 'of another kind', { kind: 'hut' }, POSITION_FAULT],
  ['peak', '51 m lower', { elevationM: 2861 }, ELEVATION_FAULT],
  ['peak', 'without an elevation', { elevationM: null }, ELEVATION_FAULT],
  ['skiArea', '2.9 km away', { lat: 42.495 }, undefined],
  ['skiArea', '3.1 km away', { lat: 42.497 }, POSITION_FAULT],
  ['skiArea', 'with a lower top', { elevationM: 2911 }, ELEVATION_FAULT],
  ['skiArea', 'with a higher base', { elevationM: 3500, baseElevationM: 2913 }, ELEVATION_FAULT],
];

for (const [kind, title, overrides, expected] of CASES) {
  it(`${expected ? 'rejects' : 'accepts'} a ${kind} given a reference ${title}`, () => {
    const site = { ...CORNO_GRANDE, kind };
    const reference = { ...site, fileName: 'test.csv', istatCode: '', baseElevationM: 1500, ...overrides };
    assert.equal(findSiteFault(site, [reference]), expected);
  });
}
