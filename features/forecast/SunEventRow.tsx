import { getRomeClockTime, type IsoInstant } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sunrise from '@/assets/weather-icons/sunrise.svg';
import Sunset from '@/assets/weather-icons/sunset.svg';
import { Text } from '@/components/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme';
import type { SunEvent } from './hourListItems';

export function SunEventRow({ type, time }: { type: SunEvent; time: IsoInstant }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Svg = type === 'sunrise' ? Sunrise : Sunset;
  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <Svg aria-hidden width={28} height={28} fill={colors.sun} />
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {t(`forecast.hourly.${type}`, { time: getRomeClockTime(time) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
  },
  label: { flex: 1 },
});
