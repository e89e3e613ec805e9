import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerRow } from '@/components/PickerRow';
import { useSettings, useUpdateSettings } from '@/contexts/useSettings';
import { THEME_SETTINGS } from '@/services/settings/settings';

const UNIT_CHOICES = [
  { value: 'metric', label: '°C, km/h' },
  { value: 'imperial', label: '°F, mph' },
] as const;

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <PickerRow
        label={t('settings.units')}
        choices={UNIT_CHOICES}
        selectedValue={settings.units}
        onSelect={(units) => updateSettings({ units })}
      />
      <PickerRow
        label={t('settings.theme.label')}
        choices={THEME_SETTINGS.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        selectedValue={settings.theme}
        onSelect={(theme) => updateSettings({ theme })}
      />
    </>
  );
}
