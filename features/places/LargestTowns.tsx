import type { Place } from '@copriti/core/places';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { useServices } from '@/contexts/ServicesContext';
import { TownList } from './TownList';

const TOWN_COUNT = 8;

export function LargestTowns({ onSelect }: { onSelect: (town: Place) => void }): ReactNode {
  const { t } = useTranslation();
  const { placeCatalog } = useServices();
  const { data: towns = [] } = useQuery({
    queryKey: ['largestMunicipalities', TOWN_COUNT],
    queryFn: () => placeCatalog.listLargestMunicipalities(TOWN_COUNT),
  });
  return (
    <View>
      <SectionLabel label={t('places.search.largestTowns')} />
      <TownList towns={towns} onSelect={onSelect} />
    </View>
  );
}
