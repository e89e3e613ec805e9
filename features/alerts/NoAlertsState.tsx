import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { AlertSourceLink } from './AlertCredit';
import type { AlertCheck } from './useAlerts';

/** Stands in for an empty list of alerts. It says "no alerts" only after a successful check. */
export function NoAlertsState({ status, refresh }: Omit<AlertCheck, 'alerts'>): ReactNode {
  const { t } = useTranslation();
  if (status === 'checked')
    return <EmptyState title={t('alerts.none.title')} message={t('alerts.none.message')} />;
  if (status === 'loading') {
    return (
      <Skeleton>
        <SkeletonBlock height={132} />
        <SkeletonBlock width="55%" height={44} />
        <SkeletonBlock width="85%" height={62} />
        <SkeletonBlock height={120} />
      </Skeleton>
    );
  }
  return (
    <>
      <EmptyState
        expression="worried"
        title={t(`alerts.status.${status}`)}
        message={t('alerts.uncheckedMessage')}
        action={{ label: t('common.retry'), onPress: refresh }}
      />
      <View style={styles.link}>
        <AlertSourceLink source={status === 'unchecked' ? 'dpc' : 'meteoalarm'} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center' },
});
