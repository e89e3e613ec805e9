import { type ActivitySuggestion, suggestActivity } from '@copriti/core/activities';
import type { Place } from '@copriti/core/places';
import type { CalendarDate } from '@copriti/core/time';
import { useRouter } from 'expo-router';
import { getPlanRoute } from './planRoute';
import { useActivityConditions } from './useActivityConditions';

export function useSuggestion(
  place: Place,
  date: CalendarDate,
): (ActivitySuggestion & { openResult: () => void }) | null {
  const router = useRouter();
  const { conditions } = useActivityConditions(place);
  const suggestion = conditions && suggestActivity(place, date, conditions);
  if (!suggestion) return null;

  const route = getPlanRoute({
    activityKey: suggestion.activityKey,
    placeId: place.id,
    fromDate: date,
    toDate: date,
  });
  return { ...suggestion, openResult: () => router.push(route) };
}
