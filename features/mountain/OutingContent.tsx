import { getOuting, renderOutingSentence } from '@copriti/core/mountain';
import type { Place } from '@copriti/core/places';
import type { CalendarDate } from '@copriti/core/time';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScrollContent } from '@/components/ScrollContent';
import { ListSkeleton } from '@/components/Skeleton';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { Text } from '@/components/Text';
import { useNow } from '@/contexts/NowContext';
import { useSettings } from '@/contexts/useSettings';
import { AlertBanner } from '../alerts/AlertBanner';
import { useAlertCheck } from '../alerts/useAlerts';
import { ForecastFooter } from '../forecast/ForecastFooter';
import { useForecast } from '../forecast/useForecast';
import { AvalancheBulletins } from '../snow/AvalancheBulletins';
import { TodaySkeleton } from '../today/TodaySkeleton';
import { OutingDetails } from './OutingDetails';
import { OutingHeadline } from './OutingHeadline';
import { OutingHours } from './OutingHours';
import { OutingTimeline } from './OutingTimeline';
import { PackingChecklist } from './PackingChecklist';

export function OutingContent({ site, date }: { site: Place; date: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const now = useNow();
  const forecastQuery = useForecast(site);
  const { alerts, status } = useAlertCheck(site);
  // The last result stands during a refetch, so that the verdict stays on screen.
  const [alertStatus, setAlertStatus] = useState(status);
  if (status !== 'loading' && status !== alertStatus) setAlertStatus(status);

  const forecast = forecastQuery.entry?.data;
  const outing =
    forecast &&
    getOuting({ placeId: site.id, forecast, date, now, alerts, areAlertsChecked: alertStatus === 'checked' });
  if (!outing)
    return (
      <QueryPlaceholder
        query={forecastQuery}
        header={<AlertBanner place={site} />}
        skeleton={<TodaySkeleton />}
      />
    );

  const isVerdictPending = outing.sentenceKey === 'uncheckedAlerts' && alertStatus === 'loading';
  return (
    <ScrollContent isRefreshable>
      <StaleDataNotice query={forecastQuery} />
      <AlertBanner place={site} />
      {isVerdictPending ? (
        <ListSkeleton rowCount={3} rowHeight={96} />
      ) : (
        <>
          <OutingHeadline outing={outing} />
          <Text variant="headline">{renderOutingSentence(outing, settings)}</Text>
          <OutingTimeline outing={outing} />
        </>
      )}
      <OutingDetails outing={outing} />
      {(outing.trail.hazards.snowy ?? true) && <AvalancheBulletins />}
      <PackingChecklist placeId={site.id} outing={outing} />
      <OutingHours outing={outing} />
      <Notice icon="information-outline" message={t('mountain.safetyNote')} />
      <ForecastFooter fetchedAt={forecast.fetchedAt} />
    </ScrollContent>
  );
}
