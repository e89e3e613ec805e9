import { Dimensions } from 'react-native';

/**
 * A browser has no system font scale. From the next resize on, this reports `copritiDevFontScale` to layout
 * code; the screenshot run sets it and enlarges the text itself.
 */
export function emulateFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = globalThis.copritiDevFontScale ?? 1;
  });
}
