import type { ApiSchemas } from '@/services/api/apiClient';

/** The two `/subscription` routes, over `records` keyed by push token. */
export function createFakeSubscriptionApi() {
  const records = new Map<string, ApiSchemas['Subscription']>();
  const routes = {
    async 'PUT /subscription'(request: Request) {
      const subscription = await request.json();
      records.delete(subscription.previousPushToken);
      records.set(subscription.pushToken, subscription);
      return new Response(null, { status: 204 });
    },
    async 'DELETE /subscription'(request: Request) {
      records.delete((await request.json()).pushToken);
      return new Response(null, { status: 204 });
    },
  };
  return { routes, listRecords: () => [...records.values()] };
}
