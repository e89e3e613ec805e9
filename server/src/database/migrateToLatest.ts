import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { type Kysely, type Migration, Migrator } from 'kysely';
import type { Database } from './Database';

async function importMigrations(directoryUrl: URL): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(directoryUrl)) {
    const { name, ext } = path.parse(fileName);
    if (ext !== '.map') migrations[name] = (await import(new URL(fileName, directoryUrl).href)) as Migration;
  }
  return migrations;
}

/** Returns the names of the migrations that were applied. */
export async function migrateToLatest(database: Kysely<Database>, directoryUrl: URL): Promise<string[]> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => importMigrations(directoryUrl) },
  });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
  return results.map((result) => result.migrationName);
}
