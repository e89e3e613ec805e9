import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatters } from '@/contexts/useFormatters';
import { SPACING } from '@/theme';
import { formatDistance } from '../mountain/formatDistance';
import { useSelectedTown } from '../places/useUserTowns';
import { SkiWeekStrip } from './SkiWeekStrip';
import type { SnowResult } from './useSnowReports';
import { useSnowTexts } from './useSnowTexts';

export function SkiAreaRow({ skiArea, query: { failure }, report }: SnowResult): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDayName } = useFormatters();
  const { formatAmounts, formatReason } = useSnowTexts();
  const router = useRouter();
  const town = useSelectedTown();

  function getNote(): string | null {
    if (!report) return failure && t(`common.failure.${failure}.title`);
    if (!report.bestDay) return t('snow.noBestDay');
    return t('snow.bestDayNote', {
      day: formatDayName(report.bestDay.day.date, 'long'),
      reason: formatReason(report.bestDay),
    });
  }

  const note = getNote();
  const distance = town && formatDistance(town, skiArea);
  const amounts = report ? formatAmounts(report) : [];
  const amountLabels = amounts.map(({ key, value }) => `${value} ${t(`snow.${key}.short`)}`);

  return (
    <Touchable
      aria-label={[skiArea.name, distance, ...amountLabels, report?.bestDay && t('snow.bestDay'), note]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate(`/ski-area/${skiArea.id}`)}
      style={[styles.row, { borderColor: colors.divider }]}
    >
      <View style={styles.header}>
        <Text variant="title" style={styles.name}>
          {skiArea.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {distance}
        </Text>
      </View>
      <View style={styles.amounts}>
        {amounts.map(({ key, value, color }) => (
          <View key={key} style={styles.amount}>
            <Text variant="headline" color={color}>
              {value}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`snow.${key}.short`)}
            </Text>
          </View>
        ))}
      </View>
      {report && <SkiWeekStrip report={report} />}
      {note === null ? (
        <SkeletonBlock height={104} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md, borderBottomWidth: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  name: { flex: 1 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
});
