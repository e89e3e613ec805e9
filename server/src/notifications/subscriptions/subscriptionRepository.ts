import { PUSH_KINDS, type PushPreferences } from '@copriti/core/notifications';
import type { EpochMs } from '@copriti/core/time';
import { type ExpressionOrFactory, type Kysely, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/Database';
import { runTransaction } from '../../database/runTransaction';
import type { PushToggle } from '../tables';
import { hashToken, toSubscriptionRow } from './subscriptionRow';
import type { Subscription } from './subscriptionSchema';

const PAGE_SIZE = 5000;

/** What a job needs in order to word a push. */
export interface Subscriber extends Omit<PushPreferences, PushToggle> {
  id: number;
  radarPixelIndex: number;
}

export interface SubscriptionRepository {
  hasSubscription: (pushToken: string) => Promise<boolean>;
  replaceSubscription: (subscription: Subscription, now: EpochMs) => Promise<void>;
  /** Also deletes their rows in the outbox. */
  deleteSubscriptions: (pushTokens: string[]) => Promise<void>;
  deleteUpdatedBefore: (time: EpochMs) => Promise<void>;
  /** Pages of the subscribers that match `filter`, such as `(where) => where('alerts', '=', true)`. */
  iterateSubscribers: (
    filter: ExpressionOrFactory<Database, 'subscriptions', SqlBool>,
  ) => AsyncIterable<Subscriber[]>;
}

async function findSubscriptionId(
  database: Kysely<Database>,
  pushToken: string,
): Promise<number | undefined> {
  const row = await database
    .selectFrom('subscriptions')
    .select('id')
    .where('tokenHash', '=', hashToken(pushToken))
    .executeTakeFirst();
  return row?.id;
}

/** The outbox rows carry the cooldown, so they move to the new token before the old one is erased. */
async function rotateToken(
  database: Kysely<Database>,
  previousToken: string,
  newToken: string,
): Promise<void> {
  const previousId = await findSubscriptionId(database, previousToken);
  const newId = await findSubscriptionId(database, newToken);
  if (previousId === undefined || previousId === newId) return;

  await sql`UPDATE IGNORE push_outbox SET subscription_id = ${newId} WHERE subscription_id = ${previousId}`.execute(
    database,
  );
  await database.deleteFrom('subscriptions').where('id', '=', previousId).execute();
}

/** During a relay outage a push can wait in the outbox until after its kind is turned off. */
async function dropDisabledPushes(database: Kysely<Database>, subscription: Subscription): Promise<void> {
  const disabledKinds = PUSH_KINDS.filter((kind) => !subscription[kind === 'alert' ? 'alerts' : kind]);
  const subscriptionId = await findSubscriptionId(database, subscription.pushToken);
  if (subscriptionId === undefined || disabledKinds.length === 0) return;

  await database
    .deleteFrom('pushOutbox')
    .where('subscriptionId', '=', subscriptionId)
    .where('isSent', '=', false)
    .where(sql`JSON_VALUE(data, '$.kind')`, 'in', disabledKinds)
    .execute();
}

export function createSubscriptionRepository(database: Kysely<Database>): SubscriptionRepository {
  return {
    hasSubscription: async (pushToken) => (await findSubscriptionId(database, pushToken)) !== undefined,

    replaceSubscription: ({ previousPushToken, ...subscription }, now) =>
      runTransaction(database, async (transaction) => {
        const row = toSubscriptionRow(subscription, now);
        await transaction.insertInto('subscriptions').values(row).onDuplicateKeyUpdate(row).execute();
        if (previousPushToken) await rotateToken(transaction, previousPushToken, subscription.pushToken);
        await dropDisabledPushes(transaction, subscription);
      }),

    async deleteSubscriptions(pushTokens) {
      if (pushTokens.length === 0) return;
      await runTransaction(database, (transaction) =>
        transaction.deleteFrom('subscriptions').where('tokenHash', 'in', pushTokens.map(hashToken)).execute(),
      );
    },

    async deleteUpdatedBefore(time) {
      await runTransaction(database, (transaction) =>
        transaction.deleteFrom('subscriptions').where('updatedAt', '<', new Date(time)).execute(),
      );
    },

    async *iterateSubscribers(filter) {
      const query = database
        .selectFrom('subscriptions')
        .select(['id', 'language', 'dialectCode', 'units', 'morningTime'])
        .select(['primaryPlace', 'outingPlace', 'snowPlace', 'radarPixelIndex'])
        .where(filter)
        .orderBy('id')
        .limit(PAGE_SIZE);
      let lastId: number | undefined = 0;
      while (lastId !== undefined) {
        const page: Subscriber[] = await query.where('id', '>', lastId).execute();
        if (page.length > 0) yield page;
        lastId = page[PAGE_SIZE - 1]?.id;
      }
    },
  };
}
