import { SECOND_MS } from '@copriti/core/time';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_BODY_BYTES = 16 * 1024 * 1024;
const USER_AGENT = 'Copriti/1.0';

interface UpstreamRequest {
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  /** Sent as JSON. */
  body?: unknown;
  /** Covers the response body too. */
  timeoutMs?: number;
}

interface UpstreamResponse {
  status: number;
  headers: Headers;
  body: Buffer;
}

/** Upstream answered with a status of 400 or above. */
export class UpstreamStatusError extends Error {
  override readonly name = 'UpstreamStatusError';
  readonly response: UpstreamResponse;

  // The message names the host alone, since a URL can hold coordinates or a signature.
  constructor(host: string, response: UpstreamResponse) {
    super(`${host} answered with status ${response.status}`);
    this.response = response;
  }
}

async function readBody(stream: AsyncIterable<Uint8Array> | null): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) throw new Error(`Upstream response exceeds ${MAX_BODY_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** One HTTP request, bounded in time and size. */
export async function fetchUpstream(url: URL, request: UpstreamRequest = {}): Promise<UpstreamResponse> {
  const { method, headers, body, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const response = await fetch(url, {
    method,
    headers: {
      'User-Agent': USER_AGENT,
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(timeoutMs),
  });
  const result = {
    status: response.status,
    headers: response.headers,
    body: await readBody(response.body),
  };
  if (response.status >= 400) throw new UpstreamStatusError(url.host, result);
  return result;
}
