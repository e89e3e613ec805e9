import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GrandmotherPortrait } from '@/components/GrandmotherPortrait';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useIsLargeText } from '@/contexts/useFontScale';
import { SPACING } from '@/theme';

interface MapFailureProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** An error state that is small enough to leave the map in view. */
export function MapFailure({ title, message, onRetry }: MapFailureProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <GrandmotherPortrait height={96} expression="worried" />}
      <View style={styles.texts}>
        <Text role="alert" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        <TextButton label={t('common.retry')} variant="body" onPress={onRetry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
});
