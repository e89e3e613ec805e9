import { getPrecipitationKind } from '@copriti/core/advice';
import { findHour, type Hour } from '@copriti/core/forecast';
import { capitalize } from '@copriti/core/locale';
import { type EpochMs, getRomeClockTime, toEpochMs } from '@copriti/core/time';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/contexts/NowContext';
import { RainChart } from './RainChart';
import type { RainOutlook } from './rainOutlook';

interface NowcastSectionProps {
  outlook: RainOutlook;
  /** The forecast, which tells snow and storms from rain. */
  hours: readonly Hour[];
  onOpenRadar: () => void;
}

function describePeriod(outlook: RainOutlook, hours: readonly Hour[], now: EpochMs, t: TFunction): string {
  const startTime = Math.max(toEpochMs(outlook.start), now);
  const timing = startTime > now ? 'later' : 'now';
  const values = {
    kind: capitalize(t(`common.sky.${getPrecipitationKind(outlook, findHour(hours, startTime))}`)),
    start: getRomeClockTime(startTime),
  };

  if (outlook.source === 'model') return t(`nowcast.period.${timing}.model`, values);
  if (outlook.end === null) return t(`nowcast.period.${timing}.withoutEnd`, values);
  return t(`nowcast.period.${timing}.withEnd`, { ...values, end: getRomeClockTime(outlook.end) });
}

export function NowcastSection({ outlook, hours, onOpenRadar }: NowcastSectionProps): ReactNode {
  const { t } = useTranslation();
  const hasRadar = outlook.source === 'radar';
  const title = t(`nowcast.title.${outlook.source}`, { time: getRomeClockTime(outlook.observedAt) });
  const summary = describePeriod(outlook, hours, useNow(), t);
  const accessibilityLabel = `${title}. ${summary}, ${t(`nowcast.intensity.${outlook.intensity}`)}`;
  const content = (
    <>
      <View style={styles.titleRow}>
        <Text variant="caption" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {hasRadar && <Icon name="chevron-right" size={20} color="textSecondary" />}
      </View>
      <Text variant="title">{summary}</Text>
      <RainChart ratesMmH={outlook.ratesMmH} />
    </>
  );

  return hasRadar ? (
    <Touchable aria-label={accessibilityLabel} onPress={onOpenRadar}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={accessibilityLabel}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
