import { createHash } from 'node:crypto';
import type { FeedbackInput } from '@copriti/core/feedback';
import { type EpochMs, HOUR_MS, MINUTE_MS } from '@copriti/core/time';
import type { Kysely, Selectable } from 'kysely';
import type { Database } from '../database/Database';
import { type Backoff, getRetryUpdate, lockDueRow } from '../database/retryQueue';
import { runTransaction } from '../database/runTransaction';

const BACKOFF: Backoff = { initialDelayMs: 5 * MINUTE_MS, maxDelayMs: HOUR_MS };

export type StoredFeedback = Selectable<Database['feedback']>;

export interface FeedbackRepository {
  /** Does nothing when the same content is already stored under `idempotencyKey`. */
  insertFeedback: (input: FeedbackInput, idempotencyKey: string | undefined, now: EpochMs) => Promise<void>;
  /** Returns one due message and schedules its retry, which only `markForwarded` cancels. */
  claimFeedback: (now: EpochMs) => Promise<StoredFeedback | undefined>;
  markForwarded: (id: number) => Promise<void>;
}

/** Includes the content, so that a reused key cannot discard a different message. */
function hashRequest({ type, message, email }: FeedbackInput, idempotencyKey: string): Buffer {
  return createHash('sha256')
    .update(JSON.stringify([idempotencyKey, type, message, email]))
    .digest();
}

export function createFeedbackRepository(database: Kysely<Database>): FeedbackRepository {
  return {
    async insertFeedback(input, idempotencyKey, now) {
      const requestHash = idempotencyKey === undefined ? null : hashRequest(input, idempotencyKey);
      await runTransaction(database, (transaction) =>
        transaction
          .insertInto('feedback')
          .values({ ...input, requestHash, createdAt: new Date(now), nextAttemptAt: new Date(now) })
          .onDuplicateKeyUpdate({ requestHash })
          .execute(),
      );
    },

    claimFeedback: (now) =>
      runTransaction(database, async (transaction) => {
        const feedback = await transaction
          .selectFrom('feedback')
          .selectAll()
          .$call((query) => lockDueRow(query, now))
          .executeTakeFirst();
        if (!feedback) return undefined;

        await transaction
          .updateTable('feedback')
          .set(getRetryUpdate(feedback.attemptCount, BACKOFF, now))
          .where('id', '=', feedback.id)
          .execute();
        return feedback;
      }),

    async markForwarded(id) {
      await runTransaction(database, (transaction) =>
        transaction.updateTable('feedback').set({ nextAttemptAt: null }).where('id', '=', id).execute(),
      );
    },
  };
}
