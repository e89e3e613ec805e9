import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Database } from '../../database/Database';

/** Matches the subscriptions that have no pending or sent push with `deduplicationKey`. */
export function isKeyAvailable(
  where: ExpressionBuilder<Database, 'subscriptions'>,
  deduplicationKey: string | Expression<string>,
): Expression<SqlBool> {
  const pushes = where
    .selectFrom('pushOutbox')
    .select('pushOutbox.id')
    .whereRef('subscriptionId', '=', 'subscriptions.id')
    .where('deduplicationKey', '=', deduplicationKey);
  return where.not(where.exists(pushes));
}
