import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WeekScreen } from '@/features/forecast/WeekScreen';
import { PlaceLoader } from '@/features/places/PlaceLoader';

export default function WeekRoute(): ReactNode {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  return <PlaceLoader placeId={placeId}>{(place) => <WeekScreen place={place} />}</PlaceLoader>;
}
