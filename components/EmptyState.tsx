import type { Expression } from '@copriti/core/advice';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme';
import { GrandmotherPortrait } from './GrandmotherPortrait';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  expression?: Expression;
  action?: { label: string; onPress: () => void };
}

/** An empty or error state, centred in the free space of a `ScrollContent`. */
export function EmptyState({ title, message, expression, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <GrandmotherPortrait height={136} expression={expression} />
      <Text role="heading" variant="headline" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 300 },
});
