import type { PropsWithChildren, ReactNode } from 'react';
import { Children } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useIsLargeText } from '@/contexts/useFontScale';
import { type ColorName, SPACING } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LabeledValueProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  valueIcon?: ReactNode;
  note?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A label above its value, read by a screen reader as one element. */
export function LabeledValue({
  label,
  value,
  valueColor,
  valueIcon,
  note,
  onPress,
  style,
}: LabeledValueProps): ReactNode {
  const accessibilityLabel = [label, value, note].filter(Boolean).join(', ');
  const content = (
    <>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={styles.valueRow}>
        {valueIcon}
        <Text variant="title" color={valueColor} style={styles.value}>
          {value}
        </Text>
      </View>
      {note !== undefined && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </>
  );

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={style}>
      {content}
    </View>
  );
}

/** Two columns, or one with large text. */
export function LabeledValueGrid({ children }: PropsWithChildren): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={{ width: isLargeText ? '100%' : '48%' }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { flexShrink: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.lg },
});
