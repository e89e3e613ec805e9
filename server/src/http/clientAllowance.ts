import { SECOND_MS } from '@copriti/core/time';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './HttpError';

/** A limit per client on work that only some requests cause. */
interface ClientAllowance {
  /** Throws a 429 once the client has spent more than the limit. */
  chargeClient: (clientKey: string, cost: number) => Promise<void>;
  refundClient: (clientKey: string, cost: number) => Promise<void>;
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
