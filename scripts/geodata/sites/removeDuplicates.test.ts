import assert from 'node:assert/strict';
import { it } from 'node:test';
import { CORNO_GRANDE } from '../test/fixtures';
import { removeDuplicates } from './removeDuplicates';

const WEST_SUMMIT = { ...CORNO_GRANDE, id: 'osm-node-1', name: 'Corno Grande Occidentale', lat: 42.471 };
const EAST_SUMMIT = { ...CORNO_GRANDE, id: 'osm-node-2', name: 'Corno Grande Orientale', lat: 42.475 };

it('removes only the nearest site with a similar name', () => {
  assert.deepEqual(removeDuplicates([EAST_SUMMIT, WEST_SUMMIT], [CORNO_GRANDE]), [EAST_SUMMIT]);
});

it('removes a site with another name at the same position', () => {
  assert.deepEqual(removeDuplicates([{ ...CORNO_GRANDE, name: 'Vetta Occidentale' }], [CORNO_GRANDE]), []);
});

it('keeps a hut on a listed summit', () => {
  assert.equal(removeDuplicates([{ ...CORNO_GRANDE, kind: 'hut' }], [CORNO_GRANDE]).length, 1);
});

it('keeps one copy of a site that two exports contain', () => {
  assert.deepEqual(removeDuplicates([EAST_SUMMIT, { ...EAST_SUMMIT }], []), [EAST_SUMMIT]);
});
