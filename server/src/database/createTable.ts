import { type CreateTableBuilder, type Kysely, sql } from 'kysely';

/** Sets the character set per table, because MySQL's and MariaDB's defaults can reject emoji and fold case. */
export function createTable(database: Kysely<unknown>, tableName: string): CreateTableBuilder<string> {
  return database.schema.createTable(tableName).modifyEnd(sql`CHARACTER SET utf8mb4 COLLATE utf8mb4_bin`);
}
