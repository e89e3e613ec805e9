import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme';
import { FeedbackRow } from './FeedbackRow';
import { useFeedbackList } from './useFeedbackQueue';

export function FeedbackList(): ReactNode {
  const { t } = useTranslation();
  const feedbackList = useFeedbackList();
  if (feedbackList.length === 0) return null;

  return (
    <View style={styles.list}>
      <Text role="heading" variant="title">
        {t('feedback.listTitle')}
      </Text>
      {feedbackList.map((feedback) => (
        <FeedbackRow key={feedback.id} feedback={feedback} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: SPACING.sm },
});
