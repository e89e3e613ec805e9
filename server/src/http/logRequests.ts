import type { IRoute, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern alone: a URL can hold coordinates or a token, and the rest identifies the client. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const route = (request.route as IRoute | undefined)?.path;
      logger.info(
        { method: request.method, route, status: response.statusCode, durationMs },
        'request completed',
      );
    });
    next();
  };
}
