import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type PropsWithChildren, type ReactNode, use, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { COLORS, type Colors, type ColorScheme } from '@/theme';
import { useServices } from './ServicesContext';
import { useSettings } from './useSettings';

const ColorSchemeContext = createContext<ColorScheme>('light');

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = useServices();
  const { theme } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => {
    appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [appearance, theme]);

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

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}
