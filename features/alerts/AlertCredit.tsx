import type { AlertSource } from '@copriti/core/alerts';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { SPACING } from '@/theme';
import { METEOALARM_NOTICE } from './meteoalarmNotice';

const SOURCE_URLS: Record<AlertSource, string> = {
  dpc: 'https://mappe.protezionecivile.gov.it/it/mappe-rischi/bollettino-di-criticita/',
  meteoalarm: 'https://www.meteoalarm.org',
};

export function AlertSourceLink({ source }: { source: AlertSource }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextButton
      role="link"
      variant="body"
      label={t(`alerts.issuer.${source}.link`)}
      onPress={() => openURL(SOURCE_URLS[source])}
    />
  );
}

/** The link and the credit that the source's licence requires. */
export function AlertCredit({ source }: { source: AlertSource }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.credit}>
      <AlertSourceLink source={source} />
      <Text variant="caption" color="textSecondary">
        {t(`alerts.issuer.${source}.credit`)}
      </Text>
      {source === 'meteoalarm' && (
        <Text variant="caption" color="textSecondary" accessibilityLanguage="en">
          {METEOALARM_NOTICE}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { gap: SPACING.sm },
});
