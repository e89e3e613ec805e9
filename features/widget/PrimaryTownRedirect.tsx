import { useFocusEffect, useRouter } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useUpdateSettings } from '@/contexts/useSettings';

/** The target of a tap on the widget: closes any open screen and shows the widget's town on the Today tab. */
export function PrimaryTownRedirect(): ReactNode {
  const router = useRouter();
  const updateSettings = useUpdateSettings();

  useFocusEffect(
    useCallback(() => {
      updateSettings({ selectedPlaceId: null });
      router.dismissTo('/');
    }, [router, updateSettings]),
  );
  return null;
}
