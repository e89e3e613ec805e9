import type { Place } from '@copriti/core/places';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useSavedPlaces } from './useSavedPlaces';
import { useUserTowns } from './useUserTowns';

/** The follow-me entry, a saved place or a catalog place. `undefined` while loading, `null` when there is none. */
export function usePlace(placeId: string | null): Place | null | undefined {
  const { placeCatalog } = useServices();
  const userPlace = [...useUserTowns(), ...useSavedPlaces()].find((place) => place.id === placeId);
  const catalogQuery = useQuery({
    queryKey: ['catalogPlace', placeId],
    queryFn: () => (placeId === null ? null : placeCatalog.getPlace(placeId)),
    enabled: !userPlace,
    throwOnError: true,
  });
  return userPlace ?? catalogQuery.data;
}
