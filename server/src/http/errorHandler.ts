import { STATUS_CODES } from 'node:http';
import { SECOND_MS } from '@copriti/core/time';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { HttpError } from './HttpError';
import type { Problem } from './schemas';

// Express and its body parser report malformed requests as errors with a 4xx `status`.
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError) return new HttpError(clientError.status, clientError.message);
  return new HttpError(500, 'The request could not be processed');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, message, retryAfterMs } = toHttpError(error);
    if (status === 500) logger.error({ err: error }, 'request failed');
    if (retryAfterMs !== undefined) response.set('Retry-After', String(Math.ceil(retryAfterMs / SECOND_MS)));

    const problem: Problem = { title: STATUS_CODES[status] ?? 'Error', status, detail: message };
    // `detail` can quote the request.
    response.set('X-Content-Type-Options', 'nosniff');
    response.status(status).type('application/problem+json').json(problem);
  };
}
