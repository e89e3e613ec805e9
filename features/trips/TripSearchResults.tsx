import { isWithinTripRange } from '@copriti/core/trips';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useAlerts } from '../alerts/useAlerts';
import { OutOfRangeState } from './OutOfRangeState';
import { StartAlertState } from './StartAlertState';
import { TripAdviceContent } from './TripAdviceContent';
import type { TripForm } from './TripForm';
import { TripSkeleton } from './TripSkeleton';
import { findTripAlert } from './findTripAlert';
import { findTripPlaces } from './findTripPlaces';

/** Finds the candidate places in the bundled catalog, before any forecast is requested. */
export function TripSearchResults({ form }: { form: TripForm }): ReactNode {
  const { placeCatalog } = useServices();
  const { start, date, mode } = form;
  const startAlerts = useAlerts(start);
  const { data: places } = useQuery({
    queryKey: ['tripPlaces', mode, start.lat, start.lon],
    queryFn: () => findTripPlaces(placeCatalog, start, mode),
    throwOnError: true,
  });

  if (findTripAlert(startAlerts, date)) return <StartAlertState form={form} alerts={startAlerts} />;
  if (!places) return <TripSkeleton />;
  if (!places.some((place) => isWithinTripRange(start, place))) return <OutOfRangeState form={form} />;
  return <TripAdviceContent form={form} places={places} />;
}
