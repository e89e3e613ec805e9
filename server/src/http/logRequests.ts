import type { IRoute, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern alone: a URL can hold coordinates or a token, and the rest identifies the client. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const route = (request.route as IRoute | undefined)?.path;
      // A client that left early got no status.
      const status = response.headersSent ? response.statusCode : null;
      logger.info({ method: request.method, route, status, durationMs }, 'request completed');
    });
    next();
  };
}
