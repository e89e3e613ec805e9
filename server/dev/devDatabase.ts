import { type Kysely, sql } from 'kysely';
import { createConnection } from 'mysql2/promise';
import { createDatabase } from '../src/database/createDatabase';
import type { Database } from '../src/database/Database';
import { migrateToLatest } from '../src/database/migrateToLatest';

const DEFAULT_DATABASE_URL = 'mysql://copriti:copriti@127.0.0.1:3306/copriti?allowPublicKeyRetrieval=true';

/** `DATABASE_URL` with `_<suffix>` appended to its database name, so that the named database is never cleared. */
export function getDevDatabaseUrl(suffix: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname += `_${suffix}`;
  return url.href;
}

/** Runs `statement` without selecting a database. `??` stands for the database name in `databaseUrl`. */
export async function runServerStatement(databaseUrl: string, statement: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = url.pathname.slice(1);
  url.pathname = '';
  const connection = await createConnection({ uri: url.href, connectTimeout: 3000 });
  try {
    await connection.query(statement, [databaseName]);
  } finally {
    await connection.end();
  }
}

/** Creates the database if it is missing, and migrates it. */
export async function openDevDatabase(databaseUrl: string): Promise<Kysely<Database>> {
  await runServerStatement(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ??');
  const database = createDatabase(databaseUrl);
  await migrateToLatest(database, new URL('../migrations/', import.meta.url));
  return database;
}

export async function dropDevDatabase(databaseUrl: string): Promise<void> {
  await runServerStatement(databaseUrl, 'DROP DATABASE IF EXISTS ??');
}

/** Returns every table to its state after the migrations. */
export async function clearDevDatabase(database: Kysely<Database>): Promise<void> {
  const tables = await database.introspection.getTables();
  for (const { name } of tables.filter((table) => table.name !== 'forecast_quota')) {
    await sql`DELETE FROM ${sql.table(name)}`.execute(database);
  }
  await database
    .updateTable('forecastQuota')
    .set({ startedAt: null, spentWeight: 0, blockedUntil: null })
    .execute();
}
