import { z } from 'zod/v3';
import { createTestDevice } from '@/test/createTestDevice';
import { getResponseData } from '../api/apiClient';
import { readCacheEntry, refreshCacheEntry } from './responseCache';

const resource = { cacheKey: 'count', schema: z.number(), staleTimeMs: 0, fetchData: async () => 7 };

async function createCorruptCache(assignment: string) {
  const { services } = await createTestDevice();
  await refreshCacheEntry(services, resource);
  await services.database.execAsync(`UPDATE response_cache SET ${assignment}`);
  return services;
}

it.each(["body = ''", "body = 'null'", "body = x'00ff'", "fetched_at = 'yesterday'"])(
  'treats a row with %s as absent',
  async (assignment) => {
    expect(await readCacheEntry(await createCorruptCache(assignment), resource)).toBeNull();
  },
);

it('replaces a corrupt row on the next refresh', async () => {
  const services = await createCorruptCache("body = '{'");
  await refreshCacheEntry(services, resource);
  expect(await readCacheEntry(services, resource)).toMatchObject({ data: 7 });
});

// On Android, Expo's fetch resolves an interrupted body with the bytes received so far.
it.each(['', '{"hours":'])('keeps the stored entry when the response body is cut to "%s"', async (body) => {
  const { services } = await createTestDevice({ routes: { 'GET /health': () => new Response(body) } });
  await refreshCacheEntry(services, resource);
  await expect(
    refreshCacheEntry<unknown>(services, {
      ...resource,
      fetchData: (api) => getResponseData(api.GET('/health')),
    }),
  ).rejects.toBeDefined();
  expect(await readCacheEntry(services, resource)).toMatchObject({ data: 7 });
});
