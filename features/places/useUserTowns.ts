import type { Place } from '@copriti/core/places';
import { useSettings } from '@/contexts/useSettings';
import type { SavedPlace } from './savedPlaceRepository';
import { useSavedPlaces } from './useSavedPlaces';
import { listSavedTowns, listUserTowns } from './userPlaces';

export function useSavedTowns(): SavedPlace[] {
  return listSavedTowns(useSavedPlaces());
}

export function useUserTowns(): Place[] {
  return listUserTowns(useSettings(), useSavedPlaces());
}

/** The town that the tabs describe; `undefined` when the user has none. */
export function useSelectedTown(): Place | undefined {
  const { selectedPlaceId } = useSettings();
  const towns = useUserTowns();
  return towns.find((town) => town.id === selectedPlaceId) ?? towns[0];
}
