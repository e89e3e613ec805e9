import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SiteScreen } from '@/features/mountain/SiteScreen';
import { PlaceLoader } from '@/features/places/PlaceLoader';

export default function SiteRoute(): ReactNode {
  const { placeId, date } = useLocalSearchParams<{ placeId: string; date?: string }>();
  return (
    <PlaceLoader placeId={placeId}>
      {(site) => <SiteScreen key={date} site={site} initialDate={date} />}
    </PlaceLoader>
  );
}
