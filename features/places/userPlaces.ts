import type { Place, PlaceKind } from '@copriti/core/places';
import type { Settings } from '@/services/settings/settings';
import type { SavedPlace } from './savedPlaceRepository';

export const TOWN_KINDS: readonly PlaceKind[] = ['municipality'];

export function listSavedTowns(savedPlaces: readonly SavedPlace[]): SavedPlace[] {
  return savedPlaces.filter((place) => place.kind === 'municipality');
}

/**
 * The follow-me entry, then the saved towns. The first is the primary place, which notifications and the
 * widget describe.
 */
export function listUserTowns(
  { followMe, currentPlace }: Settings,
  savedPlaces: readonly SavedPlace[],
): Place[] {
  const savedTowns = listSavedTowns(savedPlaces);
  return followMe && currentPlace ? [currentPlace, ...savedTowns] : savedTowns;
}

export function getPlaceLabel(place: Place & Partial<Pick<SavedPlace, 'customName'>>): string {
  return place.customName ?? place.name;
}

/** A notification whose target is `placeId` is turned off. */
export function removePlaceReferences(
  { selectedPlaceId, notificationPrefs }: Settings,
  placeId: string,
): Partial<Settings> {
  return {
    selectedPlaceId: selectedPlaceId === placeId ? null : selectedPlaceId,
    notificationPrefs: {
      ...notificationPrefs,
      ...(notificationPrefs.outingPlaceId === placeId && { fridayOuting: false, outingPlaceId: null }),
      ...(notificationPrefs.snowPlaceId === placeId && { freshSnow: false, snowPlaceId: null }),
    },
  };
}
