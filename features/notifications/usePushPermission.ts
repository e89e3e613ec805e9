import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { PushPermission } from '@/services/push/PushGateway';
import { useSetChannels } from './useSetChannels';

const PERMISSION_KEY = ['pushPermission'];

/** `undefined` while loading. Read again on return to the foreground, since the system settings change it. */
export function usePushPermission(): PushPermission | undefined {
  const { pushGateway } = useServices();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => pushGateway.getPermission(),
    refetchOnWindowFocus: 'always',
  }).data;
}

/** Shows the system's prompt, if it still has one to show. */
export function useRequestPushPermission(): () => Promise<PushPermission> {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const setChannels = useSetChannels();

  return async () => {
    // Android 13 prompts only once a channel exists.
    await setChannels();
    const permission = await pushGateway.requestPermission();
    await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
    return permission;
  };
}
