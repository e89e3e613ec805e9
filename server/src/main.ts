import { once } from 'node:events';
import { promisify } from 'node:util';
import { systemClock } from '@copriti/core/time';
import { Piscina } from 'piscina';
import { parseConfig } from './config';
import { createApplication } from './createApplication';
import { createLogger } from './createLogger';
import { createDatabase } from './database/createDatabase';

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const database = createDatabase(config.DATABASE_URL);
const application = createApplication({
  config,
  database,
  logger,
  clock: systemClock,
  createWorkerPool: (workerName) =>
    new Piscina({
      filename: new URL(`workers/${workerName}.js`, import.meta.url).href,
      maxThreads: 1,
      // A dependency of geotiff throws on import in a thread whose `workerData` is undefined.
      workerData: {},
    }),
});

const server = application.app.listen(config.PORT);
await once(server, 'listening');
application.jobRunner.startJobs();
logger.info({ port: config.PORT }, 'server started');

await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
logger.info('server stopping');
await promisify(server.close.bind(server))();
await application.close();
await database.destroy();
// Upstream requests that outlived their client hold no state worth waiting for.
process.exit(0);
