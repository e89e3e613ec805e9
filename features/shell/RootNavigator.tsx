import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useSettings } from '@/contexts/useSettings';
import { useSavedPlacesQuery } from '../places/useSavedPlaces';
import { WidgetPublisher } from '../widget/WidgetPublisher';
import { ScreenStack } from './ScreenStack';
import { useHideSplashScreen } from './useHideSplashScreen';

export function RootNavigator(): ReactNode {
  const { isOnboarded } = useSettings();
  const isReady = useHideSplashScreen(useSavedPlacesQuery().isSuccess);

  if (!isReady) return null;
  return (
    <>
      <ScreenStack>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </ScreenStack>
      <WidgetPublisher />
    </>
  );
}
