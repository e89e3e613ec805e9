import type { PushPreferences, SubscribedPlace } from '@copriti/core/notifications';
import { type Place, roundPosition } from '@copriti/core/places';
import { useSettings } from '@/contexts/useSettings';
import { usePlace } from '../places/usePlace';
import { useUserTowns } from '../places/useUserTowns';
import { hasEnabledToggle } from './notificationPrefs';
import { usePushPermission } from './usePushPermission';

function toSubscribedPlace(place: Place): SubscribedPlace {
  const { id, kind, name, elevationM } = place;
  return { id, kind, name, elevationM, ...roundPosition(place) };
}

/** What the server should store for this device: `null` for nothing, `undefined` while loading. */
export function usePushPreferences(): PushPreferences | null | undefined {
  const { language, dialectCode, units, notificationPrefs } = useSettings();
  const { outingPlaceId, snowPlaceId, ...prefs } = notificationPrefs;
  const permission = usePushPermission();
  const [primaryPlace] = useUserTowns();
  const outingPlace = usePlace(prefs.fridayOuting ? outingPlaceId : null);
  const snowPlace = usePlace(prefs.freshSnow ? snowPlaceId : null);

  if (permission === undefined || outingPlace === undefined || snowPlace === undefined) return undefined;
  if (permission !== 'granted' || !primaryPlace || !hasEnabledToggle(notificationPrefs)) return null;
  return {
    language,
    dialectCode,
    units,
    ...prefs,
    primaryPlace: toSubscribedPlace(primaryPlace),
    outingPlace: outingPlace && toSubscribedPlace(outingPlace),
    snowPlace: snowPlace && toSubscribedPlace(snowPlace),
  };
}
