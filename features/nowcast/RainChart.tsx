import { RAINING_MIN_RATE_MM_H } from '@copriti/core/nowcast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/contexts/useFontScale';
import { SPACING } from '@/theme';
import type { RainOutlook } from './rainOutlook';

const CHART_HEIGHT = 60;
const FULL_HEIGHT_RATE_MM_H = 8;

/** A fixed square-root scale: drizzle stays visible, and never looks like a downpour. */
function getBarHeight(rateMmH: number | null): number {
  if (rateMmH === null || rateMmH < RAINING_MIN_RATE_MM_H) return 0;
  return CHART_HEIGHT * Math.sqrt(Math.min(rateMmH / FULL_HEIGHT_RATE_MM_H, 1));
}

function TimeAxis(): ReactNode {
  const { t } = useTranslation();
  const innerTickMinutes = useIsLargeText() ? ([60] as const) : ([30, 60, 90] as const);
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.outerTick}>
        {t('nowcast.axis.0')}
      </Text>
      {innerTickMinutes.map((minutes) => (
        <Text key={minutes} variant="caption" color="textSecondary" align="center" style={styles.innerTick}>
          {t(`nowcast.axis.${minutes}`)}
        </Text>
      ))}
      <Text variant="caption" color="textSecondary" align="right" style={styles.outerTick}>
        {t('nowcast.axis.120')}
      </Text>
    </View>
  );
}

/** One bar per step. An unknown step has no baseline, so that it does not read as dry. */
export function RainChart({ ratesMmH }: Pick<RainOutlook, 'ratesMmH'>): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.row}>
        {ratesMmH.map((rateMmH, index) => (
          <View
            key={index}
            style={[
              styles.column,
              { borderColor: rateMmH === null ? colors.background : colors.textSecondary },
            ]}
          >
            <View style={[styles.bar, { height: getBarHeight(rateMmH), backgroundColor: colors.rain }]} />
          </View>
        ))}
      </View>
      <TimeAxis />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  row: { flexDirection: 'row' },
  column: { flex: 1, height: CHART_HEIGHT + SPACING.xs, justifyContent: 'flex-end', borderBottomWidth: 1 },
  bar: { marginHorizontal: 1.5, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  // Half-width outer labels centre each inner label on its time.
  outerTick: { flex: 1 },
  innerTick: { flex: 2 },
});
