import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlaceLoader } from '@/features/places/PlaceLoader';
import { PlanResultScreen } from '@/features/plans/PlanResultScreen';
import { planParametersSchema } from '@/features/plans/planRoute';

export default function PlanResultRoute(): ReactNode {
  const parameters = planParametersSchema.safeParse(useLocalSearchParams()).data;
  if (!parameters) return <Redirect href="/plans" />;
  return (
    <PlaceLoader placeId={parameters.placeId}>
      {(place) => <PlanResultScreen request={parameters} place={place} />}
    </PlaceLoader>
  );
}
