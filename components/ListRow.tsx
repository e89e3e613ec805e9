import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { sharedStyles } from './sharedStyles';

interface ListRowProps extends Omit<TouchableProps, 'aria-label' | 'style'> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** What a screen reader says for `leading` and `trailing`, after the title and the subtitle. */
  valueLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  valueLabel,
  ...props
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={[title, subtitle, valueLabel].filter(Boolean).join(', ')}
      style={[sharedStyles.listRow, { borderColor: colors.divider }]}
      {...props}
    >
      {leading}
      <View style={styles.texts}>
        <Text variant="title">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
