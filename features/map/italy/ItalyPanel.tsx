import { isCacheOld } from '@copriti/core/forecast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DayChoiceRow } from '@/components/DayChoiceRow';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { useNow } from '@/contexts/NowContext';
import { SPACING } from '@/theme';
import { ForecastFooter } from '../../forecast/ForecastFooter';
import { MapFailure } from '../MapFailure';
import type { ItalyWeather } from './useItalyWeather';

function ItalyStatus({ weather: { query, capitals } }: { weather: ItalyWeather }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  if (query.entry && capitals.length > 0) {
    return (
      <>
        <StaleDataNotice query={query} />
        <ForecastFooter fetchedAt={query.entry.fetchedAt} />
      </>
    );
  }

  // An old entry is being replaced. A recent one without the selected period is not, so it counts as an error.
  const failure = query.failure ?? (query.entry && !isCacheOld(query.entry.fetchedAt, now) ? 'error' : null);
  if (failure) {
    return (
      <MapFailure
        title={t(`common.failure.${failure}.title`)}
        message={t(`common.failure.${failure}.message`)}
        onRetry={query.refresh}
      />
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock width="60%" height={40} />
    </Skeleton>
  );
}

/** The choice of day, and the state of the forecast on the map. */
export function ItalyPanel({ weather }: { weather: ItalyWeather }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.panel}>
      {(weather.query.entry || !weather.query.failure) && (
        <DayChoiceRow
          todayLabel={t('common.now')}
          selectedDate={weather.date}
          onSelect={weather.selectDate}
        />
      )}
      <ItalyStatus weather={weather} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: SPACING.sm },
});
