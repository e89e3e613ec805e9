import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTheme } from '@/contexts/ThemeContext';

/** A native stack without the native header: each `Screen` draws its own. */
export function ScreenStack({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
      {children}
    </Stack>
  );
}
