import type { Place } from '@copriti/core/places';
import {
  type UseMutateFunction,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { Services } from '@/services/Services';
import {
  deleteSavedPlace,
  insertSavedPlace,
  listSavedPlaces,
  renameSavedPlace,
  reorderSavedPlaces,
  type SavedPlace,
} from './savedPlaceRepository';
import { removePlaceReferences } from './userPlaces';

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

function useSavedPlacesMutation<Input>(
  write: (services: Services, input: Input) => Promise<void>,
): UseMutateFunction<void, Error, Input> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(services, input),
    onSettled: () => queryClient.invalidateQueries({ queryKey: SAVED_PLACES_KEY }),
  }).mutate;
}

export function useSavePlace(): UseMutateFunction<void, Error, Place> {
  return useSavedPlacesMutation(({ database, clock }, place: Place) =>
    insertSavedPlace(database, place, clock.getTime()),
  );
}

/** Takes the place's id. Also clears the settings that refer to the place. */
export function useDeletePlace(): UseMutateFunction<void, Error, string> {
  return useSavedPlacesMutation(async ({ database, settingsStore }, placeId: string) => {
    await deleteSavedPlace(database, placeId);
    await settingsStore.updateSettings(removePlaceReferences(settingsStore.getSettings(), placeId));
  });
}

/** The returned function takes the new name. */
export function useRenamePlace(placeId: string): UseMutateFunction<void, Error, string> {
  return useSavedPlacesMutation(({ database }, name: string) => renameSavedPlace(database, placeId, name));
}

export function useReorderPlaces(): UseMutateFunction<void, Error, string[]> {
  return useSavedPlacesMutation(({ database }, placeIds: string[]) => reorderSavedPlaces(database, placeIds));
}
