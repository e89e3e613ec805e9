import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TOUCH_TARGET_SIZE } from '@/theme';
import { playHaptic } from './playHaptic';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  'aria-label': string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped: a labelled touch target with a light haptic and a pressed state. */
export function Touchable({ onPress, style, ...props }: TouchableProps): ReactNode {
  function handlePress(): void {
    playHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
  dimmed: { opacity: 0.45 },
});
