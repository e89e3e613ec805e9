import type { Destination } from '@copriti/core/trips';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/contexts/useFontScale';
import { useFormatters } from '@/contexts/useFormatters';
import { useSettings } from '@/contexts/useSettings';
import { useAlertFormatters } from '../alerts/useAlertFormatters';
import { useAlerts } from '../alerts/useAlerts';
import { formatElevation } from '../mountain/formatElevation';
import { findTripAlert } from './findTripAlert';

const ICON_SIZE = 36;

function SunnyScore({ score }: { score: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.score}>
      <Text variant="title">{score}</Text>
      <View style={[styles.track, { backgroundColor: colors.divider }]}>
        <View style={[styles.bar, { width: `${score}%`, backgroundColor: colors.sun }]} />
      </View>
    </View>
  );
}

export function DestinationRow({
  destination: { place, day, score, drivingMinutes },
}: {
  destination: Destination;
}): ReactNode {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { formatSky, formatTemperature } = useFormatters();
  const { formatLevel, formatPhenomenon } = useAlertFormatters();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const alert = findTripAlert(useAlerts(place), day.date);

  const isPass = place.kind === 'pass';
  const details = [
    isPass ? formatElevation(place.elevationM, language) : place.province,
    t('trips.drivingTime', { minutes: drivingMinutes }),
    formatTemperature(day.maxC),
  ].join(' · ');
  const subtitle = alert ? `${formatLevel(alert)} · ${formatPhenomenon(alert)}\n${details}` : details;
  const scoreText = t('trips.score', { score });

  function openForecast(): void {
    const pathname = isPass ? '/site/[placeId]' : '/place/[placeId]/hours';
    router.navigate({ pathname, params: { placeId: place.id, date: day.date } });
  }

  const rowProps = { testID: 'destination', title: place.name, onPress: openForecast };
  // With large text, a long name needs the whole width.
  if (isLargeText) return <ListRow {...rowProps} subtitle={`${subtitle}\n${scoreText}`} />;
  return (
    <ListRow
      {...rowProps}
      subtitle={subtitle}
      valueLabel={`${formatSky(day.weatherCodeDom)}, ${scoreText}`}
      leading={
        alert ? (
          <Icon name="alert-outline" size={ICON_SIZE} color="danger" />
        ) : (
          <WeatherIcon weatherCode={day.weatherCodeDom} size={ICON_SIZE} />
        )
      }
      trailing={<SunnyScore score={score} />}
    />
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'flex-end' },
  track: { width: 56, borderRadius: 3 },
  bar: { height: 5, borderRadius: 3 },
});
