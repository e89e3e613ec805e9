import { getAdvice, renderAdviceSentence } from '@copriti/core/advice';
import { findSevereAlert } from '@copriti/core/alerts';
import { findDay, findHour } from '@copriti/core/forecast';
import type { Place } from '@copriti/core/places';
import { getRomeDate, toEpochMs } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScrollContent } from '@/components/ScrollContent';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { Text } from '@/components/Text';
import { useNow } from '@/contexts/NowContext';
import { useSettings } from '@/contexts/useSettings';
import { AlertBanner } from '../alerts/AlertBanner';
import { useAlerts } from '../alerts/useAlerts';
import { ForecastFooter } from '../forecast/ForecastFooter';
import { useForecast } from '../forecast/useForecast';
import { useOpenRadar } from '../map/useOpenRadar';
import { NowcastSection } from '../nowcast/NowcastSection';
import { useRainOutlook } from '../nowcast/useRainOutlook';
import { SuggestionRow } from '../plans/SuggestionRow';
import { AdviceCards } from './AdviceCards';
import { CurrentConditions } from './CurrentConditions';
import { DayDetails } from './DayDetails';
import { DryWindowSection } from './DryWindowSection';
import { HoursSection } from './HoursSection';
import { TodaySkeleton } from './TodaySkeleton';
import { WeekSection } from './WeekSection';

export function TodayContent({ place }: { place: Place }): ReactNode {
  const openRadar = useOpenRadar();
  const settings = useSettings();
  const now = useNow();
  const forecastQuery = useForecast(place);
  const alerts = useAlerts(place);
  const rainOutlook = useRainOutlook(place);

  const forecast = forecastQuery.entry?.data;
  const hour = forecast && findHour(forecast.hours, now);
  const day = forecast && findDay(forecast, getRomeDate(now));
  const imminentRain = rainOutlook?.imminentRain;
  const advice = forecast && getAdvice({ placeId: place.id, forecast, now, alerts, imminentRain });

  if (!hour || !day || !advice)
    return (
      <QueryPlaceholder
        query={forecastQuery}
        skeleton={<TodaySkeleton />}
        header={<AlertBanner place={place} />}
      />
    );

  // The dry window comes from hourly models, so it could include the rain that the radar shows.
  const isDryWindowReliable = advice.isForTomorrow || rainOutlook?.source !== 'radar';
  const { dryWindow } = advice;
  const isDryWindowSafe =
    !dryWindow || !findSevereAlert(alerts, toEpochMs(dryWindow.start), toEpochMs(dryWindow.end));
  return (
    <ScrollContent isRefreshable>
      <AlertBanner place={place} />
      <StaleDataNotice query={forecastQuery} />
      <CurrentConditions hour={hour} day={day} advice={advice} />
      <Text testID="advice-sentence" variant="headline">
        {renderAdviceSentence(advice, settings)}
      </Text>
      {rainOutlook && (
        <NowcastSection outlook={rainOutlook} hours={forecast.hours} onPress={() => openRadar(place.id)} />
      )}
      <AdviceCards advice={advice} rainOutlook={rainOutlook} />
      {isDryWindowReliable && isDryWindowSafe && <DryWindowSection advice={advice} hours={forecast.hours} />}
      <HoursSection placeId={place.id} hours={forecast.hours} />
      <SuggestionRow place={place} date={advice.date} conditions={{ forecast, now, alerts, imminentRain }} />
      <WeekSection placeId={place.id} forecast={forecast} />
      <DayDetails hour={hour} day={day} />
      <ForecastFooter fetchedAt={forecast.fetchedAt} />
    </ScrollContent>
  );
}
