import type { Place } from '@copriti/core/places';
import { getTripAdvice } from '@copriti/core/trips';
import type { ReactNode } from 'react';
import { FailureState } from '@/components/FailureState';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { useNow } from '@/contexts/NowContext';
import { useCachedQuery } from '@/contexts/useCachedQuery';
import { ForecastFooter } from '../forecast/ForecastFooter';
import { getSummariesResource } from '../forecast/summariesResource';
import { DestinationList } from './DestinationList';
import { NoTripState } from './NoTripState';
import type { TripForm } from './TripForm';
import { TripSkeleton } from './TripSkeleton';

/** One request covers all of `places` on all seven days, so a change of date needs no other. */
export function TripAdviceContent({ form, places }: { form: TripForm; places: readonly Place[] }): ReactNode {
  const now = useNow();
  const summariesQuery = useCachedQuery(getSummariesResource(places));
  const { entry } = summariesQuery;
  const { start, mode, date } = form;

  const candidates = places.map((place, index) => ({ place, days: entry?.data[index]?.days ?? [] }));
  const advice = getTripAdvice({ start, mode, candidates }, date, now);
  if (!entry || !advice) {
    const failure = summariesQuery.failure ?? (entry ? 'error' : null);
    return failure ? <FailureState failure={failure} onRetry={summariesQuery.refresh} /> : <TripSkeleton />;
  }

  return (
    <>
      <StaleDataNotice query={summariesQuery} />
      {advice.kind === 'sunny' ? (
        <DestinationList advice={advice} mode={mode} />
      ) : (
        <NoTripState advice={advice} onSelectDate={form.setDate} />
      )}
      <ForecastFooter fetchedAt={entry.fetchedAt} />
    </>
  );
}
