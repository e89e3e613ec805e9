import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlaceLoader } from '@/features/places/PlaceLoader';
import { PlaceTodayScreen } from '@/features/today/PlaceTodayScreen';

export default function PlaceRoute(): ReactNode {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  return <PlaceLoader placeId={placeId}>{(place) => <PlaceTodayScreen place={place} />}</PlaceLoader>;
}
