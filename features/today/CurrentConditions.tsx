import type { Advice } from '@copriti/core/advice';
import type { Day, Hour } from '@copriti/core/forecast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GrandmotherPortrait } from '@/components/GrandmotherPortrait';
import { Text } from '@/components/Text';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useFormatters } from '@/contexts/useFormatters';

const MAX_PORTRAIT_HEIGHT = 124;
const PORTRAIT_HEIGHT_PER_WINDOW_WIDTH = 0.28;

interface CurrentConditionsProps {
  hour: Hour;
  day: Day;
  advice: Advice;
}

export function CurrentConditions({ hour, day, advice }: CurrentConditionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatSky, formatTemperature } = useFormatters();
  const portraitHeight = Math.min(
    useWindowDimensions().width * PORTRAIT_HEIGHT_PER_WINDOW_WIDTH,
    MAX_PORTRAIT_HEIGHT,
  );
  const values = {
    temperature: formatTemperature(hour.tempC),
    sky: formatSky(hour.weatherCode),
    feelsLike: formatTemperature(hour.feelsC),
    min: formatTemperature(day.minC),
    max: formatTemperature(day.maxC),
  };

  return (
    <View style={styles.row}>
      <View accessible aria-label={t('today.current.label', values)} style={styles.values}>
        <View style={styles.temperatureRow}>
          <Text variant="temperature" style={styles.temperature}>
            {values.temperature}
          </Text>
          <WeatherIcon weatherCode={hour.weatherCode} isDay={hour.isDay} size={56} />
        </View>
        <Text color="textSecondary">{t('today.current.summary', values)}</Text>
      </View>
      <GrandmotherPortrait
        height={portraitHeight}
        clothingLevel={advice.clothingLevel}
        expression={advice.expression}
        hasUmbrella={advice.umbrella}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  values: { flex: 1 },
  temperatureRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 2 },
  temperature: { letterSpacing: -3 },
});
