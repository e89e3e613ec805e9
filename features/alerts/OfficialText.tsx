import type { Alert } from '@copriti/core/alerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useSettings } from '@/contexts/useSettings';
import { CARD_RADIUS, SPACING } from '@/theme';

/** The issuer's words: its English version, where there is one, for every language but Italian. */
export function OfficialText({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useSettings();
  const englishText = language === 'it' ? null : alert.englishText;
  const textLanguage = englishText === null ? 'it' : 'en';

  return (
    <View style={[styles.quote, { backgroundColor: colors.surface }]}>
      <View style={styles.section}>
        <SectionLabel label={t(`alerts.officialText.${textLanguage}`)} />
        <Text selectable accessibilityLanguage={textLanguage}>
          {englishText ?? alert.text}
        </Text>
      </View>
      {alert.note !== null && (
        <View style={styles.section}>
          <SectionLabel label={t('alerts.note')} />
          <Text selectable variant="caption" accessibilityLanguage="it">
            {alert.note}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { gap: SPACING.md, padding: SPACING.lg, borderRadius: CARD_RADIUS },
  section: { gap: SPACING.xs },
});
