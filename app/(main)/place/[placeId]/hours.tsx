import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { HourlyScreen } from '@/features/forecast/HourlyScreen';
import { PlaceLoader } from '@/features/places/PlaceLoader';
import { calendarDateSchema } from '@/services/timeSchemas';

export default function HourlyRoute(): ReactNode {
  const parameters = useLocalSearchParams<{ placeId: string; date?: string }>();
  const date = calendarDateSchema.safeParse(parameters.date).data;
  return (
    <PlaceLoader placeId={parameters.placeId}>
      {(place) => <HourlyScreen place={place} date={date} />}
    </PlaceLoader>
  );
}
