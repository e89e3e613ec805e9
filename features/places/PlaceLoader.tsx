import type { Place } from '@copriti/core/places';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { usePlace } from './usePlace';

interface PlaceLoaderProps {
  placeId: string;
  children: (place: Place) => ReactNode;
}

/** Resolves a route's `placeId`. An unknown one leads to Today. */
export function PlaceLoader({ placeId, children }: PlaceLoaderProps): ReactNode {
  const place = usePlace(placeId);
  if (place === null) return <Redirect href="/" />;
  return place ? children(place) : <Screen hasBackButton />;
}
