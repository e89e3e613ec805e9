import { once } from 'node:events';
import { promisify } from 'node:util';
import { SECOND_MS, systemClock } from '@copriti/core/time';
import pTimeout from 'p-timeout';
import { destination } from 'pino';
import { Piscina } from 'piscina';
import { parseConfig } from './config';
import { createApplication } from './createApplication';
import { createLogger } from './createLogger';
import { createDatabase } from './database/createDatabase';
import { createHttpServer } from './http/createHttpServer';

/** Below the 10 seconds after which Docker kills a container. */
const SHUTDOWN_TIMEOUT_MS = 8 * SECOND_MS;
/** One write for each line would cost a large share of a cached request. The buffer is also flushed at exit. */
const LOG_BUFFER_OPTIONS = { sync: false, minLength: 8192, periodicFlush: SECOND_MS };

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL, destination(LOG_BUFFER_OPTIONS));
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

const server = createHttpServer(application.app).listen(config.PORT, config.LISTEN_HOST);

async function closeServer(): Promise<void> {
  await Promise.all([promisify(server.close.bind(server))(), application.close()]);
  await database.destroy();
}

const stopRequest = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
await once(server, 'listening');
application.jobRunner.startJobs();
logger.info({ address: server.address() }, 'server started');

await stopRequest;
logger.info('server stopping');
await pTimeout(closeServer(), {
  milliseconds: SHUTDOWN_TIMEOUT_MS,
  fallback: () => logger.warn('requests or jobs interrupted by the shutdown timeout'),
});
// Upstream requests that outlived their client hold no state worth waiting for.
process.exit(0);
