import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the path alone: the query holds coordinates, and the address and headers identify the client. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const { method, path } = request;
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'request completed');
    });
    next();
  };
}
