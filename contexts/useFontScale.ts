import { useWindowDimensions } from 'react-native';
import { TEXT_STYLES, type TextVariant } from '@/theme';

const LARGE_TEXT_MIN_SCALE = 1.3;

/** The factor by which `variant` is drawn, for sizing a fixed-width column around text. */
export function useFontScale(variant: TextVariant): number {
  return Math.min(useWindowDimensions().fontScale, TEXT_STYLES[variant].maxScale);
}

/** Whether content that normally sits side by side has to stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_SCALE;
}
