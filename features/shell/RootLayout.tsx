import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LanguageProvider } from '@/contexts/LanguageProvider';
import { NowProvider } from '@/contexts/NowContext';
import { QueryProvider } from '@/contexts/QueryProvider';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { RootNavigator } from './RootNavigator';

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <LanguageProvider>
        <ThemeProvider>
          <ToastProvider>
            <QueryProvider>
              <NowProvider>
                <RootNavigator />
              </NowProvider>
            </QueryProvider>
          </ToastProvider>
        </ThemeProvider>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}
