import { once } from 'node:events';
import { parseArgs } from 'node:util';
import pretty from 'pino-pretty';
import { createLogger } from '../src/createLogger';
import { createDevApp } from './createDevApp';
import { getDevDatabaseUrl, openDevDatabase } from './devDatabase';

const { values: options } = parseArgs({
  options: { scenario: { type: 'string', default: 'default' }, live: { type: 'boolean', default: false } },
});
const port = Number(process.env.PORT || 3000);
const logger = createLogger('info', pretty({ singleLine: true, ignore: 'pid,hostname' }));
const databaseUrl = getDevDatabaseUrl(options.live ? 'live' : 'dev');
const database = await openDevDatabase(databaseUrl);
const app = await createDevApp(options.scenario, {
  databaseUrl,
  database,
  logger,
  usesLiveWeather: options.live,
});

// All interfaces, so that a phone on the same network can connect.
await once(app.listen(port), 'listening');
logger.info(`server started on http://localhost:${port}`);
