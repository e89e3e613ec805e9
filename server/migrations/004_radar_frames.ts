import { type Kysely, sql } from 'kysely';
import { createTable } from '../src/database/createTable';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(database, 'radar_frames')
    .addColumn('observed_at', 'datetime(3)', (column) => column.notNull())
    .addColumn('time', 'datetime(3)', (column) => column.notNull())
    .addColumn('image_hash', 'char(32)', (column) => column.notNull())
    .addColumn('image', sql`mediumblob`, (column) => column.notNull())
    .addPrimaryKeyConstraint('radar_frames_primary', ['observed_at', 'time'])
    .execute();
  await database.schema
    .createIndex('radar_frames_image_hash')
    .on('radar_frames')
    .column('image_hash')
    .execute();
}
