import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { type ColorName, FONT_FAMILIES, TEXT_STYLES, type TextVariant } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  isEmphasized?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isEmphasized,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { fontSize, lineHeight, maxScale } = TEXT_STYLES[variant];
  const fontFamily = isEmphasized ? FONT_FAMILIES.emphasized : FONT_FAMILIES.regular;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[{ fontFamily, fontSize, lineHeight, color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
