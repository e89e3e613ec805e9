import type { Language } from '@copriti/core/locale';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ColorSchemeProvider, useResolvedScheme } from '@/contexts/ThemeContext';
import { useSettings } from '@/contexts/useSettings';
import { STRINGS } from '@/locales/createI18n';
import type { Settings } from '@/services/settings/settings';
import { COLORS, SCREEN_PADDING } from '@/theme';
import { useHideSplashScreen } from './useHideSplashScreen';

interface CrashScreenProps {
  language: Language;
  theme?: Settings['theme'];
  onRetry: () => void;
}

/** Needs no provider above it, because the services or a provider may be what failed. */
export function CrashScreen({ language, theme = 'system', onRetry }: CrashScreenProps): ReactNode {
  const { crash, retry } = STRINGS[language].common;
  const scheme = useResolvedScheme(theme);
  const isReady = useHideSplashScreen();

  if (!isReady) return null;
  return (
    <ColorSchemeProvider scheme={scheme}>
      <ScrollView
        style={{ backgroundColor: COLORS[scheme].background }}
        contentContainerStyle={styles.content}
      >
        <EmptyState expression="worried" {...crash} action={{ label: retry, onPress: onRetry }} />
      </ScrollView>
    </ColorSchemeProvider>
  );
}

/** Replaces the root layout when rendering throws. */
export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { language, theme } = useSettings();
  return <CrashScreen language={language} theme={theme} onRetry={retry} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SCREEN_PADDING },
});
