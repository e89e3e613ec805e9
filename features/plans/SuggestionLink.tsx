import type { ActivitySuggestion } from '@copriti/core/activities';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/theme';
import { ActivityIcon } from './ActivityIcon';
import { getSuggestionRoute } from './planRoute';

interface SuggestionLinkProps {
  placeId: string;
  suggestion: ActivitySuggestion | undefined;
}

/** What a day of Week is worth doing. */
export function SuggestionLink({ placeId, suggestion }: SuggestionLinkProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  if (!suggestion) return null;

  const activity = t(`plans.suggestion.activities.${suggestion.activityKey}`);
  return (
    <Touchable
      aria-label={t('plans.suggestion.worthDoing', { activity })}
      onPress={() => router.navigate(getSuggestionRoute(suggestion, placeId))}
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
