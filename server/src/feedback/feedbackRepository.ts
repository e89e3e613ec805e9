import { createHash } from 'node:crypto';
import type { FeedbackInput } from '@copriti/core/feedback';
import { type EpochMs, HOUR_MS, MINUTE_MS } from '@copriti/core/time';
import type { Kysely, Selectable } from 'kysely';
import type { Database } from '../database/Database';
import { runTransaction } from '../database/runTransaction';

/** Also the lease of a claimed message, so it exceeds the duration of an SMTP session. */
const INITIAL_RETRY_DELAY_MS = 5 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;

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
          .where('nextAttemptAt', '<=', new Date(now))
          .orderBy('nextAttemptAt')
          .limit(1)
          .forUpdate()
          .skipLocked()
          .executeTakeFirst();
        if (!feedback) return undefined;

        const retryDelayMs = Math.min(
          INITIAL_RETRY_DELAY_MS * 2 ** feedback.attemptCount,
          MAX_RETRY_DELAY_MS,
        );
        await transaction
          .updateTable('feedback')
          .set({ attemptCount: feedback.attemptCount + 1, nextAttemptAt: new Date(now + retryDelayMs) })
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
