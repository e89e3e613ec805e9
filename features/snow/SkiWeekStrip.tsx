import { isHazardousSkiDay, type SnowReport } from '@copriti/core/snow';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/contexts/useFontScale';
import { useFormatters } from '@/contexts/useFormatters';
import { SPACING } from '@/theme';

const ICON_SIZE = 30;

/** The week's skies, with the best day highlighted and a warning sign on each hazardous day. */
export function SkiWeekStrip({ report: { skiDays, bestDay } }: { report: SnowReport }): ReactNode {
  const { colors } = useTheme();
  const { formatDayName } = useFormatters();
  const widthStyle = useIsLargeText() ? styles.quarterWidth : styles.equalWidth;
  return (
    <View style={styles.strip}>
      {skiDays.map((skiDay) => {
        const { date, weatherCodeDom } = skiDay.day;
        const isBest = skiDay === bestDay;
        const color = isBest ? 'background' : 'text';
        return (
          <View key={date} style={[styles.day, widthStyle, isBest && { backgroundColor: colors.text }]}>
            <Text variant="caption" color={color}>
              {formatDayName(date, 'short')}
            </Text>
            {isHazardousSkiDay(skiDay) ? (
              <Icon name="alert-outline" size={20} color="danger" style={styles.warning} />
            ) : (
              <WeatherIcon weatherCode={weatherCodeDom} size={ICON_SIZE} color={color} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap' },
  equalWidth: { flex: 1 },
  quarterWidth: { width: '25%' },
  day: { alignItems: 'center', paddingTop: SPACING.xs, paddingBottom: 2, borderRadius: 10 },
  warning: { lineHeight: ICON_SIZE },
});
