import { CamelCasePlugin, Kysely, MysqlDialect } from 'kysely';
import { createPool } from 'mysql2';
import type { Database } from './Database';

/** Table and column names are snake_case in MySQL and camelCase in queries. */
export function createDatabase(databaseUrl: string): Kysely<Database> {
  const pool = createPool({ uri: databaseUrl, charset: 'utf8mb4', timezone: 'Z', dateStrings: ['DATE'] });
  return new Kysely<Database>({
    dialect: new MysqlDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
