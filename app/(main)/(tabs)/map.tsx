import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MapScreen } from '@/features/map/MapScreen';

export default function MapRoute(): ReactNode {
  const { mode, placeId } = useLocalSearchParams();
  return (
    <MapScreen
      mode={mode === 'italy' ? 'italy' : 'radar'}
      placeId={typeof placeId === 'string' ? placeId : null}
    />
  );
}
