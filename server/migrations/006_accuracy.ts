import type { Kysely } from 'kysely';
import { createTable } from '../src/database/createTable';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(database, 'accuracy_forecasts')
    .addColumn('date', 'date')
    .addColumn('station_id', 'char(4)')
    .addColumn('lead_days', 'smallint')
    .addColumn('source', 'varchar(64)')
    .addColumn('issued_at', 'datetime(3)', (column) => column.notNull())
    .addColumn('min_c', 'double precision', (column) => column.notNull())
    .addColumn('max_c', 'double precision', (column) => column.notNull())
    .addColumn('is_wet', 'boolean', (column) => column.notNull())
    .addColumn('reliability', 'varchar(8)')
    .addPrimaryKeyConstraint('accuracy_forecasts_key', ['date', 'station_id', 'lead_days', 'source'])
    .execute();

  await createTable(database, 'accuracy_observations')
    .addColumn('date', 'date')
    .addColumn('station_id', 'char(4)')
    .addColumn('min_c', 'double precision')
    .addColumn('max_c', 'double precision')
    .addColumn('is_wet', 'boolean')
    .addPrimaryKeyConstraint('accuracy_observations_key', ['date', 'station_id'])
    .execute();

  await createTable(database, 'accuracy_tasks')
    .addColumn('kind', 'varchar(16)')
    .addColumn('date', 'date')
    .addColumn('station_id', 'char(4)')
    .addColumn('attempt_count', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('next_attempt_at', 'datetime(3)')
    .addPrimaryKeyConstraint('accuracy_tasks_key', ['kind', 'date', 'station_id'])
    .execute();
  await database.schema
    .createIndex('accuracy_tasks_next_attempt')
    .on('accuracy_tasks')
    .columns(['kind', 'next_attempt_at'])
    .execute();
}
