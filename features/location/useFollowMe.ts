import { MINUTE_MS } from '@copriti/core/time';
import { useMutation, type UseMutationResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useSettings } from '@/contexts/useSettings';
import { type FixStatus, refreshCurrentPlace } from './refreshCurrentPlace';

const FIX_STATUS_KEY = ['fixStatus'];
const FIX_INTERVAL_MS = 5 * MINUTE_MS;

type FollowMeStatus = FixStatus | 'off' | 'locating' | 'lastKnown';

interface FollowMeState {
  status: FollowMeStatus;
  /** `status` in the user's words. */
  description: string;
}

/** While follow me is on, keeps `currentPlace` current: at launch, on return to the foreground and periodically. */
export function useFollowMe(): FollowMeState {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const { followMe, currentPlace } = useSettings();

  const fixQuery = useQuery({
    queryKey: FIX_STATUS_KEY,
    async queryFn() {
      const fixStatus = await refreshCurrentPlace(services);
      if (fixStatus === 'denied') showToast(t('places.followMe.revoked'));
      return fixStatus;
    },
    enabled: followMe,
    refetchOnWindowFocus: 'always',
    refetchInterval: FIX_INTERVAL_MS,
  });

  function getStatus(): FollowMeStatus {
    const fixStatus = fixQuery.isError ? 'unavailable' : fixQuery.data;
    if (!followMe) return fixStatus === 'denied' ? 'denied' : 'off';
    if (currentPlace) return fixStatus === 'located' ? 'located' : 'lastKnown';
    return fixStatus === 'outsideItaly' || fixStatus === 'unavailable' ? fixStatus : 'locating';
  }

  const status = getStatus();
  return { status, description: t(`places.followMe.status.${status}`, { town: currentPlace?.name }) };
}

/** Asks for the permission and, when it is granted, turns follow me on and selects its entry. */
export function useEnableFollowMe(): UseMutationResult<void, Error, void> {
  const { locator, settingsStore } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      if (await locator.requestPermission()) {
        void queryClient.resetQueries({ queryKey: FIX_STATUS_KEY });
        await settingsStore.updateSettings({ followMe: true, selectedPlaceId: null });
      } else {
        queryClient.setQueryData<FixStatus>(FIX_STATUS_KEY, 'denied');
      }
    },
  });
}
