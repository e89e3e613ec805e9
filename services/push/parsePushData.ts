import { PUSH_KINDS, type PushData } from '@copriti/core/notifications';
import { z } from 'zod/v3';
import { calendarDateSchema } from '../timeSchemas';

const pushDataSchema = z.object({
  kind: z.enum(PUSH_KINDS),
  // It becomes a segment of a route.
  placeId: z.string().regex(/^[\w-]+$/),
  date: calendarDateSchema.optional(),
});

/** `undefined` for a local notification, a kind that this version does not know, or malformed data. */
export function parsePushData(value: unknown): PushData | undefined {
  return pushDataSchema.safeParse(value).data;
}
