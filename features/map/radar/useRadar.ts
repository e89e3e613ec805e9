import { isRadarStale } from '@copriti/core/radar';
import { MINUTE_MS, SECOND_MS } from '@copriti/core/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useNow } from '@/contexts/NowContext';
import { useIsOnline } from '@/contexts/QueryProvider';
import { useServices } from '@/contexts/ServicesContext';
import type { QueryFailure } from '@/contexts/useCachedQuery';
import { REQUEST_TIMEOUT_MS } from '@/services/api/apiClient';
import type { RadarOverlay } from '../mapMessages';
import { createOverlay, getRadarFrames } from './radarFrames';
import { type Playback, usePlayback } from './usePlayback';

const POLL_INTERVAL_MS = MINUTE_MS;
const ERROR_POLL_INTERVAL_MS = 15 * SECOND_MS;

export interface Radar {
  overlay: RadarOverlay | null;
  /** `null` until the first image is on screen, so that an empty map is not read as dry weather. */
  playback: Playback | null;
  /** With neither `playback` nor `failure`, the radar is loading. */
  failure: QueryFailure | null;
  retry: () => void;
  handleFrameLoad: (url: string) => void;
  handleFrameError: () => void;
}

/** While `isActive` is false there is no overlay, polling or playback. */
export function useRadar(isActive: boolean): Radar {
  const services = useServices();
  const now = useNow();
  const isOnline = useIsOnline();
  const [shownUrl, setShownUrl] = useState<string | null>(null);
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const [isRetrying, setIsRetrying] = useState(false);
  const query = useQuery({
    queryKey: ['remote', 'radarFrames'],
    async queryFn() {
      const radarFrames = await getRadarFrames(services);
      setHasImageFailed(false);
      return radarFrames;
    },
    enabled: isActive,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.status === 'error' ? ERROR_POLL_INTERVAL_MS : POLL_INTERVAL_MS),
  });

  const isUsable = isActive && !hasImageFailed && query.data && !isRadarStale(query.data.observedAt, now);
  const radarFrames = isUsable ? query.data : undefined;
  const playback = usePlayback(radarFrames?.frames ?? [], shownUrl);
  const frame = playback?.frame;
  const overlay = useMemo(
    () => (radarFrames && frame ? createOverlay(radarFrames, frame) : null),
    [radarFrames, frame],
  );
  if (!overlay && shownUrl !== null) setShownUrl(null);

  const isImagePending = overlay !== null && overlay.url !== shownUrl;
  useEffect(() => {
    if (!isImagePending) return;
    const timeoutId = setTimeout(() => setHasImageFailed(true), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isImagePending, shownUrl]);

  function getFailure(): QueryFailure | null {
    if (overlay || !isActive || isRetrying) return null;
    if (!isOnline) return 'offline';
    // A poll after a failure leaves the message on screen.
    const hasFailed = hasImageFailed || query.errorUpdatedAt > query.dataUpdatedAt;
    return query.isFetching && !hasFailed ? null : 'error';
  }

  return {
    overlay,
    playback: shownUrl === null ? null : playback,
    failure: getFailure(),
    retry() {
      setHasImageFailed(false);
      setIsRetrying(true);
      void query.refetch().then(() => setIsRetrying(false));
    },
    handleFrameLoad: setShownUrl,
    handleFrameError: () => setHasImageFailed(true),
  };
}
