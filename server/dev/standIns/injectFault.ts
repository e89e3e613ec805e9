import type { RequestHandler } from 'express';
import { z } from 'zod';

export const faultSchema = z.enum(['none', 'unavailable', 'rateLimited', 'stall', 'truncate']);
export type Fault = z.output<typeof faultSchema>;

const RETRY_AFTER_SECONDS = 120;

/** `stall` sends the first byte of the real body and never ends; `truncate` ends after half of it. */
export function injectFault(getFault: () => Fault | undefined): RequestHandler {
  return (_request, response, next) => {
    const fault = getFault();
    if (fault === 'unavailable') return void response.sendStatus(503);
    if (fault === 'rateLimited')
      return void response.set('Retry-After', String(RETRY_AFTER_SECONDS)).sendStatus(429);
    if (fault === 'stall' || fault === 'truncate') {
      response.send = (content: string | Buffer = '') => {
        const body = Buffer.from(content);
        if (fault === 'stall') response.write(body.subarray(0, 1));
        else response.end(body.subarray(0, body.length / 2));
        return response;
      };
    }
    next();
  };
}
