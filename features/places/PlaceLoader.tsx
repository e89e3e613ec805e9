import type { Place } from '@copriti/core/places';
import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabRedirect } from '@/components/TabRedirect';
import { usePlace } from './usePlace';

interface PlaceLoaderProps {
  placeId: string;
  children: (place: Place) => ReactNode;
}

/** Resolves a route's `placeId`. An unknown one leads to Today. */
export function PlaceLoader({ placeId, children }: PlaceLoaderProps): ReactNode {
  const place = usePlace(placeId);
  if (place === null) return <TabRedirect href="/" />;
  return place ? children(place) : <Screen hasBackButton />;
}
