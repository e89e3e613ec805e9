import { type ActivityConditions, suggestActivity } from '@copriti/core/activities';
import type { Place } from '@copriti/core/places';
import { type CalendarDate, getRomeDate, getRomeHour, toEpochMs } from '@copriti/core/time';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/theme';
import { ActivityIcon } from './ActivityIcon';
import { getSuggestionRoute } from './planRoute';

interface SuggestionRowProps {
  place: Place;
  date: CalendarDate;
  conditions: ActivityConditions;
}

/** Today's suggested activity. Renders nothing when the weather suits none. */
export function SuggestionRow({ place, date, conditions }: SuggestionRowProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { now } = conditions;
  const suggestion = suggestActivity(place, date, conditions);
  if (!suggestion) return null;

  const { activityKey, bestHours } = suggestion;
  const label = t(date === getRomeDate(now) ? 'plans.suggestion.today' : 'plans.suggestion.tomorrow');
  const text = t(toEpochMs(bestHours.start) <= now ? 'plans.suggestion.now' : 'plans.suggestion.later', {
    activity: t(`plans.suggestion.activities.${activityKey}`),
    hour: getRomeHour(bestHours.start),
  });
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={() => router.navigate(getSuggestionRoute(suggestion, place.id))}
      style={styles.row}
    >
      <ActivityIcon activityKey={activityKey} />
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="title">{text}</Text>
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
