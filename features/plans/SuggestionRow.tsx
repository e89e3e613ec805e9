import { getRomeDate, getRomeHour, toEpochMs } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/contexts/NowContext';
import { SPACING } from '@/theme';
import { ActivityIcon } from './ActivityIcon';
import { type SuggestionProps, useSuggestion } from './useSuggestion';

/** Today's suggested activity. Renders nothing when the weather suits none. */
export function SuggestionRow(props: SuggestionProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const suggestion = useSuggestion(props);
  if (!suggestion) return null;

  const { activityKey, bestHours, openResult } = suggestion;
  const label = t(props.date === getRomeDate(now) ? 'plans.suggestion.today' : 'plans.suggestion.tomorrow');
  const text = t(toEpochMs(bestHours.start) <= now ? 'plans.suggestion.now' : 'plans.suggestion.later', {
    activity: t(`plans.suggestion.activities.${activityKey}`),
    hour: getRomeHour(bestHours.start),
  });
  return (
    <Touchable aria-label={`${label}: ${text}`} onPress={openResult} style={styles.row}>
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
