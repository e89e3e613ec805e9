import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { HourlyScreen } from '@/features/forecast/HourlyScreen';
import { PlaceLoader } from '@/features/places/PlaceLoader';

export default function HourlyRoute(): ReactNode {
  const parameters = useLocalSearchParams<{ placeId: string; date?: string }>();
  const date = z.iso.date().safeParse(parameters.date).data;
  return (
    <PlaceLoader placeId={parameters.placeId}>
      {(place) => <HourlyScreen place={place} date={date} />}
    </PlaceLoader>
  );
}
