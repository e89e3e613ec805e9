import { canRuleOutHazards, getTimeline, type Outing, type TimelineStatus } from '@copriti/core/mountain';
import { getRomeClockTime, getRomeHour } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HourBar, HourBarAxis } from '@/components/HourBar';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { type ColorName, SPACING } from '@/theme';

const STATUS_COLORS: Record<TimelineStatus, ColorName> = {
  suitable: 'success',
  wet: 'rain',
  margin: 'sun',
  dangerous: 'danger',
  unavailable: 'divider',
};

function TimelineEvent({
  icon,
  text,
  color = 'textSecondary',
}: {
  icon: IconName;
  text: string;
  color?: ColorName;
}): ReactNode {
  return (
    <View style={styles.event}>
      <Icon name={icon} size={20} color={color} />
      <Text color={color} style={styles.eventText}>
        {text}
      </Text>
    </View>
  );
}

export function OutingTimeline({ outing }: { outing: Outing }): ReactNode {
  const { t } = useTranslation();
  const { day, stormOnset, dangerousWindOnset } = outing;
  const timeline = getTimeline(outing);
  const startHour = getRomeHour(day.sunrise);

  return (
    <View style={styles.timeline}>
      <HourBar segmentColors={timeline.map(({ status }) => STATUS_COLORS[status])} />
      <HourBarAxis startHour={startHour} endHour={startHour + timeline.length} />
      {dangerousWindOnset !== null && (
        <TimelineEvent
          icon="weather-windy"
          color="danger"
          text={t('mountain.timeline.dangerousWind', { time: getRomeClockTime(dangerousWindOnset) })}
        />
      )}
      {stormOnset === null ? (
        <TimelineEvent
          icon="weather-lightning"
          text={t(canRuleOutHazards(outing) ? 'mountain.timeline.noStorm' : 'mountain.timeline.unknownStorm')}
        />
      ) : (
        <TimelineEvent
          icon="weather-lightning"
          color="danger"
          text={t('mountain.timeline.storm', { time: getRomeClockTime(stormOnset) })}
        />
      )}
      <TimelineEvent
        icon="weather-sunset"
        text={t('mountain.timeline.daylight', {
          sunrise: getRomeClockTime(day.sunrise),
          sunset: getRomeClockTime(day.sunset),
        })}
      />
      {(outing.trail.hazards.snowy ?? true) && (
        <TimelineEvent icon="landslide-outline" color="text" text={t('mountain.timeline.avalanche')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: SPACING.xs },
  event: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  eventText: { flex: 1 },
});
