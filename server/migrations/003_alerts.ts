import { type Kysely, sql } from 'kysely';
import { createTable } from '../src/database/createTable';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(database, 'alert_documents')
    .addColumn('name', 'varchar(32)', (column) => column.primaryKey())
    .addColumn('fetched_at', 'datetime(3)', (column) => column.notNull())
    .addColumn('body', sql`longblob`, (column) => column.notNull())
    .execute();

  await createTable(database, 'alert_push_contents')
    .addColumn('deduplication_key', 'varchar(255)', (column) => column.primaryKey())
    .addColumn('alert_keys', 'json', (column) => column.notNull())
    .addColumn('retained_until', 'datetime(3)', (column) => column.notNull())
    .execute();

  await database.schema
    .createIndex('subscriptions_updated_at')
    .on('subscriptions')
    .column('updated_at')
    .execute();
}
