import { useRouter } from 'expo-router';
import { useUpdateSettings } from '@/contexts/useSettings';

/** Selects one of the user's towns and returns to the Today tab. */
export function useShowOnTodayTab(townId: string): () => void {
  const router = useRouter();
  const updateSettings = useUpdateSettings();
  return () => {
    updateSettings({ selectedPlaceId: townId });
    router.dismissTo('/');
  };
}
