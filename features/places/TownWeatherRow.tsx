import type { Place } from '@copriti/core/places';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useFontScale, useIsLargeText } from '@/contexts/useFontScale';
import { useFormatters } from '@/contexts/useFormatters';
import { useUpdateSettings } from '@/contexts/useSettings';
import { TOUCH_TARGET_SIZE } from '@/theme';
import { useTownWeather } from './useTownWeather';
import { getPlaceLabel } from './userPlaces';

const TEMPERATURE_MIN_WIDTH = 48;

interface TownWeatherRowProps {
  town: Place;
  accessory?: ReactNode;
  onLongPress?: () => void;
}

/** A town with its current weather. A tap shows it on the Today tab. */
export function TownWeatherRow({ town, accessory, onLongPress }: TownWeatherRowProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const updateSettings = useUpdateSettings();
  const { formatSky, formatTemperature } = useFormatters();
  const { hour, summary } = useTownWeather(town);
  const isLargeText = useIsLargeText();
  const minWidth = TEMPERATURE_MIN_WIDTH * useFontScale('headline');
  const label = getPlaceLabel(town);

  function getAreaName(): string {
    if (town.kind === 'current') return t('places.currentPosition');
    return label === town.name ? town.region : town.name;
  }

  function showOnTodayTab(): void {
    updateSettings({ selectedPlaceId: town.id });
    router.dismissTo('/');
  }

  return (
    <ListRow
      testID="town-row"
      title={label}
      subtitle={[getAreaName(), summary].filter(Boolean).join(' · ')}
      valueLabel={hour && `${formatSky(hour.weatherCode)}, ${formatTemperature(hour.tempC)}`}
      onPress={showOnTodayTab}
      onLongPress={onLongPress}
      trailing={
        <>
          <View style={[styles.weather, { flexDirection: isLargeText ? 'column' : 'row' }]}>
            {summary === undefined && <SkeletonBlock width={80} height={32} />}
            {hour && (
              <>
                <WeatherIcon weatherCode={hour.weatherCode} isDay={hour.isDay} size={40} />
                <Text variant="headline" align="right" style={{ minWidth }}>
                  {formatTemperature(hour.tempC)}
                </Text>
              </>
            )}
          </View>
          {accessory}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  weather: { alignItems: 'center', justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
});
