import type { Language } from '@copriti/core/locale';
import { getLocales } from 'expo-localization';
import { selectLanguage } from './settings';

export function getDeviceLanguage(): Language {
  return selectLanguage(getLocales().map((locale) => locale.languageCode));
}
