import type { Place } from '../places';

export function createPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: '037006',
    kind: 'municipality',
    name: 'Bologna',
    province: 'BO',
    region: 'Emilia-Romagna',
    lat: 44.4938,
    lon: 11.3388,
    elevationM: 54,
    ...overrides,
  };
}
