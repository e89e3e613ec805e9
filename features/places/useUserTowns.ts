import type { Place } from '@copriti/core/places';
import { useSettings } from '@/contexts/useSettings';
import { useSavedPlaces } from './useSavedPlaces';
import { listUserTowns } from './userPlaces';

export function useUserTowns(): Place[] {
  return listUserTowns(useSettings(), useSavedPlaces());
}

/** The town that the tabs describe; `undefined` when the user has none. */
export function useSelectedTown(): Place | undefined {
  const { selectedPlaceId } = useSettings();
  const towns = useUserTowns();
  return towns.find((town) => town.id === selectedPlaceId) ?? towns[0];
}
