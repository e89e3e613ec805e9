import { isHazardousSkiDay, type SkiDay } from '@copriti/core/snow';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/contexts/useFontScale';
import { useFormatters } from '@/contexts/useFormatters';
import { CARD_RADIUS, type ColorName, SPACING } from '@/theme';
import { formatSnowfall, isMeasurableSnowfall } from './snowAmounts';
import { useSnowTexts } from './useSnowTexts';

interface SkiDayRowProps {
  placeId: string;
  skiDay: SkiDay;
  isBest: boolean;
}

export function SkiDayRow({ placeId, skiDay, isBest }: SkiDayRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDayName, formatSky, formatTemperature } = useFormatters();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const reason = useSnowTexts().formatReason(skiDay);

  const { day } = skiDay;
  const dayName = formatDayName(day.date, 'long');
  const temperatures = `${formatTemperature(day.minC)} / ${formatTemperature(day.maxC)}`;
  const snowfall = isMeasurableSnowfall(day.snowfallSumCm) && formatSnowfall(day.snowfallSumCm);
  const bestLabel = isBest && t('snow.bestDay');
  const invertedColor: ColorName | undefined = isBest ? 'background' : undefined;

  return (
    <Touchable
      aria-label={[bestLabel, dayName, reason, formatSky(day.weatherCodeDom), temperatures, snowfall]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate(`/place/${placeId}/hours?date=${day.date}`)}
      style={[styles.row, isBest && { backgroundColor: colors.text }]}
    >
      <WeatherIcon weatherCode={day.weatherCodeDom} color={invertedColor} />
      <View style={[styles.fill, !isLargeText && styles.columns]}>
        <View style={!isLargeText && styles.fill}>
          {bestLabel && (
            <Text variant="caption" color={invertedColor} isEmphasized>
              {bestLabel}
            </Text>
          )}
          <Text variant="title" color={invertedColor}>
            {dayName}
          </Text>
          <Text
            variant="caption"
            color={invertedColor ?? (isHazardousSkiDay(skiDay) ? 'danger' : 'textSecondary')}
          >
            {reason}
          </Text>
        </View>
        <View style={!isLargeText && styles.values}>
          <Text color={invertedColor}>{temperatures}</Text>
          {snowfall && <Text color={invertedColor ?? 'rain'}>{snowfall}</Text>}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: -SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
  },
  fill: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  values: { alignItems: 'flex-end' },
});
