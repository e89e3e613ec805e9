import type { PlaceKind } from '@copriti/core/places';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { CatalogPlace } from '@/services/places/placeCatalog';

const MAX_RESULT_COUNT = 12;

/** `undefined` until the first results arrive; after that, the previous results stay while typing. */
export function usePlaceSearch(query: string, kinds: readonly PlaceKind[]): CatalogPlace[] | undefined {
  const { placeCatalog } = useServices();
  return useQuery({
    queryKey: ['placeSearch', kinds, query],
    queryFn: () => placeCatalog.searchPlaces(query, { kinds, limit: MAX_RESULT_COUNT }),
    placeholderData: keepPreviousData,
  }).data;
}
