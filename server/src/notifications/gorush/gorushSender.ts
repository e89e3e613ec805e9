import { groupBy } from '@copriti/core/collections';
import { SECOND_MS } from '@copriti/core/time';
import { z } from 'zod';
import type { ServerContext } from '../../feature';
import { fetchUpstream } from '../../upstream/fetchUpstream';
import { joinUrl } from '../../upstream/joinUrl';
import { parseJsonBody } from '../../upstream/parseJsonBody';
import type { PushFailure, PushMessage, PushSender } from '../pushSender';
import { splitIntoBatches } from '../splitIntoBatches';
import { buildGorushEntry } from './gorushEntry';

const MAX_ENTRY_COUNT = 100;
const RELAY_TIMEOUT_MS = 30 * SECOND_MS;
// `BadDeviceToken` is absent on purpose: a relay set to the wrong APNs environment reports it for every token.
const INVALID_TOKEN_PATTERN =
  /Unregistered|ExpiredToken|NotRegistered|entity was not found|not a valid FCM registration token/i;
/** A transport error quotes the APNs URL, which ends with the token. */
const TOKEN_PATTERN = /[\w:-]{32,}/g;

// The status is 200 even when every entry failed; `logs` lists the failures.
const replySchema = z.object({
  counts: z.int(),
  logs: z.array(z.object({ notif_id: z.coerce.number(), error: z.string() })).nullable(),
});

export function createGorushSender(
  relayUrl: string,
  { config, clock, logger }: Pick<ServerContext, 'config' | 'clock' | 'logger'>,
): PushSender {
  async function postMessages(messages: PushMessage[]): Promise<PushFailure[]> {
    const notifications = messages.map((message) =>
      buildGorushEntry(message, config.IOS_BUNDLE_ID, clock.getTime()),
    );
    const { body } = await fetchUpstream(joinUrl(relayUrl, 'api/push'), {
      method: 'POST',
      body: { notifications },
      timeoutMs: RELAY_TIMEOUT_MS,
    });
    const { counts, logs } = parseJsonBody(replySchema, body);
    if (counts === 0) throw new Error(`The push relay has platform "${messages[0]?.platform}" disabled`);
    if (!logs?.length) return [];

    const reasons = new Set(logs.map(({ error }) => error.replace(TOKEN_PATTERN, '[token]')));
    logger.warn({ reasons: [...reasons] }, 'push relay reported failures');
    return logs.map((log) => ({
      messageId: log.notif_id,
      isTokenInvalid: INVALID_TOKEN_PATTERN.test(log.error),
    }));
  }

  async function sendBatch(messages: PushMessage[]): Promise<PushFailure[]> {
    try {
      return await postMessages(messages);
    } catch (error) {
      logger.error({ err: error }, 'push relay request failed');
      return messages.map((message) => ({ messageId: message.id, isTokenInvalid: false }));
    }
  }

  return {
    async sendMessages(messages) {
      // The relay drops the entries of a disabled platform without a log, which shows only in an unmixed request.
      const batches = [...groupBy(messages, (message) => message.platform).values()].flatMap((group) =>
        splitIntoBatches(group, MAX_ENTRY_COUNT),
      );
      return (await Promise.all(batches.map(sendBatch))).flat();
    },
  };
}
