import { parseConfig } from './config';
import { createLogger } from './createLogger';
import { createDatabase } from './database/createDatabase';
import { migrateToLatest } from './database/migrateToLatest';

const config = parseConfig(process.env);
const database = createDatabase(config.DATABASE_URL);
try {
  const migrationNames = await migrateToLatest(database, new URL('../migrations/', import.meta.url));
  createLogger(config.LOG_LEVEL).info({ migrationNames }, 'database migrated');
} finally {
  await database.destroy();
}
