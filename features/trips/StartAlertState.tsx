import type { Alert } from '@copriti/core/alerts';
import { listTripDates } from '@copriti/core/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { useNow } from '@/contexts/NowContext';
import { useDayNames } from '../plans/useDayNames';
import type { TripForm } from './TripForm';
import { findTripAlert } from './findTripAlert';

/** Replaces the destinations while the start has an orange or red alert, and offers the next date without one. */
export function StartAlertState({ form, alerts }: { form: TripForm; alerts: readonly Alert[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useDayNames();
  const nextDate = listTripDates(useNow()).find((date) => date > form.date && !findTripAlert(alerts, date));
  return (
    <EmptyState
      expression="worried"
      title={t('trips.startAlert.title')}
      message={t('trips.startAlert.message')}
      action={
        nextDate
          ? {
              label: t('plans.result.showDay', { day: formatDay(nextDate) }),
              onPress: () => form.setDate(nextDate),
            }
          : undefined
      }
    />
  );
}
