import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MapScreen } from '@/features/map/MapScreen';

export default function MapRoute(): ReactNode {
  const { view, placeId } = useLocalSearchParams();
  return (
    <MapScreen
      view={view === 'italy' ? 'italy' : 'radar'}
      placeId={typeof placeId === 'string' ? placeId : null}
    />
  );
}
