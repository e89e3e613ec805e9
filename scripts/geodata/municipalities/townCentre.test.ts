import assert from 'node:assert/strict';
import { it } from 'node:test';
import type { Settlement } from './settlements';
import { selectTownCentre } from './townCentre';

function createSettlement(overrides: Partial<Settlement>): Settlement {
  return {
    id: 1,
    municipalityCode: '001001',
    name: 'Borgata',
    alternateNames: [],
    isSeat: false,
    population: 500,
    lat: 45,
    lon: 9,
    elevationM: 100,
    ...overrides,
  };
}

const CASES: [string, Partial<Settlement>, Partial<Settlement>][] = [
  ['the seat to an equal name', { isSeat: true }, { name: 'Agliè' }],
  ['an equal name to an equal alternate name', { name: 'Aglie' }, { alternateNames: ['Agliè'] }],
  ['an equal alternate name to a larger population', { alternateNames: ['Agliè'] }, { population: 9000 }],
  ['a larger population to a lower id', { id: 2, population: 9000 }, { id: 1 }],
];

for (const [title, preferred, other] of CASES) {
  it(`prefers ${title}`, () => {
    const expected = createSettlement(preferred);
    assert.equal(selectTownCentre('Agliè', [createSettlement(other), expected]), expected);
  });
}
