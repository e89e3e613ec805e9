import type { PushData, PushText } from '@copriti/core/notifications';
import { type EpochMs, SECOND_MS } from '@copriti/core/time';
import type { Insertable } from 'kysely';
import { runTransaction } from '../../database/runTransaction';
import type { ServerContext } from '../../feature';
import { splitIntoBatches } from '../splitIntoBatches';
import type { NotificationTables } from '../tables';

const INSERT_BATCH_SIZE = 1000;

export interface Push extends PushText {
  subscriptionId: number;
  data: PushData;
  /** A subscription has at most one push with this key. A push that is dropped unsent releases it. */
  deduplicationKey: string;
  /** How long after sending the key stays taken. */
  deduplicationMs: number;
  /** From this time on the push is not delivered, by the server or by Apple and Google. */
  expiresAt: EpochMs;
  /** An earlier deadline for leaving the server, for text that becomes outdated. */
  sendBefore?: EpochMs;
  /** Exempts the push from the night rule. */
  isAudibleAtNight?: boolean;
}

export interface Outbox {
  /** Skips a push whose key is taken or whose subscription no longer exists, so repeating a call is safe. */
  enqueuePushes: (pushes: Push[]) => Promise<void>;
  /** Drops the pushes that missed their deadline, and the sent ones whose deduplication has ended. */
  releaseExpiredKeys: () => Promise<void>;
}

function toOutboxRow(push: Push, now: EpochMs): Insertable<NotificationTables['pushOutbox']> {
  return {
    subscriptionId: push.subscriptionId,
    deduplicationKey: push.deduplicationKey,
    deduplicationSeconds: Math.ceil(push.deduplicationMs / SECOND_MS),
    title: push.title,
    body: push.body,
    data: JSON.stringify(push.data),
    isAudibleAtNight: push.isAudibleAtNight ?? false,
    expiresAt: new Date(push.expiresAt),
    nextAttemptAt: new Date(now),
    retainedUntil: new Date(Math.min(push.expiresAt, push.sendBefore ?? Infinity)),
  };
}

export function createOutbox({ database, clock }: Pick<ServerContext, 'database' | 'clock'>): Outbox {
  return {
    async enqueuePushes(pushes) {
      // Replicas that insert the same keys in the same order wait for each other instead of deadlocking.
      const sortedPushes = pushes.toSorted((left, right) => left.subscriptionId - right.subscriptionId);
      for (const batch of splitIntoBatches(sortedPushes, INSERT_BATCH_SIZE)) {
        const rows = batch.map((push) => toOutboxRow(push, clock.getTime()));
        await runTransaction(database, (transaction) =>
          transaction.insertInto('pushOutbox').ignore().values(rows).execute(),
        );
      }
    },

    async releaseExpiredKeys() {
      const now = new Date(clock.getTime());
      await runTransaction(database, (transaction) =>
        transaction
          .deleteFrom('pushOutbox')
          // Naming both values lets MySQL use the index that starts with this column.
          .where('isSent', 'in', [false, true])
          .where('retainedUntil', '<=', now)
          // A leased push may be on its way to the phone.
          .where('nextAttemptAt', '<=', now)
          .execute(),
      );
    },
  };
}
