import type { Hour } from '@copriti/core/forecast';
import { getRomeClockTime } from '@copriti/core/time';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useFormatters } from '@/contexts/useFormatters';
import { SCREEN_PADDING, SPACING } from '@/theme';
import { formatRainChance } from '../forecast/rainChance';

const VISIBLE_HOUR_COUNT = 24;

interface HourColumnProps {
  hour: Hour;
  isCurrent: boolean;
  onPress: () => void;
}

function HourColumn({ hour, isCurrent, onPress }: HourColumnProps): ReactNode {
  const { t } = useTranslation();
  const { formatSky, formatTemperature } = useFormatters();
  const time = getRomeClockTime(hour.time);
  const temperature = formatTemperature(hour.tempC);
  const label = t('today.hours.label', {
    time,
    sky: formatSky(hour.weatherCode),
    temperature,
    precipProb: hour.precipProb,
  });

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.column}>
      <Text variant="caption" color="textSecondary">
        {isCurrent ? t('common.now') : time.slice(0, 2)}
      </Text>
      <WeatherIcon weatherCode={hour.weatherCode} isDay={hour.isDay} />
      <Text variant="title">{temperature}</Text>
      <Text variant="caption" color="rain">
        {formatRainChance(hour.precipProb)}
      </Text>
    </Touchable>
  );
}

/** `hours` start at the current one. */
export function HoursSection({ placeId, hours }: { placeId: string; hours: readonly Hour[] }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openHourly = (): void => router.navigate(`/place/${placeId}/hours`);
  return (
    <View style={styles.section}>
      <SectionLabel label={t('forecast.hourly.title')} onPress={openHourly} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.columns}
      >
        {hours.slice(0, VISIBLE_HOUR_COUNT).map((hour, index) => (
          <HourColumn key={hour.time} hour={hour} isCurrent={index === 0} onPress={openHourly} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  strip: { marginHorizontal: -SCREEN_PADDING },
  columns: { paddingHorizontal: SCREEN_PADDING - SPACING.md },
  column: { minWidth: 58, alignItems: 'center', paddingHorizontal: SPACING.sm },
});
