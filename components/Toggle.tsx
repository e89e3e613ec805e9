import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '@/contexts/ThemeContext';
import { useFontScale } from '@/contexts/useFontScale';
import { SPACING, TEXT_STYLES } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 34;
const DOT_SIZE = 15;
const SLIDE_DURATION_MS = 150;

interface ToggleProps extends PropsWithChildren {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** `children` are further controls, aligned under the label. */
export function Toggle({ label, description, isOn, onChange, children }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  const labelHeight = TEXT_STYLES.headline.lineHeight * useFontScale('headline');
  const color = isOn ? 'text' : 'textSecondary';
  const slideStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(isOn ? TRACK_WIDTH - DOT_SIZE : 0, { duration: SLIDE_DURATION_MS }) },
      ],
    }),
    [isOn],
  );
  const dotColors = { borderColor: colors[color], backgroundColor: isOn ? colors.text : colors.background };

  return (
    <View>
      <Touchable
        role="switch"
        aria-checked={isOn}
        aria-label={label}
        accessibilityHint={description}
        onPress={() => onChange(!isOn)}
        style={styles.row}
      >
        <View style={[styles.track, { height: labelHeight }]}>
          <View style={[styles.line, { backgroundColor: colors[color] }]} />
          <Animated.View style={[styles.dot, dotColors, slideStyle]} />
        </View>
        <View style={styles.texts}>
          <Text variant="headline" color={color}>
            {label}
          </Text>
          {description !== undefined && <Text color="textSecondary">{description}</Text>}
        </View>
      </Touchable>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg },
  track: { width: TRACK_WIDTH, justifyContent: 'center' },
  line: { height: 2.5, borderRadius: 2 },
  dot: { position: 'absolute', width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE, borderWidth: 2.5 },
  texts: { flex: 1 },
  controls: { alignItems: 'flex-start', marginLeft: TRACK_WIDTH + SPACING.lg },
});
