import { getReliability } from '@copriti/core/advice';
import { isStormCode, type Hour } from '@copriti/core/forecast';
import { capitalize } from '@copriti/core/locale';
import { canRuleOutHazards, getWindLevel, type Outing } from '@copriti/core/mountain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { useNow } from '@/contexts/NowContext';
import { useFormatters } from '@/contexts/useFormatters';
import { SPACING } from '@/theme';
import { HourRow } from '../forecast/HourRow';
import { ReliabilityBadge } from '../forecast/ReliabilityBadge';

export function OutingHours({ outing }: { outing: Outing }): ReactNode {
  const { t } = useTranslation();
  const { formatSky } = useFormatters();
  const reliability = getReliability(outing.day, useNow());

  // The phrases of Hourly are about life in town, and would make light of a hazard on a ridge.
  function describeHour({ gustKmh, weatherCode }: Hour): string {
    const isWindFirst = getWindLevel(gustKmh) === 'dangerous' && !isStormCode(weatherCode);
    return isWindFirst ? t('mountain.dangerousWind') : capitalize(formatSky(weatherCode));
  }

  return (
    <View>
      <View style={styles.header}>
        <SectionLabel label={t('forecast.hourly.title')} />
        {canRuleOutHazards(outing) && <ReliabilityBadge reliability={reliability} />}
      </View>
      {outing.hours.map((hour) => (
        <HourRow key={hour.time} hour={hour} phrase={describeHour(hour)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
});
