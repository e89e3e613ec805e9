import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '@/components/Choices';
import { ScrollContent } from '@/components/ScrollContent';
import { SearchField } from '@/components/SearchField';
import { SiteList } from './SiteList';
import { OUTING_KINDS } from './outingKinds';

const FILTERS = ['all', ...OUTING_KINDS] as const;

export function SitesView(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');

  return (
    <ScrollContent isRefreshable>
      <View>
        <SearchField placeholder={t('mountain.sites.search')} query={query} onChangeQuery={setQuery} />
        <ChoiceRow
          variant="body"
          choices={FILTERS.map((value) => ({ value, label: t(`mountain.filters.${value}`) }))}
          selectedValue={filter}
          onSelect={setFilter}
        />
      </View>
      <SiteList
        query={query}
        kinds={filter === 'all' ? OUTING_KINDS : [filter]}
        onSelect={(site) => router.navigate(`/site/${site.id}`)}
      />
    </ScrollContent>
  );
}
