import { createAlertReport, createForecast } from '@copriti/core/testing';
import { createApiClient } from '@/services/api/apiClient';
import type { Connectivity } from '@/services/connectivity/Connectivity';

export const TEST_API_URL = 'http://api.test';

/** Keyed by method and path, such as `GET /forecast`. A handler returns the JSON body or a `Response`. */
export type RouteHandlers = Record<string, (request: Request) => unknown>;

/** The API client over `routes`, and the connectivity that goes with it. A route without a handler answers 503. */
export function createFakeNetwork(initialRoutes: RouteHandlers = {}) {
  const routes: RouteHandlers = {
    'GET /forecast': () => createForecast(),
    'GET /alerts': () => createAlertReport(),
    ...initialRoutes,
  };
  const listeners = new Set<(isOnline: boolean) => void>();
  const requests: Request[] = [];
  let isOnline = true;

  const connectivity: Connectivity = {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };

  const api = createApiClient(TEST_API_URL, async (request) => {
    if (!isOnline) throw new TypeError('Network request failed');
    requests.push(request.clone());
    const result = await routes[`${request.method} ${new URL(request.url).pathname}`]?.(request);
    if (result === undefined) return new Response(null, { status: 503 });
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  });

  function setOnline(value: boolean) {
    isOnline = value;
    listeners.forEach((listener) => listener(value));
  }

  return { api, connectivity, requests, routes, setOnline };
}
