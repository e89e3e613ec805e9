import { focusManager, onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useServices } from './ServicesContext';
import { useShowToast } from './ToastContext';

function createQueryClient(): QueryClient {
  // SQLite queries must run offline, and a network request should fail at once instead of pausing.
  const options = { networkMode: 'offlineFirst', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, staleTime: Infinity }, mutations: options },
  });
}

/** Refetches stale queries on reconnect and on return to the foreground, and reports every failed mutation. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { connectivity } = useServices();
  const showToast = useShowToast();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'error') showToast(t('common.saveFailed'));
      }),
    [queryClient, showToast, t],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
