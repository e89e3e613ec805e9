import type { Request, Response } from 'express';
import { encodeBody, type EncodedBody, JSON_HEADERS, sendEncodedBody } from './encodedBody';

const bodies = new WeakMap<object, EncodedBody>();

/** Sends `value`, serialising and compressing it once per object. `value` must not be mutated afterwards. */
export function sendMemoizedJson(request: Request, response: Response, value: object): void {
  const body = bodies.get(value) ?? encodeBody(JSON.stringify(value), JSON_HEADERS);
  bodies.set(value, body);
  sendEncodedBody(request, response, body);
}
