import { useServices } from '@/contexts/ServicesContext';
import { disableToggles } from './notificationPrefs';

/**
 * Turns every toggle off and erases the server's record. Resolves to whether that succeeded; after a failure
 * the subscription sync keeps trying.
 */
export function useEraseSubscription(): () => Promise<boolean> {
  const { pushGateway, settingsStore } = useServices();
  return async () => {
    const notificationPrefs = disableToggles(settingsStore.getSettings().notificationPrefs);
    try {
      await settingsStore.updateSettings({ notificationPrefs });
      await pushGateway.schedule(null);
      return true;
    } catch {
      return false;
    }
  };
}
