import { isTown } from '@copriti/core/places';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TabRedirect } from '@/components/TabRedirect';
import { PlaceLoader } from '@/features/places/PlaceLoader';
import { PlanResultScreen } from '@/features/plans/PlanResultScreen';
import { planParametersSchema } from '@/features/plans/planRoute';

/** Skiing aside, a mountain site is judged by the stricter rules of Peak detail. */
export default function PlanResultRoute(): ReactNode {
  const parameters = planParametersSchema.safeParse(useLocalSearchParams()).data;
  if (!parameters) return <TabRedirect href="/plans" />;

  const { activityKey, placeId, fromDate } = parameters;
  return (
    <PlaceLoader placeId={placeId}>
      {(place) =>
        isTown(place) || activityKey === 'skiing' ? (
          <PlanResultScreen request={parameters} place={place} />
        ) : (
          <Redirect href={{ pathname: '/site/[placeId]', params: { placeId, date: fromDate } }} />
        )
      }
    </PlaceLoader>
  );
}
