import { isWithinTripRange } from '@copriti/core/trips';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { OutOfRangeState } from './OutOfRangeState';
import { TripAdviceContent } from './TripAdviceContent';
import type { TripForm } from './TripForm';
import { TripSkeleton } from './TripSkeleton';
import { findTripPlaces } from './findTripPlaces';

/** Finds the candidate places in the bundled catalog, before any forecast is requested. */
export function TripSearchResults({ form }: { form: TripForm }): ReactNode {
  const { placeCatalog } = useServices();
  const { start, mode } = form;
  const { data: places } = useQuery({
    queryKey: ['tripPlaces', mode, start.lat, start.lon],
    queryFn: () => findTripPlaces(placeCatalog, start, mode),
    throwOnError: true,
  });

  if (!places) return <TripSkeleton />;
  if (!places.some((place) => isWithinTripRange(start, place))) return <OutOfRangeState form={form} />;
  return <TripAdviceContent form={form} places={places} />;
}
