import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '@/locales/createI18n';
import { useSettings } from './useSettings';

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const { language } = useSettings();
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
