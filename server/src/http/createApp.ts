import { MINUTE_MS } from '@copriti/core/time';
import express, { type Express, type Router } from 'express';
import { xContentTypeOptions } from 'helmet';
import type { ServerContext } from '../feature';
import { createErrorHandler } from './errorHandler';
import { HttpError } from './HttpError';
import { logRequests } from './logRequests';
import { limitRequestRate } from './rateLimit';

/** A route that reads a body adds `express.json` with its own size limit. */
export function createApp(routers: Router[], { config, logger }: ServerContext): Express {
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.disable('x-powered-by');
  app.use(logRequests(logger));
  // The rest of helmet concerns browsers, so only the accuracy page adds it.
  app.use(xContentTypeOptions());
  app.use(limitRequestRate(config.CLIENT_REQUESTS_PER_MINUTE, MINUTE_MS));
  app.use(routers);
  app.use((request) => {
    throw new HttpError(404, `No route for ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
