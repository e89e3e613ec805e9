import { FORECAST_DAY_COUNT } from '@copriti/core/forecast';
import { addDays, getRomeDate, listDates } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '@/components/Choices';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { useNow } from '@/contexts/NowContext';
import { useFormatters } from '@/contexts/useFormatters';
import { SPACING } from '@/theme';
import { ForecastFooter } from '../../forecast/ForecastFooter';
import { MapFailure } from '../MapFailure';
import type { ItalyWeather } from './useItalyWeather';

function ItalyStatus({ weather: { query, capitals } }: { weather: ItalyWeather }): ReactNode {
  const { t } = useTranslation();
  if (query.entry && capitals.length > 0) {
    return (
      <>
        <StaleDataNotice query={query} />
        <ForecastFooter fetchedAt={query.entry.fetchedAt} />
      </>
    );
  }
  if (query.failure) {
    return (
      <MapFailure
        title={t(`common.failure.${query.failure}.title`)}
        message={t(`common.failure.${query.failure}.message`)}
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
  const { formatDayName } = useFormatters();
  const today = getRomeDate(useNow());
  const dayChoices = listDates(addDays(today, 1), addDays(today, FORECAST_DAY_COUNT - 1)).map((date) => ({
    value: date,
    label: formatDayName(date, 'short'),
  }));

  return (
    <View style={styles.panel}>
      {(weather.query.entry || !weather.query.failure) && (
        <ChoiceRow
          variant="body"
          choices={[{ value: null, label: t('common.now') }, ...dayChoices]}
          selectedValue={weather.date}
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
