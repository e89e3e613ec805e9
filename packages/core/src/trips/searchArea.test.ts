import { getDistanceKm } from '../places';
import { getSearchCentre, SEARCH_RADIUS_KM } from './searchArea';

it('the search area covers 120 km from the corner of the widest cell', () => {
  const corner = { lat: 35.4001, lon: 12.6001 };
  expect(getDistanceKm(corner, getSearchCentre(corner)) + 120).toBeLessThan(SEARCH_RADIUS_KM);
});
