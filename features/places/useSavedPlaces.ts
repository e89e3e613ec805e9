import type { Place } from '@copriti/core/places';
import {
  type UseMutateFunction,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { insertSavedPlace, listSavedPlaces, type SavedPlace } from './savedPlaceRepository';

const SAVED_PLACES_KEY = ['savedPlaces'];

export function useSavedPlacesQuery(): UseQueryResult<SavedPlace[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: SAVED_PLACES_KEY,
    queryFn: () => listSavedPlaces(database),
    throwOnError: true,
  });
}

/** Saved towns and mountain sites. The root navigator loads them before any screen mounts. */
export function useSavedPlaces(): SavedPlace[] {
  return useSavedPlacesQuery().data ?? [];
}

export function useSavePlace(): UseMutateFunction<void, Error, Place> {
  const { database, clock } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (place: Place) => insertSavedPlace(database, place, clock.getTime()),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_PLACES_KEY }),
  }).mutate;
}
