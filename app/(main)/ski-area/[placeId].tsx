import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SiteFrame } from '@/features/mountain/SiteFrame';
import { PlaceLoader } from '@/features/places/PlaceLoader';
import { SkiAreaContent } from '@/features/snow/SkiAreaContent';

export default function SkiAreaRoute(): ReactNode {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  return (
    <PlaceLoader placeId={placeId}>
      {(skiArea) => (
        <SiteFrame site={skiArea}>
          <SkiAreaContent skiArea={skiArea} />
        </SiteFrame>
      )}
    </PlaceLoader>
  );
}
