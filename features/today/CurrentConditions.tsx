import type { Advice } from '@copriti/core/advice';
import type { Day, Hour } from '@copriti/core/forecast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GrandmotherPortrait } from '@/components/GrandmotherPortrait';
import { Text } from '@/components/Text';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useIsLargeText } from '@/contexts/useFontScale';
import { useFormatters } from '@/contexts/useFormatters';

const MAX_PORTRAIT_HEIGHT = 124;
const REGULAR_LAYOUT = { iconSize: 56, portraitHeightPerWindowWidth: 0.28 };
/** For a temperature such as "−12°" or "104°". */
const WIDE_TEMPERATURE_LAYOUT = { iconSize: 44, portraitHeightPerWindowWidth: 0.21 };
const WIDE_TEMPERATURE_MIN_LENGTH = 4;

interface CurrentConditionsProps {
  hour: Hour;
  day: Day;
  advice: Advice;
}

export function CurrentConditions({ hour, day, advice }: CurrentConditionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatSky, formatTemperature } = useFormatters();
  const windowWidth = useWindowDimensions().width;
  const isLargeText = useIsLargeText();
  const values = {
    temperature: formatTemperature(hour.tempC),
    sky: formatSky(hour.weatherCode),
    feelsLike: formatTemperature(hour.feelsC),
    min: formatTemperature(day.minC),
    max: formatTemperature(day.maxC),
  };
  const isTemperatureWide = values.temperature.length >= WIDE_TEMPERATURE_MIN_LENGTH;
  const layout = isTemperatureWide ? WIDE_TEMPERATURE_LAYOUT : REGULAR_LAYOUT;
  const isSummaryBelow = isTemperatureWide || isLargeText;
  const summary = (
    <Text color="textSecondary">
      {t('today.current.feelsLike', values)}
      {isLargeText ? '\n' : ' · '}
      {`${values.min}\u00a0/\u00a0${values.max}`}
    </Text>
  );

  return (
    <View accessible aria-label={t('today.current.label', values)}>
      <View style={styles.row}>
        <View style={styles.values}>
          <View style={styles.temperatureRow}>
            <Text variant="temperature" style={styles.temperature}>
              {values.temperature}
            </Text>
            <WeatherIcon weatherCode={hour.weatherCode} isDay={hour.isDay} size={layout.iconSize} />
          </View>
          {!isSummaryBelow && summary}
        </View>
        <GrandmotherPortrait
          height={Math.min(windowWidth * layout.portraitHeightPerWindowWidth, MAX_PORTRAIT_HEIGHT)}
          clothingLevel={advice.clothingLevel}
          expression={advice.expression}
          hasUmbrella={advice.umbrella}
        />
      </View>
      {isSummaryBelow && summary}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  values: { flex: 1 },
  temperatureRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 2 },
  // iOS clips the degree sign in a line shorter than the font's own; the margin takes the extra height back.
  temperature: { letterSpacing: -3, lineHeight: 94, marginVertical: -7 },
});
