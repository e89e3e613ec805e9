import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { PublicSans_600SemiBold } from '@expo-google-fonts/public-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { FONT_FAMILIES } from '@/theme';

const FONTS = {
  [FONT_FAMILIES.regular]: PublicSans_400Regular,
  [FONT_FAMILIES.emphasized]: PublicSans_600SemiBold,
  ...MaterialCommunityIcons.font,
};

/** Hides the splash screen once the fonts have loaded and `isContentReady`. Returns whether it is hidden. */
export function useHideSplashScreen(isContentReady = true): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = (areFontsLoaded || fontError !== null) && isContentReady;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);
  return isReady;
}
