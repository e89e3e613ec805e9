import {
  keepPreviousData,
  type UseMutateFunction,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { SqlDatabase } from '@/services/database/SqlDatabase';
import { useSavedPlaces } from '../places/useSavedPlaces';
import { listPlans, type Plan } from './planRepository';

const PLANS_KEY = ['plans'];

/** `undefined` while loading. */
export function usePlans(): Plan[] | undefined {
  const { database } = useServices();
  const savedPlaceIds = useSavedPlaces().map((place) => place.id);
  return useQuery({
    // A trigger deletes a saved place's plans with it, so each new set of places reads the plans again.
    queryKey: [...PLANS_KEY, savedPlaceIds],
    queryFn: () => listPlans(database),
    placeholderData: keepPreviousData,
    gcTime: 0,
    throwOnError: true,
  }).data;
}

/** Binds a write of `planRepository` to the database, and refreshes the plans after it. */
export function usePlanMutation<Input>(
  write: (database: SqlDatabase, input: Input) => Promise<void>,
): UseMutateFunction<void, Error, Input> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(database, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PLANS_KEY }),
  }).mutate;
}
