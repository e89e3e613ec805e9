import assert from 'node:assert/strict';
import { it } from 'node:test';
import { CORNO_GRANDE } from '../test/fixtures';
import { locateSite } from './locateSite';

const AQUILA = { lat: 42.35, lon: 13.4, province: 'AQ', region: 'Abruzzo', landmass: 'mainland' } as const;
const PIETRACAMELA = { ...AQUILA, lat: 42.52, lon: 13.55, province: 'TE' };

it('takes the province of the nearest municipality', () => {
  assert.equal(locateSite(CORNO_GRANDE, [AQUILA, PIETRACAMELA])?.province, 'TE');
});

it('returns undefined more than 50 km from every municipality', () => {
  assert.equal(locateSite({ ...CORNO_GRANDE, lon: 15 }, [AQUILA, PIETRACAMELA]), undefined);
});
