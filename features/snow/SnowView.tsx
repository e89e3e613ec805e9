import { findMinBy } from '@copriti/core/collections';
import { renderSnowSentence } from '@copriti/core/snow';
import { toEpochMs } from '@copriti/core/time';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { FailureState } from '@/components/FailureState';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionLabel } from '@/components/SectionLabel';
import { ListSkeleton } from '@/components/Skeleton';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { Text } from '@/components/Text';
import { useNow } from '@/contexts/NowContext';
import { useSettings } from '@/contexts/useSettings';
import { AlertCheckNotice } from '../alerts/AlertCheckNotice';
import { ForecastFooter } from '../forecast/ForecastFooter';
import { useSiteSections } from '../mountain/useSiteSections';
import { NoTownState } from '../places/NoTownState';
import { SkiAreaRow } from './SkiAreaRow';
import { SnowFooter } from './SnowFooter';
import { useSnowReports } from './useSnowReports';

// Each listed ski area costs a full forecast. The search reaches the others.
const MAX_SAVED_COUNT = 3;
const NEARBY_COUNT = 4;

export function SnowView(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const settings = useSettings();
  const now = useNow();
  const sections = useSiteSections({ kinds: ['skiArea'], limit: NEARBY_COUNT }, MAX_SAVED_COUNT);
  const { results, hasUncheckedAlerts } = useSnowReports(sections?.flatMap(({ sites }) => sites) ?? []);
  if (sections?.length === 0) return <NoTownState />;

  const queries = results.map(({ query }) => query);
  const oldestQuery = findMinBy(queries, ({ entry }) => (entry ? toEpochMs(entry.fetchedAt) : Infinity));
  if (!oldestQuery?.entry) {
    return (
      <ScrollContent>
        {oldestQuery?.failure ? (
          <FailureState
            failure={oldestQuery.failure}
            onRetry={() => queries.forEach(({ refresh }) => refresh())}
          />
        ) : (
          <ListSkeleton rowCount={NEARBY_COUNT + 1} rowHeight={112} />
        )}
      </ScrollContent>
    );
  }

  const sentence = renderSnowSentence(
    results.map(({ report }) => report),
    now,
    settings,
  );
  if (results.every(({ report }) => report?.noSkiReason === 'noSnow')) {
    return (
      <ScrollContent isRefreshable>
        <StaleDataNotice query={oldestQuery} />
        <EmptyState
          title={t('snow.noSnow.title')}
          message={sentence}
          action={{ label: t('snow.noSnow.action'), onPress: () => router.setParams({ view: 'sites' }) }}
        />
        <ForecastFooter fetchedAt={oldestQuery.entry.fetchedAt} />
      </ScrollContent>
    );
  }

  return (
    <ScrollContent isRefreshable>
      <StaleDataNotice query={oldestQuery} />
      {hasUncheckedAlerts && <AlertCheckNotice status="unchecked" />}
      {queries.every(({ entry, failure }) => entry ?? failure) ? (
        <Text variant="headline">{sentence}</Text>
      ) : (
        <ListSkeleton rowCount={2} rowHeight={24} />
      )}
      {sections?.map(({ label, sites }) => (
        <View key={label}>
          <SectionLabel label={label} />
          {results
            .filter(({ skiArea }) => sites.includes(skiArea))
            .map((result) => (
              <SkiAreaRow key={result.skiArea.id} {...result} />
            ))}
        </View>
      ))}
      <SnowFooter fetchedAt={oldestQuery.entry.fetchedAt} />
    </ScrollContent>
  );
}
