import type { Place } from '@copriti/core/places';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { PlaceCatalog } from '@/services/places/placeCatalog';
import { TOWN_KINDS } from '../places/userPlaces';

/** The follow-me position is rounded, so the town that it is named after is not always the nearest. */
const NEARBY_TOWN_COUNT = 5;

async function findTownId(placeCatalog: PlaceCatalog, place: Place): Promise<string | undefined> {
  const towns = await placeCatalog.findNearestPlaces(place, { kinds: TOWN_KINDS, limit: NEARBY_TOWN_COUNT });
  return (towns.find((town) => town.name === place.name) ?? towns[0])?.id;
}

/** The id to save a plan under. For the follow-me entry it is the town's, so that the plan stays there. */
export function useFixedPlaceId(place: Place): string | undefined {
  const { placeCatalog } = useServices();
  const isCurrent = place.kind === 'current';
  const townQuery = useQuery({
    queryKey: ['currentTownId', place],
    queryFn: () => findTownId(placeCatalog, place),
    enabled: isCurrent,
    throwOnError: true,
  });
  return isCurrent ? townQuery.data : place.id;
}
