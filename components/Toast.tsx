import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/contexts/ThemeContext';
import { CARD_RADIUS, SPACING } from '@/theme';
import { Text } from './Text';

/** At the top of the screen, where the keyboard cannot cover it. */
export function Toast({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={[styles.toast, { top: insets.top + SPACING.sm, backgroundColor: colors.text }]}
    >
      <Text color="background" align="center">
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: CARD_RADIUS,
    pointerEvents: 'none',
  },
});
