import type { ReactNode } from 'react';
import { ListSkeleton, SkeletonBlock } from '@/components/Skeleton';

export function TripSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={24} />
      <SkeletonBlock width="60%" height={24} />
      <ListSkeleton rowCount={7} rowHeight={49} />
    </>
  );
}
