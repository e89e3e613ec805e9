import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { LabeledValue } from './LabeledValue';
import { Touchable } from './Touchable';

interface FieldButtonProps {
  label: string;
  value: string;
  onPress: () => void;
}

/** A label above its value, with a chevron that shows it can be changed. */
export function FieldButton({ label, value, onPress }: FieldButtonProps): ReactNode {
  return (
    <Touchable aria-label={`${label}, ${value}`} onPress={onPress} style={styles.button}>
      <View aria-hidden style={styles.content}>
        <LabeledValue label={label} value={value} style={styles.texts} />
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
  content: { flexDirection: 'row', alignItems: 'flex-end' },
  texts: { flexShrink: 1 },
});
