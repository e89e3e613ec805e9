import { renderAdviceSentence } from '@copriti/core/advice';
import type { Place } from '@copriti/core/places';
import type { ReactNode } from 'react';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScrollContent } from '@/components/ScrollContent';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { Text } from '@/components/Text';
import { useNow } from '@/contexts/NowContext';
import { useIsReadingCache } from '@/contexts/useCachedQuery';
import { useSettings } from '@/contexts/useSettings';
import { AlertBanner } from '../alerts/AlertBanner';
import { getAlertsResource } from '../alerts/alertsResource';
import { useAlerts } from '../alerts/useAlerts';
import { ForecastFooter } from '../forecast/ForecastFooter';
import { useForecast } from '../forecast/useForecast';
import { useOpenRadar } from '../map/useOpenRadar';
import { NowcastSection } from '../nowcast/NowcastSection';
import { getNowcastResource } from '../nowcast/nowcastResource';
import { useRainOutlook } from '../nowcast/useRainOutlook';
import { SuggestionRow } from '../plans/SuggestionRow';
import { AdviceCards } from './AdviceCards';
import { CurrentConditions } from './CurrentConditions';
import { DayDetails } from './DayDetails';
import { DryWindowSection } from './DryWindowSection';
import { HoursSection } from './HoursSection';
import { TodaySkeleton } from './TodaySkeleton';
import { WeekSection } from './WeekSection';
import { buildTodayWeather } from './todayWeather';

export function TodayContent({ place }: { place: Place }): ReactNode {
  const openRadar = useOpenRadar();
  const settings = useSettings();
  const now = useNow();
  const forecastQuery = useForecast(place);
  const alerts = useAlerts(place);
  const rainOutlook = useRainOutlook(place);
  const isReadingAlerts = useIsReadingCache(getAlertsResource(place));
  const isReadingNowcast = useIsReadingCache(getNowcastResource(place));

  // A cached alert or nowcast that arrived after the forecast would shift the content and replace the sentence.
  if (isReadingAlerts || isReadingNowcast) return null;

  const forecast = forecastQuery.entry?.data;
  const today = forecast && buildTodayWeather({ placeId: place.id, forecast, alerts, now }, rainOutlook);

  if (!today)
    return (
      <QueryPlaceholder
        query={forecastQuery}
        skeleton={<TodaySkeleton />}
        header={<AlertBanner place={place} />}
      />
    );

  const { conditions, advice, day, currentHour, hours } = today;
  return (
    <ScrollContent isRefreshable>
      <StaleDataNotice query={forecastQuery} />
      <AlertBanner place={place} />
      <CurrentConditions hour={currentHour} day={day} advice={advice} />
      <Text testID="advice-sentence" variant="headline">
        {renderAdviceSentence(advice, settings)}
      </Text>
      {rainOutlook && (
        <NowcastSection outlook={rainOutlook} hours={hours} onOpenRadar={() => openRadar(place.id)} />
      )}
      <AdviceCards advice={advice} rainOutlook={rainOutlook} />
      <DryWindowSection advice={advice} hours={hours} radar={conditions} />
      <HoursSection placeId={place.id} hours={hours} />
      <SuggestionRow place={place} date={advice.date} conditions={conditions} />
      <WeekSection placeId={place.id} forecast={forecast} />
      <DayDetails hour={currentHour} day={day} />
      <ForecastFooter fetchedAt={forecast.fetchedAt} />
    </ScrollContent>
  );
}
