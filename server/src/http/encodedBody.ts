import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

/** A response body that is compressed and hashed once, and sent many times. */
export interface EncodedBody {
  type: 'json' | 'html';
  identity: Buffer;
  gzip: Buffer;
  etag: string;
}

export function encodeBody(text: string, type: EncodedBody['type']): EncodedBody {
  const identity = Buffer.from(text);
  return { type, identity, gzip: gzipSync(identity), etag: `W/"${hash('sha1', identity, 'base64url')}"` };
}

export function sendEncodedBody(request: Request, response: Response, body: EncodedBody): void {
  response.type(body.type).set('ETag', body.etag).vary('Accept-Encoding');
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(body.gzip);
  else response.send(body.identity);
}
