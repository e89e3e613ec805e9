import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { PublicSans_600SemiBold } from '@expo-google-fonts/public-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useSettings } from '@/contexts/useSettings';
import { FONT_FAMILIES } from '@/theme';
import { useSavedPlacesQuery } from '../places/useSavedPlaces';
import { WidgetPublisher } from '../widget/WidgetPublisher';
import { ScreenStack } from './ScreenStack';

const FONTS = {
  [FONT_FAMILIES.regular]: PublicSans_400Regular,
  [FONT_FAMILIES.emphasized]: PublicSans_600SemiBold,
  ...MaterialCommunityIcons.font,
};

export function RootNavigator(): ReactNode {
  const { isOnboarded } = useSettings();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const savedPlacesQuery = useSavedPlacesQuery();
  const isReady = (areFontsLoaded || fontError !== null) && savedPlacesQuery.isSuccess;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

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
