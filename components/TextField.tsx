import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { FONT_FAMILIES, OUTLINE_WIDTH, SPACING, TEXT_STYLES, TOUCH_TARGET_SIZE } from '@/theme';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  /** Shown above the field. Without it, pass `aria-label`. */
  label?: string;
  error?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { scheme, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const lineColor = isFocused ? colors.text : colors.textSecondary;

  return (
    <View>
      {label !== undefined && (
        <Text aria-hidden variant="caption" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.line, { borderColor: error === undefined ? lineColor : colors.danger }]}>
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.text}
          maxFontSizeMultiplier={TEXT_STYLES.title.maxScale}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text }, style]}
          {...props}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: OUTLINE_WIDTH },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.title.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  error: { marginTop: SPACING.xs },
});
