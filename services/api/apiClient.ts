import { SECOND_MS } from '@copriti/core/time';
import createClient, { type Client } from 'openapi-fetch';
import type { components, paths } from './schema.generated';

export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];
type SendRequest = (request: Request, options: { signal: AbortSignal }) => Promise<Response>;

export function createApiClient(baseUrl: string, sendRequest: SendRequest): ApiClient {
  return createClient<paths>({
    baseUrl,
    fetch: (request) => sendRequest(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }),
  });
}

/** Returns the body of a 2xx response and throws for any other status. */
export async function getResponseData<Data>(
  resultPromise: Promise<{ data?: Data; response: Response }>,
): Promise<Data> {
  const { data, response } = await resultPromise;
  if (!response.ok) throw new Error(`The server answered with status ${response.status}`);
  return data as Data;
}
