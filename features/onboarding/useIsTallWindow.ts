import { useWindowDimensions } from 'react-native';

const TALL_WINDOW_MIN_HEIGHT = 800;

/** Whether a large portrait leaves room for a step's choices. */
export function useIsTallWindow(): boolean {
  return useWindowDimensions().height >= TALL_WINDOW_MIN_HEIGHT;
}
