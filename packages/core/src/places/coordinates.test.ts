import { getDistanceKm, roundPosition } from './coordinates';

it('measures 477 km between Milano and Roma', () => {
  expect(getDistanceKm({ lat: 45.4642, lon: 9.19 }, { lat: 41.9028, lon: 12.4964 })).toBeCloseTo(477, 0);
});

it('rounds a position to two decimals', () => {
  expect(roundPosition({ lat: 44.49381, lon: 11.33875 })).toEqual({ lat: 44.49, lon: 11.34 });
});
