import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { Settings } from '@/services/settings/settings';
import { useServices } from './ServicesContext';

/** `Settings` is also the `Locale` that core's formatters and sentences take. */
export function useSettings(): Settings {
  const { settingsStore } = useServices();
  return useSyncExternalStore(settingsStore.subscribe, settingsStore.getSettings);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settingsStore } = useServices();
  return useMutation({ mutationFn: settingsStore.updateSettings }).mutate;
}
