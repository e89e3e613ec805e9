// Hermes has no Intl.PluralRules, which i18next needs before it loads.
import 'intl-pluralrules';
import type { Language } from '@copriti/core/locale';
import { createInstance, type i18n } from 'i18next';
import de from './de';
import en from './en';
import es from './es';
import fr from './fr';
import it from './it';

export const STRINGS: Record<Language, typeof it> = { it, en, de, fr, es };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof it };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: STRINGS[language] } },
    initAsync: false,
    // React Native draws strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
