import { DIALECT_CODES, getDialectName } from '@copriti/core/locale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PickerRow } from '@/components/PickerRow';
import { Text } from '@/components/Text';
import { useSettings, useUpdateSettings } from '@/contexts/useSettings';
import { LANGUAGE_CHOICES } from '@/locales/languageChoices';
import { SPACING } from '@/theme';
import { DialectSuggestion } from './DialectSuggestion';
import { SampleSentence } from './SampleSentence';

const DIALECT_CHOICES = DIALECT_CODES.map((value) => ({ value, label: getDialectName(value) }));

export function LanguageSettings(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <View style={styles.section}>
      <View>
        <PickerRow
          label={t('settings.language')}
          choices={LANGUAGE_CHOICES}
          selectedValue={settings.language}
          onSelect={(language) => updateSettings({ language })}
        />
        <PickerRow
          label={t('settings.dialect.label')}
          choices={[{ value: null, label: t('settings.dialect.none') }, ...DIALECT_CHOICES]}
          selectedValue={settings.dialectCode}
          onSelect={(dialectCode) => updateSettings({ dialectCode })}
        />
      </View>
      <SampleSentence />
      <DialectSuggestion />
      {settings.dialectCode && (
        <Text variant="caption" color="textSecondary">
          {t('settings.dialect.note')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
