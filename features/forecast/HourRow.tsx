import { isDryHour } from '@copriti/core/advice';
import type { Hour } from '@copriti/core/forecast';
import { convertSpeed, formatDecimal } from '@copriti/core/locale';
import { getRomeClockTime } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/contexts/useFontScale';
import { useFormatters } from '@/contexts/useFormatters';
import { useSettings } from '@/contexts/useSettings';
import { SPACING } from '@/theme';

interface HourRowProps {
  hour: Hour;
  phrase: string;
  /** The radar shows rain that the models miss, so their probability and amount would contradict the icon. */
  isRadarOnlyRain?: boolean;
}

export function HourRow({ hour, phrase, isRadarOnlyRain }: HourRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language, units } = useSettings();
  const { formatSky, formatSpeed, formatTemperature } = useFormatters();
  const isLargeText = useIsLargeText();
  const values = {
    time: getRomeClockTime(hour.time),
    sky: formatSky(hour.weatherCode),
    temperature: formatTemperature(hour.tempC),
    feelsLike: formatTemperature(hour.feelsC),
    precipProb: hour.precipProb,
    amount:
      hour.snowfallCm > 0
        ? `${formatDecimal(hour.snowfallCm, language, 1)} cm`
        : `${formatDecimal(hour.precipMm, language, 1)} mm`,
    wind: formatSpeed(hour.windKmh),
    gusts: formatSpeed(hour.gustKmh),
  };

  const radarNote = isRadarOnlyRain ? t('forecast.hourly.onRadar') : null;
  const precipitation = radarNote ?? t('forecast.hourly.precipitation', values);

  const description = (
    <View style={!isLargeText && styles.fill}>
      <Text>{phrase}</Text>
      <View style={[styles.measures, { columnGap: isLargeText ? SPACING.xl : SPACING.sm }]}>
        <Text variant="caption" color={isDryHour(hour) && !isRadarOnlyRain ? 'textSecondary' : 'rain'}>
          {radarNote ?? `${values.precipProb}% · ${values.amount}`}
        </Text>
        <Text variant="caption" color="textSecondary">
          {convertSpeed(hour.windKmh, units)}–{values.gusts}
        </Text>
      </View>
    </View>
  );

  return (
    <View
      accessible
      aria-label={`${t('forecast.hourly.rowLabel', { ...values, precipitation })}. ${phrase}`}
      style={[styles.row, { borderColor: colors.divider }]}
    >
      <View style={styles.columns}>
        <Text variant="title" style={styles.time}>
          {values.time}
        </Text>
        <WeatherIcon weatherCode={hour.weatherCode} isDay={hour.isDay} size={32} />
        {!isLargeText && description}
        <View style={isLargeText && styles.fill}>
          <Text variant="title" align="right">
            {values.temperature}
          </Text>
          <Text variant="caption" color="textSecondary" align="right">
            {t('forecast.hourly.feelsLike', values)}
          </Text>
        </View>
      </View>
      {isLargeText && description}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 9, borderBottomWidth: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  time: { fontVariant: ['tabular-nums'], letterSpacing: -1, marginRight: 2 },
  fill: { flex: 1 },
  measures: { flexDirection: 'row', flexWrap: 'wrap' },
});
