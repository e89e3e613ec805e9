import type { Place } from '@copriti/core/places';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import type { PlaceFilter } from '@/services/places/types';
import { useSavedPlaces } from '../places/useSavedPlaces';
import { useSelectedTown } from '../places/useUserTowns';

export interface SiteSection {
  label: string;
  sites: Place[];
}

/**
 * The saved sites of `filter.kinds`, then the others among the `filter.limit` nearest to the selected town.
 * An empty section is omitted. `undefined` while loading.
 */
export function useSiteSections(filter: PlaceFilter, maxSavedCount = Infinity): SiteSection[] | undefined {
  const { t } = useTranslation();
  const { placeCatalog } = useServices();
  const town = useSelectedTown();
  const savedSites = useSavedPlaces()
    .filter(({ kind }) => filter.kinds.includes(kind))
    .slice(0, maxSavedCount);
  const { data: nearestSites } = useQuery({
    queryKey: ['nearestSites', town, filter],
    queryFn: () => (town ? placeCatalog.findNearestPlaces(town, filter) : []),
    throwOnError: true,
  });
  if (!nearestSites) return undefined;

  return [
    { label: t('mountain.sites.saved'), sites: savedSites },
    {
      label: t('mountain.sites.nearby', { town: town?.name }),
      sites: nearestSites.filter((site) => !savedSites.some(({ id }) => id === site.id)),
    },
  ].filter(({ sites }) => sites.length > 0);
}
