import type { ActivityVerdict } from '@copriti/core/activities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/contexts/useFontScale';
import { type ColorName, SPACING } from '@/theme';

const VERDICT_STYLES: Record<ActivityVerdict, { icon: IconName; color: ColorName }> = {
  good: { icon: 'check-circle', color: 'success' },
  fair: { icon: 'circle-half-full', color: 'text' },
  no: { icon: 'close-circle-outline', color: 'danger' },
};

interface VerdictLabelProps {
  verdict: ActivityVerdict;
  /** Replaces the verdict's name. */
  label?: string;
  /** With large text, a list row has room for the icon only. */
  isInRow?: boolean;
}

export function VerdictLabel({ verdict, label, isInRow }: VerdictLabelProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { icon, color } = VERDICT_STYLES[verdict];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={isLargeText ? 28 : 20} color={color} />
      {!(isInRow && isLargeText) && (
        <Text variant={isInRow ? 'body' : 'title'} color={color} style={styles.label}>
          {label ?? t(`plans.verdicts.${verdict}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
