import { hash } from 'node:crypto';
import type { OutgoingHttpHeaders } from 'node:http';
import { gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

export const JSON_HEADERS = { 'Content-Type': 'application/json; charset=utf-8' };

interface Representation {
  headers: OutgoingHttpHeaders;
  content: Buffer;
}

/** A response body that is compressed and hashed once, and sent many times. */
export type EncodedBody = Record<'identity' | 'gzip', Representation>;

function createRepresentation(content: Buffer, headers: OutgoingHttpHeaders): Representation {
  return { content, headers: { ...headers, 'Content-Length': content.length } };
}

export function encodeBody(text: string, contentHeaders: OutgoingHttpHeaders): EncodedBody {
  const content = Buffer.from(text);
  const headers = {
    ETag: `W/"${hash('sha1', content, 'base64url')}"`,
    Vary: 'Accept-Encoding',
    ...contentHeaders,
  };
  return {
    identity: createRepresentation(content, headers),
    gzip: createRepresentation(gzipSync(content), { ...headers, 'Content-Encoding': 'gzip' }),
  };
}

export function sendEncodedBody(request: Request, response: Response, body: EncodedBody): void {
  const { headers, content } = request.acceptsEncodings('gzip') ? body.gzip : body.identity;
  // `send` is slower, and only a conditional request needs its check for a 304.
  if (request.headers['if-none-match']) response.set(headers).send(content);
  else response.writeHead(200, headers).end(content);
}
