import type { NotificationPrefs } from '@copriti/core/notifications';
import { useServices } from '@/contexts/ServicesContext';
import { useUpdateSettings } from '@/contexts/useSettings';

export function useUpdateNotificationPrefs(): (changes: Partial<NotificationPrefs>) => void {
  const { settingsStore } = useServices();
  const updateSettings = useUpdateSettings();
  return (changes) =>
    updateSettings({ notificationPrefs: { ...settingsStore.getSettings().notificationPrefs, ...changes } });
}
