import { listWeekSuggestions } from '@copriti/core/activities';
import { getDaySentences } from '@copriti/core/advice';
import { type Forecast, getUpcomingDays } from '@copriti/core/forecast';
import type { Place } from '@copriti/core/places';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { ListSkeleton } from '@/components/Skeleton';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { useNow } from '@/contexts/NowContext';
import { useSettings } from '@/contexts/useSettings';
import { getPlaceLabel } from '../places/userPlaces';
import { SuggestionLink } from '../plans/SuggestionLink';
import { useActivityConditions } from '../plans/useActivityConditions';
import { ForecastFooter } from './ForecastFooter';
import { WeekRow } from './WeekRow';
import { useForecast } from './useForecast';

function WeekList({ place, forecast }: { place: Place; forecast: Forecast }): ReactNode {
  const router = useRouter();
  const now = useNow();
  const { conditions } = useActivityConditions(place);
  const suggestions = conditions ? listWeekSuggestions(place, conditions) : [];
  const days = getUpcomingDays(forecast, now);
  const sentences = getDaySentences(forecast, place.id, now, useSettings());
  return (
    <View>
      {days.map((day, index) => (
        <WeekRow
          key={day.date}
          day={day}
          days={days}
          sentence={sentences[index] ?? ''}
          onPress={() => router.navigate(`/place/${place.id}/hours?date=${day.date}`)}
        >
          <SuggestionLink placeId={place.id} suggestion={suggestions.find(({ date }) => date === day.date)} />
        </WeekRow>
      ))}
    </View>
  );
}

export function WeekScreen({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const query = useForecast(place);
  const forecast = query.entry?.data;
  return (
    <Screen title={t('forecast.week.title')} subtitle={getPlaceLabel(place)} hasBackButton>
      {forecast && getUpcomingDays(forecast, now).length > 0 ? (
        <ScrollContent isRefreshable>
          <StaleDataNotice query={query} />
          <WeekList place={place} forecast={forecast} />
          <ForecastFooter fetchedAt={forecast.fetchedAt} />
        </ScrollContent>
      ) : (
        <QueryPlaceholder query={query} skeleton={<ListSkeleton rowCount={7} rowHeight={84} />} />
      )}
    </Screen>
  );
}
