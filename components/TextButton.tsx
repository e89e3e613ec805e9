import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { ColorName, TextVariant } from '@/theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'aria-label'> {
  label: string;
  variant?: TextVariant;
  color?: ColorName;
  isUnderlined?: boolean;
}

export function TextButton({
  label,
  variant = 'title',
  color = 'text',
  isUnderlined = true,
  style,
  ...props
}: TextButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <View style={[styles.underline, { borderColor: isUnderlined ? colors[color] : 'transparent' }]}>
        <Text variant={variant} color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-start', justifyContent: 'center' },
  underline: { borderBottomWidth: 2, paddingBottom: 1 },
});
