import { openSqlJsDatabase } from '@/test/openSqlJsDatabase';
import { migrateDatabase } from './migrateDatabase';

const FIRST_MIGRATION = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('kept')";

it('applies only the pending migrations and keeps the rows', async () => {
  const database = await openSqlJsDatabase();
  await migrateDatabase(database, [FIRST_MIGRATION]);
  await migrateDatabase(database, [FIRST_MIGRATION, 'ALTER TABLE notes ADD COLUMN title TEXT']);
  expect(await database.getAllAsync('SELECT * FROM notes', [])).toEqual([{ body: 'kept', title: null }]);
});

it('rolls back a migration that fails', async () => {
  const database = await openSqlJsDatabase();
  await expect(migrateDatabase(database, [FIRST_MIGRATION, 'DELETE FROM notes; INVALID'])).rejects.toThrow(
    'syntax error',
  );
  expect(await database.getAllAsync('SELECT * FROM notes', [])).toHaveLength(1);
});
