import type { Kysely } from 'kysely';
import { createTable } from '../src/database/createTable';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(database, 'feedback')
    .addColumn('id', 'bigint', (column) => column.primaryKey().autoIncrement())
    .addColumn('request_hash', 'binary(32)', (column) => column.unique())
    .addColumn('type', 'varchar(16)', (column) => column.notNull())
    .addColumn('message', 'text', (column) => column.notNull())
    .addColumn('email', 'varchar(254)')
    .addColumn('created_at', 'datetime(3)', (column) => column.notNull())
    .addColumn('attempt_count', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('next_attempt_at', 'datetime(3)')
    .execute();
  await database.schema
    .createIndex('feedback_next_attempt')
    .on('feedback')
    .column('next_attempt_at')
    .execute();
}
