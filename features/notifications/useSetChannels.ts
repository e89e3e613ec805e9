import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';

/** Creates Android's channels, named in the app's language. The function changes with the language. */
export function useSetChannels(): () => Promise<void> {
  const { t } = useTranslation();
  const { pushGateway } = useServices();
  return useCallback(
    () => pushGateway.setChannels(t('notifications.channels', { returnObjects: true })),
    [pushGateway, t],
  );
}
