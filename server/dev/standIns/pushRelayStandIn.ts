import type { PushText } from '@copriti/core/notifications';
import { json, Router } from 'express';
import { z } from 'zod';
import type { StandIn } from './standIn';

const entrySchema = z.object({
  notif_id: z.string(),
  platform: z.literal([1, 2]),
  tokens: z.tuple([z.string()]),
  title: z.string(),
  message: z.string(),
  data: z.object({ body: z.unknown() }),
  sound: z.string().optional(),
  android: z.object({ notification: z.object({ sound: z.string().optional() }) }).optional(),
});
type Entry = z.output<typeof entrySchema>;

const requestSchema = z.object({ notifications: z.array(entrySchema).min(1).max(100) });

/** What a phone would receive. */
export interface DevicePush extends PushText {
  /** Counts from 1 in order of arrival. */
  id: number;
  token: string;
  data: unknown;
  isSilent: boolean;
}

function isUnregistered(entry: Entry): boolean {
  return entry.tokens[0].includes('invalid');
}

function toFailureLog({ notif_id, platform, message }: Entry): object {
  const failure =
    platform === 1
      ? { platform: 'ios', error: 'Unregistered' }
      : { platform: 'android', error: 'Requested entity was not found.' };
  return { notif_id, type: 'failed-push', token: '**********', message, ...failure };
}

function toDevicePush({ tokens, title, message, data, sound, android }: Entry, index: number): DevicePush {
  return {
    id: index + 1,
    token: tokens[0],
    title,
    body: message,
    data: typeof data.body === 'string' ? (JSON.parse(data.body) as unknown) : data.body,
    isSilent: !(sound ?? android?.notification.sound),
  };
}

/** gorush in synchronous mode. A token that contains "invalid" is reported as unregistered. */
export function createPushRelayStandIn(): StandIn & { listPushes: () => DevicePush[] } {
  const deliveredEntries: Entry[] = [];

  return {
    getEnvironment: (baseUrl) => ({ PUSH_RELAY_URL: baseUrl }),
    listPushes: () => deliveredEntries.map(toDevicePush),
    router: Router().post('/api/push', json({ limit: '1mb' }), (request, response) => {
      const entries = requestSchema.safeParse(request.body).data?.notifications;
      if (!entries)
        return void response.status(400).json({ code: 400, message: 'Missing notifications field.' });

      deliveredEntries.push(...entries.filter((entry) => !isUnregistered(entry)));
      response.json({
        success: 'ok',
        counts: entries.length,
        logs: entries.filter(isUnregistered).map(toFailureLog),
      });
    }),
  };
}
