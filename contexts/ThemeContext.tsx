import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type PropsWithChildren, type ReactNode, use, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import type { Settings } from '@/services/settings/settings';
import { COLORS, type Colors, type ColorScheme } from '@/theme';
import { useServices } from './ServicesContext';
import { useSettings } from './useSettings';

const ColorSchemeContext = createContext<ColorScheme>('light');

export function useResolvedScheme(theme: Settings['theme']): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? systemScheme : theme;
}

export function ColorSchemeProvider({
  scheme,
  children,
}: PropsWithChildren<{ scheme: ColorScheme }>): ReactNode {
  useEffect(() => {
    void setBackgroundColorAsync(COLORS[scheme].background);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}

/** Applies the theme setting to the screens and to the system's own views. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = useServices();
  const { theme } = useSettings();
  const scheme = useResolvedScheme(theme);

  useEffect(() => {
    appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [appearance, theme]);

  return <ColorSchemeProvider scheme={scheme}>{children}</ColorSchemeProvider>;
}

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}
