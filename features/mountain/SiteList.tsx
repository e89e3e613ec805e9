import type { Place, PlaceKind } from '@copriti/core/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { usePlaceSearch } from '../places/usePlaceSearch';
import { SiteRow } from './SiteRow';
import { SuggestedSites } from './SuggestedSites';
import { useSiteSections } from './useSiteSections';

const NEARBY_SITE_COUNT = 10;

interface SiteListProps {
  query: string;
  kinds: readonly PlaceKind[];
  onSelect: (site: Place) => void;
}

/** The matches of `query`; while it is blank, the saved and nearby sites. */
export function SiteList({ query, kinds, onSelect }: SiteListProps): ReactNode {
  const { t } = useTranslation();
  const sections = useSiteSections({ kinds, limit: NEARBY_SITE_COUNT });
  if (query.trim() !== '') return <SearchResults query={query} kinds={kinds} onSelect={onSelect} />;
  if (sections?.length === 0) {
    return <EmptyState title={t('mountain.sites.empty.title')} message={t('mountain.sites.empty.message')} />;
  }
  return sections && <SuggestedSites sections={sections} onSelect={onSelect} />;
}

/** Without weather, which would cost forecast quota on every keystroke. */
function SearchResults({ query, kinds, onSelect }: SiteListProps): ReactNode {
  const { t } = useTranslation();
  const sites = usePlaceSearch(query, kinds);
  if (sites?.length === 0) {
    return (
      <EmptyState
        expression="worried"
        title={t('mountain.sites.noResults.title')}
        message={t('mountain.sites.noResults.message')}
      />
    );
  }
  return (
    <View>
      {sites?.map((site) => (
        <SiteRow key={site.id} site={site} onSelect={onSelect} />
      ))}
    </View>
  );
}
