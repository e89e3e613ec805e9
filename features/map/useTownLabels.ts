import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { MapLabels, MapTown } from './mapMessages';

/** Down to about 3,800 inhabitants, which leaves few areas without a name at the greatest zoom. */
const LABELLED_TOWN_COUNT = 3000;

export function useTownLabels(highlightedTown: MapTown | null): MapLabels {
  const { placeCatalog } = useServices();
  const { data: towns } = useQuery({
    queryKey: ['mapTowns'],
    queryFn: async () =>
      (await placeCatalog.listLargestMunicipalities(LABELLED_TOWN_COUNT)).map(({ name, lat, lon }) => ({
        name,
        lat,
        lon,
      })),
    throwOnError: true,
  });
  return useMemo(() => ({ kind: 'towns', highlightedTown, towns: towns ?? [] }), [highlightedTown, towns]);
}
