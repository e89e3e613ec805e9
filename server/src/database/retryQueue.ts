// For a table whose rows are claimed one at a time, and retried until `nextAttemptAt` is set to null.
import type { EpochMs } from '@copriti/core/time';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from './Database';

export interface Backoff {
  /** Also the lease of a claimed row, so it must exceed the duration of an attempt. */
  initialDelayMs: number;
  maxDelayMs: number;
}

/** Locks the row of `query` that has been due longest, skipping those that another replica has locked. */
export function lockDueRow<Table extends 'feedback' | 'accuracyTasks', Row>(
  query: SelectQueryBuilder<Database, Table, Row>,
  now: EpochMs,
): SelectQueryBuilder<Database, Table, Row> {
  const nextAttemptAt = sql.ref<Date>('nextAttemptAt');
  return query
    .where(nextAttemptAt, '<=', new Date(now))
    .orderBy(nextAttemptAt)
    .limit(1)
    .forUpdate()
    .skipLocked();
}

/** The update that claims a row by scheduling its retry. */
export function getRetryUpdate(
  previousAttemptCount: number,
  { initialDelayMs, maxDelayMs }: Backoff,
  now: EpochMs,
): { attemptCount: number; nextAttemptAt: Date } {
  const delayMs = Math.min(initialDelayMs * 2 ** previousAttemptCount, maxDelayMs);
  return { attemptCount: previousAttemptCount + 1, nextAttemptAt: new Date(now + delayMs) };
}
