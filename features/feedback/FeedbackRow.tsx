import { getMonthName } from '@copriti/core/locale';
import { getRomeDate } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useTheme } from '@/contexts/ThemeContext';
import { useSettings } from '@/contexts/useSettings';
import { type ColorName, SPACING } from '@/theme';
import type { Feedback, FeedbackStatus } from './feedbackRepository';
import { useIsSending, useResendFeedback } from './useFeedbackQueue';

const STATUS_STYLES: Record<FeedbackStatus | 'sending', { icon: IconName; color: ColorName }> = {
  sending: { icon: 'send-outline', color: 'textSecondary' },
  queued: { icon: 'clock-outline', color: 'textSecondary' },
  sent: { icon: 'check-circle', color: 'success' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
};

export function FeedbackRow({ feedback }: { feedback: Feedback }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useSettings();
  const resendFeedback = useResendFeedback();
  const status = useIsSending(feedback.id) ? 'sending' : feedback.status;

  const { icon, color } = STATUS_STYLES[status];
  const statusLabel = t(`feedback.status.${status}`);
  const date = getRomeDate(feedback.createdAt);
  const heading = t('feedback.rowHeading', {
    type: t(`feedback.type.${feedback.type}`),
    day: new Date(date).getUTCDate(),
    month: getMonthName(date, language),
  });

  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <View accessible aria-label={`${heading}, ${statusLabel}: ${feedback.message}`} style={styles.texts}>
        <View style={styles.header}>
          <Text variant="caption" color="textSecondary">
            {heading}
          </Text>
          <View style={styles.status}>
            <Icon name={icon} size={16} color={color} />
            <Text variant="caption" color={color}>
              {statusLabel}
            </Text>
          </View>
        </View>
        <Text numberOfLines={3}>{feedback.message}</Text>
      </View>
      {status === 'failed' && (
        <TextButton variant="body" label={t('feedback.resend')} onPress={() => resendFeedback(feedback.id)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, borderBottomWidth: 1 },
  texts: { gap: SPACING.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
