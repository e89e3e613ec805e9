import { TEST_DATE } from '../testing';
import { getVariantIndex } from './variantIndex';

describe('getVariantIndex', () => {
  it('increases by 1 on the next date', () => {
    expect(getVariantIndex('2028-01-01', '037006')).toBe(getVariantIndex('2027-12-31', '037006') + 1);
  });

  it('depends on placeId', () => {
    expect(getVariantIndex(TEST_DATE, '037006')).not.toBe(getVariantIndex(TEST_DATE, '058091'));
  });
});
