import { ACTIVITY_KEYS, type ActivitySuggestion } from '@copriti/core/activities';
import type { Href } from 'expo-router';
import { z } from 'zod/v3';
import { calendarDateSchema } from '@/services/timeSchemas';

const optionalDateSchema = calendarDateSchema.optional().catch(undefined);

export const planParametersSchema = z.object({
  activityKey: z.enum(ACTIVITY_KEYS),
  placeId: z.string(),
  fromDate: optionalDateSchema,
  toDate: optionalDateSchema,
});

export function getPlanRoute({
  activityKey,
  placeId,
  fromDate,
  toDate,
}: z.output<typeof planParametersSchema>): Href {
  return { pathname: '/activity/[activityKey]', params: { activityKey, placeId, fromDate, toDate } };
}

export function getSuggestionRoute({ activityKey, date }: ActivitySuggestion, placeId: string): Href {
  return getPlanRoute({ activityKey, placeId, fromDate: date, toDate: date });
}
