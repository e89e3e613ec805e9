import type { Place, PlaceKind } from '@copriti/core/places';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/SearchField';
import { LargestTowns } from './LargestTowns';
import { TownSearchResults } from './TownSearchResults';
import { TOWN_KINDS } from './userPlaces';

interface TownSearchProps extends PropsWithChildren {
  onSelect: (town: Place) => void;
  kinds?: readonly PlaceKind[];
  autoFocus?: boolean;
}

/** A search field with its results. Until something is typed it shows `children`, then the largest towns. */
export function TownSearch({
  onSelect,
  kinds = TOWN_KINDS,
  autoFocus,
  children,
}: TownSearchProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const hasOnlyTowns = kinds.every((kind) => kind === 'municipality');

  return (
    <>
      <SearchField
        placeholder={t(hasOnlyTowns ? 'places.search.placeholder' : 'places.search.anyKindPlaceholder')}
        query={query}
        onChangeQuery={setQuery}
        autoFocus={autoFocus}
      />
      {query.trim() === '' ? (
        <>
          {children}
          {kinds.includes('municipality') && <LargestTowns onSelect={onSelect} />}
        </>
      ) : (
        <TownSearchResults query={query} kinds={kinds} onSelect={onSelect} />
      )}
    </>
  );
}
