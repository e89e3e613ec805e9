import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AlertsScreen } from '@/features/alerts/AlertsScreen';
import { PlaceLoader } from '@/features/places/PlaceLoader';

export default function AlertsRoute(): ReactNode {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  return <PlaceLoader placeId={placeId}>{(place) => <AlertsScreen place={place} />}</PlaceLoader>;
}
