import type { Alert } from '@copriti/core/alerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LabeledValue } from '@/components/LabeledValue';
import { Notice } from '@/components/Notice';
import { SPACING } from '@/theme';
import { AlertCredit } from './AlertCredit';
import { AlertGuidance } from './AlertGuidance';
import { OfficialText } from './OfficialText';
import { useAlertFormatters } from './useAlertFormatters';

export function AlertDetails({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const { formatIssueTime } = useAlertFormatters();
  const isOfficial = alert.source === 'dpc';
  return (
    <View style={styles.details}>
      {!isOfficial && <Notice icon="information-outline" message={t('alerts.regionalWarning')} />}
      <LabeledValue
        label={t(isOfficial ? 'alerts.zone' : 'alerts.region', { areaCode: alert.areaCode })}
        value={alert.areaName}
      />
      <LabeledValue
        label={t('alerts.issuedBy')}
        value={t(`alerts.issuer.${alert.source}.name`)}
        note={formatIssueTime(alert)}
      />
      <OfficialText alert={alert} />
      <AlertGuidance alert={alert} />
      <AlertCredit source={alert.source} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.lg, paddingTop: SPACING.lg },
});
