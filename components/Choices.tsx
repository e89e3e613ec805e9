import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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
  variant?: TextVariant;
}

function ChoiceButtons<Value>({ choices, selectedValue, onSelect, variant }: ChoicesProps<Value>): ReactNode {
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

/** Exclusive choices on one line, which scrolls to the screen's edges. Place it inside the screen padding. */
export function ChoiceRow<Value>(props: ChoicesProps<Value>): ReactNode {
  return (
    <ScrollView
      role="radiogroup"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      <ChoiceButtons {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  rowContent: { gap: SPACING.lg, paddingHorizontal: SCREEN_PADDING },
});
