import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '@/contexts/useFontScale';

const REGULAR_MIN_WINDOW_HEIGHT = 800;

/** Whether a large portrait would push a step's content below the fold. */
export function useIsCompactLayout(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().height < REGULAR_MIN_WINDOW_HEIGHT || isLargeText;
}
