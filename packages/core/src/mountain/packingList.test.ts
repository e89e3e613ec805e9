import { createOuting } from '../testing';
import { getPackingList } from './packingList';

describe('packing list', () => {
  it('is short on a mild, clear day', () => {
    expect(getPackingList(createOuting('08:00'))).toEqual(['windJacket', 'sunscreen', 'sunglasses', 'water']);
  });

  it('covers every trail hazard that matches', () => {
    const outing = createOuting('08:00', [[0, 8, { precipMm: 1, snowDepthM: 1, tempC: -1 }]]);
    expect(getPackingList(outing)).toEqual(
      expect.arrayContaining(['crampons', 'gaiters', 'waterproofBoots']),
    );
  });

  it.each([
    ['fleece', { feelsC: 12.9 }, { feelsC: 13 }],
    ['glovesAndHat', { feelsC: 5.9 }, { feelsC: 6 }],
    ['sunHat', { feelsC: 20 }, { feelsC: 19.9 }],
    ['rainCape', { precipProb: 40, precipMm: 0.2 }, { precipProb: 39, precipMm: 0.2 }],
    ['sunscreen', { weatherCode: 2 }, { weatherCode: 3 }],
    ['gaiters', { snowDepthM: null }, { snowDepthM: 0 }],
  ])('has %s with %j but not with %j', (item, matching, other) => {
    expect(getPackingList(createOuting('08:00', [[8, 19, matching]]))).toContain(item);
    expect(getPackingList(createOuting('08:00', [[8, 19, other]]))).not.toContain(item);
  });

  it.each([
    ['09:55', false],
    ['09:56', true],
  ])('at %s, with sunset at 19:55, includes a headlamp: %s', (clockTime, expected) => {
    expect(getPackingList(createOuting(clockTime)).includes('headlamp')).toBe(expected);
  });
});
