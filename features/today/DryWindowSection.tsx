import {
  type Advice,
  getWakingHours,
  isUmbrellaHour,
  WAKING_END_HOUR,
  WAKING_START_HOUR,
} from '@copriti/core/advice';
import { getUpcomingHours, type Hour } from '@copriti/core/forecast';
import { capitalize } from '@copriti/core/locale';
import { getRomeHour } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HourBar, HourBarAxis } from '@/components/HourBar';
import { LabeledValue } from '@/components/LabeledValue';
import { useNow } from '@/contexts/NowContext';
import { type ColorName, SPACING } from '@/theme';
import { useFormatHourRange } from './useFormatHourRange';

export function DryWindowSection({ advice, hours }: { advice: Advice; hours: readonly Hour[] }): ReactNode {
  const { t } = useTranslation();
  const formatHourRange = useFormatHourRange();
  const remainingHours = getUpcomingHours(getWakingHours(hours, advice.date), useNow());
  const { dryWindow } = advice;

  function describeDryWindow(): string {
    if (!dryWindow) return t('today.dryWindow.none');
    return dryWindow.isWholeDay ? t('today.dryWindow.wholeDay') : capitalize(formatHourRange(dryWindow));
  }

  function getSegmentColor(hourOfDay: number): ColorName {
    const hour = remainingHours.find(({ time }) => getRomeHour(time) === hourOfDay);
    if (!hour) return 'divider';
    if (isUmbrellaHour(hour)) return 'rain';
    return dryWindow && hour.time >= dryWindow.start && hour.time < dryWindow.end ? 'text' : 'divider';
  }

  const segmentColors = Array.from({ length: WAKING_END_HOUR - WAKING_START_HOUR }, (_, index) =>
    getSegmentColor(WAKING_START_HOUR + index),
  );
  return (
    <View style={styles.section}>
      <LabeledValue
        label={t(advice.isForTomorrow ? 'today.dryWindow.tomorrowTitle' : 'today.dryWindow.title')}
        value={describeDryWindow()}
      />
      <HourBar segmentColors={segmentColors} />
      <HourBarAxis startHour={WAKING_START_HOUR} endHour={WAKING_END_HOUR} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
});
