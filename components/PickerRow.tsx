import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { Platform, type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { FONT_FAMILIES, TEXT_STYLES } from '@/theme';
import type { Choice } from './Choices';
import { Icon } from './Icon';
import { LabeledValue } from './LabeledValue';
import { Touchable } from './Touchable';
import { sharedStyles } from './sharedStyles';

interface PickerRowProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

function getSelectedLabel<Value>({ choices, selectedValue }: PickerRowProps<Value>): string {
  return choices.find(({ value }) => value === selectedValue)?.label ?? '';
}

/** Items are identified by label, because the native pickers cannot hold a `null` value. */
function NativePicker<Value>(props: PickerRowProps<Value> & { style?: StyleProp<TextStyle> }): ReactNode {
  const { label, choices, onSelect, style } = props;
  const { colors } = useTheme();

  function selectIndex(index: number): void {
    const choice = choices[index];
    if (choice) onSelect(choice.value);
  }

  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={getSelectedLabel(props)}
      onValueChange={(_label, index) => selectIndex(index)}
      itemStyle={[styles.wheelItem, { color: colors.text }]}
      style={style}
    >
      {choices.map((choice) => (
        <Picker.Item key={choice.label} label={choice.label} value={choice.label} />
      ))}
    </Picker>
  );
}

function SelectedChoice<Value>(props: PickerRowProps<Value> & { isExpanded?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[sharedStyles.listRow, { borderColor: colors.divider }]}>
      <LabeledValue label={props.label} value={getSelectedLabel(props)} style={styles.texts} />
      <Icon name={props.isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
    </View>
  );
}

/** The wheel expands below the row, as in the system's forms. */
function WheelPickerRow<Value>(props: PickerRowProps<Value>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={`${props.label}, ${getSelectedLabel(props)}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <SelectedChoice {...props} isExpanded={isExpanded} />
      </Touchable>
      {isExpanded && <NativePicker {...props} />}
    </View>
  );
}

/** The native control covers the row invisibly, so that a tap opens its dialog. */
function DialogPickerRow<Value>(props: PickerRowProps<Value>): ReactNode {
  return (
    <View>
      <SelectedChoice {...props} />
      <NativePicker {...props} style={styles.overlay} />
    </View>
  );
}

/** A label above its value, which the platform's own picker changes. */
export const PickerRow = Platform.OS === 'ios' ? WheelPickerRow : DialogPickerRow;

const styles = StyleSheet.create({
  texts: { flex: 1 },
  wheelItem: { fontFamily: FONT_FAMILIES.regular, fontSize: TEXT_STYLES.title.fontSize },
  // TalkBack skips a view whose opacity is 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.001 },
});
