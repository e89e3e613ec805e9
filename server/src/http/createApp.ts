import { MINUTE_MS } from '@copriti/core/time';
import express, { type Express } from 'express';
import type { Feature, ServerContext } from '../feature';
import { createErrorHandler } from './errorHandler';
import { HttpError } from './HttpError';
import { logRequests } from './logRequests';
import { limitRequestRate } from './rateLimit';

/** A route that reads a body adds `express.json` with its own size limit. */
export function createApp({ config, logger }: ServerContext, addRoutes: Feature['addRoutes']): Express {
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.disable('x-powered-by');
  app.use(logRequests(logger), limitRequestRate(config.CLIENT_REQUESTS_PER_MINUTE, MINUTE_MS));
  addRoutes(app);
  app.use((request) => {
    throw new HttpError(404, `No route for ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
