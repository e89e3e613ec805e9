import { getAdviceDate } from '@copriti/core/advice';
import { findDay } from '@copriti/core/forecast';
import type { Place } from '@copriti/core/places';
import type { ReactNode } from 'react';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScrollContent } from '@/components/ScrollContent';
import { ListSkeleton } from '@/components/Skeleton';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { AlertBanner } from '../alerts/AlertBanner';
import { ForecastFooter } from '../forecast/ForecastFooter';
import { ActivitySearch } from './ActivitySearch';
import { useActivityConditions } from './useActivityConditions';

export function ActivitiesView({ town }: { town: Place }): ReactNode {
  const { forecastQuery, conditions } = useActivityConditions(town);
  if (!conditions || !findDay(conditions.forecast, getAdviceDate(conditions.now))) {
    return <QueryPlaceholder query={forecastQuery} skeleton={<ListSkeleton rowCount={9} rowHeight={48} />} />;
  }

  return (
    <ScrollContent isRefreshable>
      <StaleDataNotice query={forecastQuery} />
      <AlertBanner place={town} />
      <ActivitySearch town={town} conditions={conditions} />
      <ForecastFooter fetchedAt={conditions.forecast.fetchedAt} />
    </ScrollContent>
  );
}
