import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/theme';
import { ActivityIcon } from './ActivityIcon';
import { type SuggestionProps, useSuggestion } from './useSuggestion';

/** What `date` is worth doing, for a row of Week. Renders nothing when the weather suits no activity. */
export function SuggestionLink(props: SuggestionProps): ReactNode {
  const { t } = useTranslation();
  const suggestion = useSuggestion(props);
  if (!suggestion) return null;

  const activity = t(`plans.suggestion.activities.${suggestion.activityKey}`);
  return (
    <Touchable
      aria-label={t('plans.suggestion.worthDoing', { activity })}
      onPress={suggestion.openResult}
      style={styles.link}
    >
      <ActivityIcon activityKey={suggestion.activityKey} size={18} />
      <Text variant="caption" style={styles.label}>
        {activity}
      </Text>
      <Icon name="chevron-right" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
