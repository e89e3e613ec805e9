import type { Place } from '@copriti/core/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/contexts/useFontScale';
import { useFormatters } from '@/contexts/useFormatters';
import { SPACING } from '@/theme';
import { useShowOnTodayTab } from './useShowOnTodayTab';
import { useTownWeather } from './useTownWeather';
import { getPlaceLabel } from './userPlaces';

const ICON_SIZE = 36;

interface TownWeatherRowProps {
  town: Place;
  accessory?: ReactNode;
  onLongPress?: () => void;
}

/** A town with its current weather. A tap shows it on the Today tab. */
export function TownWeatherRow({ town, accessory, onLongPress }: TownWeatherRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showOnTodayTab = useShowOnTodayTab(town.id);
  const { formatSky, formatTemperature } = useFormatters();
  const { hour, summary } = useTownWeather(town);
  const isLargeText = useIsLargeText();
  const label = getPlaceLabel(town);

  function getAreaName(): string {
    if (town.kind === 'current') return t('places.currentPosition');
    return label === town.name ? town.region : town.name;
  }

  const subtitle = [getAreaName(), summary].filter(Boolean).join(' · ');
  const weatherLabels = hour ? [formatSky(hour.weatherCode), formatTemperature(hour.tempC)] : [];

  return (
    <Touchable
      testID="town-row"
      aria-label={[label, subtitle, ...weatherLabels].join(', ')}
      onPress={showOnTodayTab}
      onLongPress={onLongPress}
      style={[styles.town, { borderColor: colors.divider }]}
    >
      <View style={!isLargeText && styles.row}>
        <Text variant="title" style={!isLargeText && styles.fill}>
          {label}
        </Text>
        <View style={styles.row}>
          {summary === undefined && <SkeletonBlock width={80} height={28} />}
          {hour && (
            <>
              <WeatherIcon weatherCode={hour.weatherCode} isDay={hour.isDay} size={ICON_SIZE} />
              <Text variant="headline" align="right" style={styles.temperature}>
                {formatTemperature(hour.tempC)}
              </Text>
            </>
          )}
          {accessory && <View style={styles.accessory}>{accessory}</View>}
        </View>
      </View>
      <Text variant="caption" color="textSecondary">
        {subtitle}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  town: { paddingTop: SPACING.xs, paddingBottom: SPACING.md, borderBottomWidth: 1 },
  fill: { flex: 1 },
  // The minimum keeps the row's height when the weather arrives.
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: ICON_SIZE },
  temperature: { minWidth: 46 },
  accessory: { marginLeft: 'auto', paddingLeft: SPACING.sm },
});
