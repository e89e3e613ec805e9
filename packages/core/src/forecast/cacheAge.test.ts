import { DAY_MS, HOUR_MS } from '../time';
import { isCacheExpired, isCacheOld } from './cacheAge';

describe('cache age', () => {
  it.each([
    [12 * HOUR_MS, false],
    [12 * HOUR_MS + 1, true],
  ])('isCacheOld at %i ms is %s', (ageMs, expected) => {
    expect(isCacheOld(0, ageMs)).toBe(expected);
  });

  it.each([
    [7 * DAY_MS, false],
    [7 * DAY_MS + 1, true],
  ])('isCacheExpired at %i ms is %s', (ageMs, expected) => {
    expect(isCacheExpired(0, ageMs)).toBe(expected);
  });
});
