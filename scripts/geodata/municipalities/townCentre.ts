import { normalizeSearchText } from '@copriti/core/places';
import type { Settlement } from './settlements';

/** GeoNames ids by ISTAT code, for municipalities where `selectTownCentre` has no candidate or picks another village. */
export const TOWN_CENTRE_OVERRIDES: Record<string, number> = {
  '021109': 3168014,
  '022230': 3177618,
  '025072': 3170758,
  '025074': 3173644,
  '059031': 9036135,
  '065110': 8952155,
  '072044': 3165513,
  '079039': 2524872,
  '081025': 8948909,
};

/** The settlement whose position and elevation represent the municipality. */
export function selectTownCentre(municipalityName: string, candidates: Settlement[]): Settlement | undefined {
  const isSameName = (name: string): boolean =>
    normalizeSearchText(name) === normalizeSearchText(municipalityName);
  return [...candidates].sort(
    (first, second) =>
      Number(second.isSeat) - Number(first.isSeat) ||
      Number(isSameName(second.name)) - Number(isSameName(first.name)) ||
      Number(second.alternateNames.some(isSameName)) - Number(first.alternateNames.some(isSameName)) ||
      second.population - first.population ||
      first.id - second.id,
  )[0];
}
