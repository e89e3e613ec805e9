import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useIsLargeText } from '@/contexts/useFontScale';
import { SCREEN_PADDING, SPACING, type TextVariant } from '@/theme';
import { TextButton } from './TextButton';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoicesProps<Value> {
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

interface ChoiceRowProps<Value> extends ChoicesProps<Value> {
  variant?: TextVariant;
}

function ChoiceButtons<Value>({
  choices,
  selectedValue,
  onSelect,
  variant,
  style,
}: ChoiceRowProps<Value> & { style?: ViewStyle }): ReactNode {
  return choices.map(({ value, label }) => (
    <TextButton
      key={label}
      role="radio"
      aria-checked={value === selectedValue}
      label={label}
      variant={variant}
      color={value === selectedValue ? 'text' : 'textSecondary'}
      isUnderlined={value === selectedValue}
      onPress={() => onSelect(value)}
      style={style}
    />
  ));
}

/** Exclusive choices, one per line, with the selected one underlined. */
export function ChoiceList<Value>(props: ChoicesProps<Value>): ReactNode {
  return (
    <View role="radiogroup">
      <ChoiceButtons variant="headline" {...props} />
    </View>
  );
}

/**
 * Exclusive choices on one line, which scrolls to the screen's edges. Place it inside the screen padding.
 * With large text they wrap instead, since the selected one could be out of view.
 */
export function ChoiceRow<Value>(props: ChoiceRowProps<Value>): ReactNode {
  const buttons = <ChoiceButtons {...props} style={styles.rowButton} />;
  if (useIsLargeText()) {
    return (
      <View role="radiogroup" style={[styles.grid, styles.wrappedRow]}>
        {buttons}
      </View>
    );
  }
  return (
    <ScrollView
      role="radiogroup"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {buttons}
    </ScrollView>
  );
}

/** Many short exclusive choices, in three columns, or fewer with large text. */
export function ChoiceGrid<Value>(props: ChoicesProps<Value>): ReactNode {
  const minWidth = useIsLargeText() ? '50%' : '33%';
  return (
    <View role="radiogroup" style={styles.grid}>
      <ChoiceButtons {...props} style={{ minWidth }} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  wrappedRow: { marginRight: -SPACING.lg },
  rowContent: { paddingLeft: SCREEN_PADDING, paddingRight: SCREEN_PADDING - SPACING.lg },
  // Unlike a gap, padding counts towards the minimum touch width, so a week of short labels fits on one line.
  rowButton: { paddingRight: SPACING.lg },
});
