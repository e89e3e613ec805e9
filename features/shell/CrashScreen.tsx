import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { LanguageProvider } from '@/contexts/LanguageProvider';
import { ThemeProvider } from '@/contexts/ThemeContext';

function CrashMessage({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        expression="worried"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Replaces the root layout, and therefore its providers, when rendering throws. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => {
    void hideAsync();
  }, []);

  return (
    <LanguageProvider>
      <ThemeProvider>
        <CrashMessage onRetry={retry} />
      </ThemeProvider>
    </LanguageProvider>
  );
}
