import type { Day } from '@copriti/core/forecast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useFontScale } from '@/contexts/useFontScale';
import { useFormatters } from '@/contexts/useFormatters';
import { SPACING } from '@/theme';
import { TemperatureRange } from './TemperatureRange';
import { formatRainChance } from './rainChance';

const DAY_NAME_WIDTH = 60;
const RAIN_CHANCE_WIDTH = 42;

/** One line: day, sky, rain probability and temperature range. `useDescribeDay` gives its spoken form. */
export function DaySummary({ day, days }: { day: Day; days: readonly Day[] }): ReactNode {
  const { formatDayName } = useFormatters();
  return (
    <View style={styles.summary}>
      <Text variant="title" style={{ minWidth: DAY_NAME_WIDTH * useFontScale('title') }}>
        {formatDayName(day.date, 'short')}
      </Text>
      <WeatherIcon weatherCode={day.weatherCodeDom} />
      <Text color="rain" style={{ minWidth: RAIN_CHANCE_WIDTH * useFontScale('body') }}>
        {formatRainChance(day.precipProbMax)}
      </Text>
      <TemperatureRange day={day} days={days} />
    </View>
  );
}

export function useDescribeDay(): (day: Day) => string {
  const { t } = useTranslation();
  const { formatDayName, formatSky, formatTemperature } = useFormatters();
  return (day) =>
    t('forecast.dayLabel', {
      day: formatDayName(day.date, 'long'),
      sky: formatSky(day.weatherCodeDom),
      min: formatTemperature(day.minC),
      max: formatTemperature(day.maxC),
      precipProb: day.precipProbMax,
    });
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
});
