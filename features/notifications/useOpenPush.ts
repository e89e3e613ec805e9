import type { PushData } from '@copriti/core/notifications';
import { useRouter } from 'expo-router';
import { useUpdateSettings } from '@/contexts/useSettings';
import { useUserTowns } from '../places/useUserTowns';
import { PUSH_ROUTES } from './pushRoutes';

/** Opens the screen that a push is about, with only the tabs beneath it. */
export function useOpenPush(): (data: PushData) => void {
  const router = useRouter();
  const towns = useUserTowns();
  const updateSettings = useUpdateSettings();

  return (data) => {
    const isUserTown = towns.some((town) => town.id === data.placeId);
    if (isUserTown) updateSettings({ selectedPlaceId: data.placeId });
    if (router.canDismiss()) router.dismissAll();
    router.navigate(PUSH_ROUTES[data.kind]({ ...data, isUserTown }));
  };
}
