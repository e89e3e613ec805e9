import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { usePushPreferences } from './usePushPreferences';

/**
 * Sends the subscription at launch, on return to the foreground and on each change. As a query it retries
 * with backoff and without an error message, and a newer state aborts the attempts of an older one.
 */
export function useSubscriptionSync(): void {
  const { pushGateway } = useServices();
  const preferences = usePushPreferences();
  const [rotatedToken, setRotatedToken] = useState<string | null>(null);

  useEffect(() => pushGateway.onTokenChange(setRotatedToken), [pushGateway]);

  useQuery({
    queryKey: ['subscription', preferences, rotatedToken],
    queryFn:
      preferences === undefined
        ? skipToken
        : ({ signal }) => pushGateway.schedule(preferences, signal).then(() => preferences),
    staleTime: 0,
    retry: true,
  });
}
