import type { PushPreferences } from '@copriti/core/notifications';
import { z } from 'zod/v3';
import { type ApiClient, getResponseData } from '../api/apiClient';
import { parseStoredJson } from '../parseStoredJson';
import type { KeyValueStorage } from '../settings/settingsStore';
import type { PushGateway } from './PushGateway';

/** Holds every token for which the server may have a record, oldest first. */
const STORAGE_KEY = 'sentPushTokens';
const tokensSchema = z.array(z.string()).catch([]);

export function createSubscriptionWriter(
  api: ApiClient,
  storage: KeyValueStorage,
  register: PushGateway['register'],
): PushGateway['schedule'] {
  let queueTail: Promise<unknown> = Promise.resolve();

  function storeTokens(pushTokens: string[]): Promise<void> {
    return storage.setItem(STORAGE_KEY, JSON.stringify(pushTokens));
  }

  async function deleteRecords(pushTokens: string[]): Promise<void> {
    for (const pushToken of pushTokens) {
      await getResponseData(api.DELETE('/subscription', { body: { pushToken } }));
    }
  }

  async function writeSubscription(preferences: PushPreferences | null): Promise<void> {
    const sentTokens = tokensSchema.parse(parseStoredJson(await storage.getItem(STORAGE_KEY)));
    if (!preferences) {
      await deleteRecords(sentTokens);
      return storeTokens([]);
    }

    const { pushToken, platform } = await register();
    const obsoleteTokens = sentTokens.filter((token) => token !== pushToken);
    const [previousPushToken, ...unconfirmedTokens] = obsoleteTokens;
    // Stored first, because a request that times out may still have created the record.
    await storeTokens([...obsoleteTokens, pushToken]);
    await getResponseData(
      api.PUT('/subscription', { body: { ...preferences, pushToken, previousPushToken, platform } }),
    );
    await deleteRecords(unconfirmedTokens);
    await storeTokens([pushToken]);
  }

  return (preferences, signal) => {
    const result = queueTail.then(() => (signal?.aborted ? undefined : writeSubscription(preferences)));
    queueTail = Promise.allSettled([result]);
    return result;
  };
}
