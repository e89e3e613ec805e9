import { SECOND_MS } from '@copriti/core/time';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './HttpError';

interface ClientAllowance {
  /** Throws a 429 once the client has spent more than the limit. */
  chargeClient: (clientKey: string, cost: number) => Promise<void>;
  refundClient: (clientKey: string, cost: number) => Promise<void>;
}

/** The client's IPv4 address or IPv6 subnet. */
export function getClientKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

export function createClientAllowance(limit: number, windowMs: number, errorDetail: string): ClientAllowance {
  const limiter = new RateLimiterMemory({ points: limit, duration: windowMs / SECOND_MS });
  return {
    async chargeClient(clientKey, cost) {
      await limiter.consume(clientKey, cost).catch(({ msBeforeNext }: RateLimiterRes) => {
        throw new HttpError(429, errorDetail, { retryAfterMs: msBeforeNext });
      });
    },
    async refundClient(clientKey, cost) {
      await limiter.reward(clientKey, cost);
    },
  };
}

/** Answers 429 after `limit` requests from one client within `windowMs`. */
export function limitRequestRate(limit: number, windowMs: number): RequestHandler {
  const errorDetail = `Request limit of ${limit} in ${windowMs / SECOND_MS} seconds exceeded`;
  const { chargeClient } = createClientAllowance(limit, windowMs, errorDetail);
  return async (request, _response, next) => {
    await chargeClient(getClientKey(request), 1);
    next();
  };
}
