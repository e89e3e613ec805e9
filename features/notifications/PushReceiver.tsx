import type { PushData } from '@copriti/core/notifications';
import { SECOND_MS } from '@copriti/core/time';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import type { ReceivedPush } from '@/services/push/PushGateway';
import { PushBanner } from './PushBanner';
import { useOpenPush } from './useOpenPush';
import { useSetChannels } from './useSetChannels';
import { useSubscriptionSync } from './useSubscriptionSync';

const BANNER_DURATION_MS = 15 * SECOND_MS;

/** Keeps the device subscribed, shows the pushes that arrive in the foreground, and follows taps. */
export function PushReceiver(): ReactNode {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const openPush = useOpenPush();
  const setChannels = useSetChannels();
  const [push, setPush] = useState<ReceivedPush | null>(null);
  useSubscriptionSync();

  // A push is newer than the cached data, which could contradict it.
  function refreshServerData(): void {
    void queryClient.invalidateQueries({ queryKey: ['remote'] });
  }
  const handleReceive = useEffectEvent((receivedPush: ReceivedPush) => {
    refreshServerData();
    setPush(receivedPush);
  });
  const handleTap = useEffectEvent((data: PushData) => {
    refreshServerData();
    openPush(data);
  });

  useEffect(() => void setChannels(), [setChannels]);
  useEffect(() => pushGateway.onReceive((receivedPush) => handleReceive(receivedPush)), [pushGateway]);
  useEffect(() => pushGateway.onTap((data) => handleTap(data)), [pushGateway]);
  useEffect(() => {
    if (!push) return;
    AccessibilityInfo.announceForAccessibility(push.title);
    const timeoutId = setTimeout(() => setPush(null), BANNER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [push]);

  return push && <PushBanner push={push} onOpen={() => openPush(push.data)} onClose={() => setPush(null)} />;
}
