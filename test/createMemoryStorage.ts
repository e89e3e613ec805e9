import type { KeyValueStorage } from '@/services/settings/settingsStore';

export function createMemoryStorage(items: Record<string, string> = {}): KeyValueStorage {
  return {
    getItem: async (key) => items[key] ?? null,
    async setItem(key, value) {
      items[key] = value;
    },
  };
}
