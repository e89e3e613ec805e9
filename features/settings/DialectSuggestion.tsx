import { getDialectName, suggestDialect } from '@copriti/core/locale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/TextButton';
import { useSettings, useUpdateSettings } from '@/contexts/useSettings';
import { useSelectedTown } from '../places/useUserTowns';

/** Offers the dialect of the user's town until one is chosen. */
export function DialectSuggestion(): ReactNode {
  const { t } = useTranslation();
  const { dialectCode } = useSettings();
  const updateSettings = useUpdateSettings();
  const town = useSelectedTown();
  const suggestedCode = town && suggestDialect(town);
  if (dialectCode || !suggestedCode) return null;

  return (
    <TextButton
      variant="body"
      label={t('settings.dialect.suggestion', { dialect: getDialectName(suggestedCode) })}
      onPress={() => updateSettings({ dialectCode: suggestedCode })}
    />
  );
}
