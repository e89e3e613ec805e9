// Forked by the end-to-end tests: reports its address to the parent, and removes its database when the parent leaves.
import { once } from 'node:events';
import { createLogger } from '../src/createLogger';
import { createDevApp } from './createDevApp';
import { dropDevDatabase, getDevDatabaseUrl, openDevDatabase } from './devDatabase';
import { listenOnLoopback } from './listenOnLoopback';

const logger = createLogger(process.env.LOG_LEVEL ?? 'silent');
const databaseUrl = getDevDatabaseUrl(`e2e_${process.pid}`);
const database = await openDevDatabase(databaseUrl);
const app = await createDevApp('dry-day', { databaseUrl, database, logger, usesLiveWeather: false });
process.send?.((await listenOnLoopback(app)).url);

await once(process, 'disconnect');
await dropDevDatabase(databaseUrl);
process.exit(0);
