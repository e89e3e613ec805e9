import type { Place, PlaceKind } from '@copriti/core/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { TownList } from './TownList';
import { usePlaceSearch } from './usePlaceSearch';
import { TOWN_KINDS } from './userPlaces';

interface TownSearchResultsProps {
  query: string;
  kinds?: readonly PlaceKind[];
  onSelect: (town: Place) => void;
}

export function TownSearchResults({
  query,
  kinds = TOWN_KINDS,
  onSelect,
}: TownSearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const towns = usePlaceSearch(query, kinds);
  if (!towns) return null;
  if (towns.length > 0) return <TownList towns={towns} onSelect={onSelect} />;
  return (
    <EmptyState
      expression="worried"
      title={t('places.search.noResults.title')}
      message={t('places.search.noResults.message')}
    />
  );
}
