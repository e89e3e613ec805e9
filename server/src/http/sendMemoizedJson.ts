import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

interface EncodedJson {
  identity: Buffer;
  gzip: Buffer;
  etag: string;
}

const encodings = new WeakMap<object, EncodedJson>();

function encodeJson(value: object): EncodedJson {
  const identity = Buffer.from(JSON.stringify(value));
  return { identity, gzip: gzipSync(identity), etag: `W/"${hash('sha1', identity, 'base64url')}"` };
}

/** Sends `value`, serialising and compressing it once per object. `value` must not be mutated afterwards. */
export function sendMemoizedJson(request: Request, response: Response, value: object): void {
  const encoded = encodings.get(value) ?? encodeJson(value);
  encodings.set(value, encoded);

  response.set({
    'Content-Type': 'application/json; charset=utf-8',
    ETag: encoded.etag,
    Vary: 'Accept-Encoding',
  });
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(encoded.gzip);
  else response.send(encoded.identity);
}
