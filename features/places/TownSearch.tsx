import type { Place } from '@copriti/core/places';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '@/components/SearchField';
import { SectionLabel } from '@/components/SectionLabel';
import { useServices } from '@/contexts/ServicesContext';
import { TownList } from './TownList';
import { TownSearchResults } from './TownSearchResults';

const SUGGESTED_TOWN_COUNT = 8;

interface TownSearchProps {
  onSelect: (town: Place) => void;
  autoFocus?: boolean;
}

/** A search field with its results, and the largest towns until something is typed. */
export function TownSearch({ onSelect, autoFocus }: TownSearchProps): ReactNode {
  const { t } = useTranslation();
  const { placeCatalog } = useServices();
  const [query, setQuery] = useState('');
  const { data: largestTowns = [] } = useQuery({
    queryKey: ['largestMunicipalities', SUGGESTED_TOWN_COUNT],
    queryFn: () => placeCatalog.listLargestMunicipalities(SUGGESTED_TOWN_COUNT),
  });

  return (
    <>
      <SearchField
        placeholder={t('places.search.placeholder')}
        query={query}
        onChangeQuery={setQuery}
        autoFocus={autoFocus}
      />
      {query.trim() === '' ? (
        <View>
          <SectionLabel label={t('places.search.largestTowns')} />
          <TownList towns={largestTowns} onSelect={onSelect} />
        </View>
      ) : (
        <TownSearchResults query={query} onSelect={onSelect} />
      )}
    </>
  );
}
