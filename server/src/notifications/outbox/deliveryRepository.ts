import { type EpochMs, MINUTE_MS } from '@copriti/core/time';
import { type Kysely, sql, type UpdateObject } from 'kysely';
import type { Database } from '../../database/Database';
import { runTransaction } from '../../database/runTransaction';
import type { PushMessage } from '../pushSender';

const CLAIM_SIZE = 500;
/** Longer than a request to the relay can take. */
export const LEASE_MS = MINUTE_MS;

interface ClaimedPush extends Omit<PushMessage, 'isSilent'> {
  isAudibleAtNight: boolean;
}

interface DeliveryRepository {
  /** Leases due pushes, earliest deadline first. Without a recorded outcome they are due again after the lease. */
  claimPushes: (now: EpochMs) => Promise<ClaimedPush[]>;
  markSent: (ids: number[], now: EpochMs) => Promise<void>;
  scheduleRetry: (ids: number[], time: EpochMs) => Promise<void>;
}

async function lockDueIds(transaction: Kysely<Database>, now: EpochMs): Promise<number[]> {
  const rows = await transaction
    .selectFrom('pushOutbox')
    .select('id')
    .where('isSent', '=', false)
    .where('retainedUntil', '>', new Date(now))
    .where('nextAttemptAt', '<=', new Date(now))
    .orderBy('retainedUntil')
    .limit(CLAIM_SIZE)
    .forUpdate()
    .skipLocked()
    .execute();
  return rows.map((row) => row.id);
}

async function readPushes(transaction: Kysely<Database>, ids: number[]): Promise<ClaimedPush[]> {
  const rows = await transaction
    .selectFrom('pushOutbox')
    .innerJoin('subscriptions', 'subscriptions.id', 'pushOutbox.subscriptionId')
    .select(['pushOutbox.id', 'pushToken', 'platform', 'title', 'body', 'data'])
    .select(['deduplicationKey', 'expiresAt', 'isAudibleAtNight'])
    .where('pushOutbox.id', 'in', ids)
    .execute();
  return rows.map((row) => ({
    ...row,
    expiresAt: row.expiresAt.getTime(),
    isAudibleAtNight: Boolean(row.isAudibleAtNight),
  }));
}

async function updatePushes(
  transaction: Kysely<Database>,
  ids: number[],
  values: UpdateObject<Database, 'pushOutbox'>,
): Promise<void> {
  if (ids.length > 0)
    await transaction.updateTable('pushOutbox').set(values).where('id', 'in', ids).execute();
}

export function createDeliveryRepository(database: Kysely<Database>): DeliveryRepository {
  return {
    claimPushes: (now) =>
      runTransaction(database, async (transaction) => {
        const ids = await lockDueIds(transaction, now);
        if (ids.length === 0) return [];
        await updatePushes(transaction, ids, { nextAttemptAt: new Date(now + LEASE_MS) });
        return readPushes(transaction, ids);
      }),

    markSent: (ids, now) =>
      runTransaction(database, (transaction) =>
        updatePushes(transaction, ids, {
          isSent: true,
          retainedUntil: sql`TIMESTAMPADD(SECOND, deduplication_seconds, ${new Date(now)})`,
        }),
      ),

    scheduleRetry: (ids, time) =>
      runTransaction(database, (transaction) =>
        updatePushes(transaction, ids, { nextAttemptAt: new Date(time) }),
      ),
  };
}
