import type { Kysely, Transaction } from 'kysely';
import type { Database } from './Database';

const MAX_ATTEMPT_COUNT = 5;

function isDeadlock(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ER_LOCK_DEADLOCK';
}

/**
 * For tables that several replicas write at once. READ COMMITTED avoids most gap locks, and `callback` runs
 * again when MySQL rolls it back to resolve a deadlock.
 */
export async function runTransaction<Result>(
  database: Kysely<Database>,
  callback: (transaction: Transaction<Database>) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await database.transaction().setIsolationLevel('read committed').execute(callback);
    } catch (error) {
      if (!isDeadlock(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
