import { MAX_SUMMARY_POINT_COUNT } from '@copriti/core/forecast';
import type { Place } from '@copriti/core/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { SectionLabel } from '@/components/SectionLabel';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { useCachedQuery } from '@/contexts/useCachedQuery';
import { ForecastFooter } from '../forecast/ForecastFooter';
import { getSummariesResource } from '../forecast/summariesResource';
import { SiteRow } from './SiteRow';
import type { SiteSection } from './useSiteSections';

interface SuggestedSitesProps {
  sections: readonly SiteSection[];
  onSelect: (site: Place) => void;
}

/** The sites of `sections`, with their current weather from one summaries request. */
export function SuggestedSites({ sections, onSelect }: SuggestedSitesProps): ReactNode {
  const { t } = useTranslation();
  const allSites = sections.flatMap(({ sites }) => sites);
  const summariesQuery = useCachedQuery(getSummariesResource(allSites.slice(0, MAX_SUMMARY_POINT_COUNT)));
  const { entry, failure } = summariesQuery;

  return (
    <>
      <StaleDataNotice query={summariesQuery} />
      {failure && !entry && (
        <Notice icon="cloud-off-outline" message={t(`common.failure.${failure}.title`)} />
      )}
      {sections.map(({ label, sites }) => (
        <View key={label}>
          <SectionLabel label={label} />
          {sites.map((site) => (
            <SiteRow
              key={site.id}
              site={site}
              summary={entry?.data[allSites.indexOf(site)]}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
      {entry && <ForecastFooter fetchedAt={entry.fetchedAt} />}
    </>
  );
}
