import type { Place } from '@copriti/core/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { getPlaceLabel } from '../places/userPlaces';
import { AlertCard } from './AlertCard';
import { AlertCheckNotice } from './AlertCheckNotice';
import { NoAlertsState } from './NoAlertsState';
import { useAlertCheck } from './useAlerts';

export function AlertsScreen({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { alerts, status, refresh } = useAlertCheck(place);
  return (
    <Screen title={t('alerts.title')} subtitle={getPlaceLabel(place)} hasBackButton>
      <ScrollContent isRefreshable>
        {alerts.length === 0 ? (
          <NoAlertsState status={status} refresh={refresh} />
        ) : (
          <AlertCheckNotice status={status} />
        )}
        {alerts.map((alert) => (
          <AlertCard key={alert.id} alert={alert} isInitiallyExpanded={alerts.length === 1} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
