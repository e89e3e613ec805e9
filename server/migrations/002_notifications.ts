import { type ColumnDefinitionBuilder, type Kysely, sql } from 'kysely';
import { createTable } from '../src/database/createTable';

function requireValue(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull();
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(database, 'subscriptions')
    .addColumn('id', 'bigint', (column) => column.primaryKey().autoIncrement())
    .addColumn('token_hash', 'binary(32)', (column) => column.notNull().unique())
    .addColumn('push_token', sql`varchar(4096) CHARACTER SET ascii COLLATE ascii_bin`, requireValue)
    .addColumn('platform', 'varchar(16)', requireValue)
    .addColumn('language', 'varchar(8)', requireValue)
    .addColumn('dialect_code', 'varchar(32)')
    .addColumn('units', 'varchar(16)', requireValue)
    .addColumn('rain_soon', 'boolean', requireValue)
    .addColumn('alerts', 'boolean', requireValue)
    .addColumn('morning_tip', 'boolean', requireValue)
    .addColumn('morning_time', 'char(5)', requireValue)
    .addColumn('friday_outing', 'boolean', requireValue)
    .addColumn('fresh_snow', 'boolean', requireValue)
    .addColumn('primary_place', 'json', requireValue)
    .addColumn('outing_place', 'json')
    .addColumn('snow_place', 'json')
    .addColumn('primary_place_id', 'varchar(100)', requireValue)
    .addColumn('radar_pixel_index', 'integer', requireValue)
    .addColumn('updated_at', 'datetime(3)', requireValue)
    .execute();
  await database.schema
    .createIndex('subscriptions_rain_pixel')
    .on('subscriptions')
    .columns(['rain_soon', 'radar_pixel_index'])
    .execute();

  await createTable(database, 'push_outbox')
    .addColumn('id', 'bigint', (column) => column.primaryKey().autoIncrement())
    .addColumn('subscription_id', 'bigint', requireValue)
    .addColumn('deduplication_key', 'varchar(255)', requireValue)
    .addColumn('deduplication_seconds', 'integer', requireValue)
    .addColumn('title', 'text', requireValue)
    .addColumn('body', 'text', requireValue)
    .addColumn('data', 'json', requireValue)
    .addColumn('is_audible_at_night', 'boolean', requireValue)
    .addColumn('expires_at', 'datetime(3)', requireValue)
    .addColumn('is_sent', 'boolean', (column) => column.notNull().defaultTo(false))
    .addColumn('next_attempt_at', 'datetime(3)', requireValue)
    .addColumn('retained_until', 'datetime(3)', requireValue)
    .addUniqueConstraint('push_outbox_deduplication', ['subscription_id', 'deduplication_key'])
    .addForeignKeyConstraint(
      'push_outbox_subscription',
      ['subscription_id'],
      'subscriptions',
      ['id'],
      (key) => key.onDelete('cascade'),
    )
    .execute();
  await database.schema
    .createIndex('push_outbox_retention')
    .on('push_outbox')
    .columns(['is_sent', 'retained_until'])
    .execute();
}
