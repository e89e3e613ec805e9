import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionLabelProps {
  label: string;
  /** Adds a chevron and makes the whole line a link. */
  onPress?: () => void;
}

export function SectionLabel({ label, onPress }: SectionLabelProps): ReactNode {
  const text = (
    <Text role="heading" variant="caption" color="textSecondary" style={styles.label}>
      {label}
    </Text>
  );
  if (!onPress) return text;

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      {text}
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  // The touch target overlaps the gaps above and below, so that the line takes little more room than its text.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.md,
  },
});
