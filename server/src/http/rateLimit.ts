import { SECOND_MS } from '@copriti/core/time';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { HttpError } from './HttpError';

/** The client's IPv4 address or IPv6 subnet. */
export function getClientKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

/** Answers 429 after `limit` requests from one client within `windowMs`. */
export function limitRequestRate(limit: number, windowMs: number): RequestHandler {
  const detail = `Request limit of ${limit} in ${windowMs / SECOND_MS} seconds exceeded`;
  return rateLimit({
    limit,
    windowMs,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new HttpError(429, detail, { retryAfterMs: windowMs })),
  });
}
