import { formatDecimal } from '@copriti/core/locale';
import type { Destination } from '@copriti/core/trips';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatters } from '@/contexts/useFormatters';
import { useSettings } from '@/contexts/useSettings';

export function DestinationRow({
  destination: { place, day, score, drivingMinutes },
}: {
  destination: Destination;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useSettings();
  const { formatSky, formatTemperature } = useFormatters();
  const router = useRouter();
  const details = [
    place.kind === 'pass' ? `${formatDecimal(place.elevationM, language, 0)} m` : place.province,
    t('trips.drivingTime', { minutes: drivingMinutes }),
    formatTemperature(day.maxC),
  ];

  return (
    <ListRow
      testID="destination"
      title={place.name}
      subtitle={details.join(' · ')}
      valueLabel={`${formatSky(day.weatherCodeDom)}, ${t('trips.score', { score })}`}
      leading={<WeatherIcon weatherCode={day.weatherCodeDom} />}
      trailing={
        <View style={styles.score}>
          <Text variant="title">{score}</Text>
          <View style={[styles.track, { backgroundColor: colors.divider }]}>
            <View style={[styles.bar, { width: `${score}%`, backgroundColor: colors.sun }]} />
          </View>
        </View>
      }
      onPress={() =>
        router.push({ pathname: '/place/[placeId]/hours', params: { placeId: place.id, date: day.date } })
      }
    />
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'flex-end' },
  track: { width: 56, borderRadius: 3 },
  bar: { height: 5, borderRadius: 3 },
});
