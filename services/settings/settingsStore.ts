import type { Language } from '@copriti/core/locale';
import { parseStoredJson } from '../parseStoredJson';
import { parseSettings, type Settings } from './settings';

const STORAGE_KEY = 'settings';

/** The part of AsyncStorage that the store uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface SettingsStore {
  getSettings: () => Settings;
  /** Listeners see `changes` at once; the promise settles when they are stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

export async function openSettingsStore(
  storage: KeyValueStorage,
  defaultLanguage: Language,
): Promise<SettingsStore> {
  let settings = parseSettings(parseStoredJson(await storage.getItem(STORAGE_KEY)), defaultLanguage);
  const listeners = new Set<() => void>();

  return {
    getSettings: () => settings,
    updateSettings(changes) {
      settings = { ...settings, ...changes };
      listeners.forEach((listener) => listener());
      return storage.setItem(STORAGE_KEY, JSON.stringify(settings));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
