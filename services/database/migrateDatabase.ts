import type { SqlDatabase } from './SqlDatabase';
import { MIGRATIONS } from './migrations';

/** Enables foreign keys, and applies each pending migration in a transaction of its own. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  await database.execAsync('PRAGMA foreign_keys = ON');
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);

  for (let index = row?.user_version ?? 0; index < migrations.length; index++) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${migrations[index]}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
