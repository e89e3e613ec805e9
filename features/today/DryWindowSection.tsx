import {
  type Advice,
  getWakingHours,
  isUmbrellaHour,
  WAKING_END_HOUR,
  WAKING_START_HOUR,
} from '@copriti/core/advice';
import type { Hour } from '@copriti/core/forecast';
import { capitalize } from '@copriti/core/locale';
import type { RadarConditions } from '@copriti/core/nowcast';
import { getRomeHour } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HourBar, HourBarAxis } from '@/components/HourBar';
import { LabeledValue } from '@/components/LabeledValue';
import { type ColorName, SPACING } from '@/theme';
import { isRadarRainHour } from '../nowcast/radarSky';
import { useFormatHourRange } from './useFormatHourRange';

interface DryWindowSectionProps {
  advice: Advice;
  /** From the current hour on. */
  hours: readonly Hour[];
  radar: RadarConditions;
}

export function DryWindowSection({ advice, hours, radar }: DryWindowSectionProps): ReactNode {
  const { t } = useTranslation();
  const formatHourRange = useFormatHourRange();
  const remainingHours = getWakingHours(hours, advice.date);
  const { dryWindow } = advice;

  function describeDryWindow(): string {
    if (dryWindow?.isWholeDay) return t('today.dryWindow.wholeDay');
    if (dryWindow) return capitalize(formatHourRange(dryWindow));
    return t(advice.alert ? 'today.dryWindow.alert' : 'today.dryWindow.none');
  }

  function getSegmentColor(hourOfDay: number): ColorName {
    const hour = remainingHours.find(({ time }) => getRomeHour(time) === hourOfDay);
    if (!hour) return 'divider';
    if (isUmbrellaHour(hour) || isRadarRainHour(hour, radar)) return 'rain';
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
