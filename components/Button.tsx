import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A screen's one main action. */
export function Button({ label, onPress, isDisabled }: ButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor: colors.text }]}
    >
      <Text variant="title" color="background" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    borderRadius: 28,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
});
