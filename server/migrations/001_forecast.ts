import { type Kysely, sql } from 'kysely';
import { createTable } from '../src/database/createTable';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(database, 'forecast_cache')
    .addColumn('cache_key', 'varchar(64)', (column) => column.primaryKey())
    .addColumn('fetched_at', 'datetime(3)', (column) => column.notNull())
    .addColumn('body', sql`mediumtext`, (column) => column.notNull())
    .execute();
  await database.schema
    .createIndex('forecast_cache_fetched_at')
    .on('forecast_cache')
    .column('fetched_at')
    .execute();

  await createTable(database, 'forecast_quota')
    .addColumn('window_name', 'varchar(8)', (column) => column.primaryKey())
    .addColumn('started_at', 'datetime(3)')
    .addColumn('spent_weight', 'double precision', (column) => column.notNull().defaultTo(0))
    .addColumn('blocked_until', 'datetime(3)')
    .execute();
  await sql`INSERT INTO forecast_quota (window_name) VALUES ('minute'), ('hour'), ('day')`.execute(database);
}
