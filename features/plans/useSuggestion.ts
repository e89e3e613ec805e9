import { type ActivityConditions, type ActivitySuggestion, suggestActivity } from '@copriti/core/activities';
import type { Place } from '@copriti/core/places';
import type { CalendarDate } from '@copriti/core/time';
import { useRouter } from 'expo-router';
import { getPlanRoute } from './planRoute';

export interface SuggestionProps {
  place: Place;
  date: CalendarDate;
  conditions: ActivityConditions;
}

export function useSuggestion({
  place,
  date,
  conditions,
}: SuggestionProps): (ActivitySuggestion & { openResult: () => void }) | null {
  const router = useRouter();
  const suggestion = suggestActivity(place, date, conditions);
  if (!suggestion) return null;

  const { activityKey } = suggestion;
  const route = getPlanRoute({ activityKey, placeId: place.id, fromDate: date, toDate: date });
  return { ...suggestion, openResult: () => router.push(route) };
}
