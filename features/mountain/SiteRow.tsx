import { findHour, type ForecastSummary } from '@copriti/core/forecast';
import type { Place } from '@copriti/core/places';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useNow } from '@/contexts/NowContext';
import { useIsLargeText } from '@/contexts/useFontScale';
import { useFormatters } from '@/contexts/useFormatters';
import { useSelectedTown } from '../places/useUserTowns';
import { formatDistance } from './formatDistance';
import { useSiteDescription } from './useSiteDescription';

interface SiteRowProps {
  site: Place;
  summary?: ForecastSummary | null;
  onSelect: (site: Place) => void;
}

export function SiteRow({ site, summary, onSelect }: SiteRowProps): ReactNode {
  const { formatSky, formatTemperature } = useFormatters();
  const now = useNow();
  const town = useSelectedTown();
  const description = useSiteDescription(site);
  const isLargeText = useIsLargeText();
  const hour = summary ? findHour(summary.hours, now) : undefined;
  const temperature = hour && formatTemperature(hour.tempC);
  const distance = town && formatDistance(town, site);

  return (
    <ListRow
      title={site.name}
      subtitle={description}
      valueLabel={[distance, hour && formatSky(hour.weatherCode), temperature].filter(Boolean).join(', ')}
      trailing={
        <View style={isLargeText ? styles.values : styles.inline}>
          {hour && <WeatherIcon weatherCode={hour.weatherCode} isDay={hour.isDay} />}
          <View style={styles.values}>
            {hour && <Text variant="title">{temperature}</Text>}
            <Text variant="caption" color="textSecondary">
              {distance}
            </Text>
          </View>
        </View>
      }
      onPress={() => onSelect(site)}
    />
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  values: { minWidth: 48, alignItems: 'flex-end' },
});
