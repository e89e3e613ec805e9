import { type ForecastSummary, MAX_SUMMARY_POINT_COUNT } from '@copriti/core/forecast';
import { json, type IRouter } from 'express';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { encodeBody, type EncodedBody, JSON_HEADERS, sendEncodedBody } from '../../http/encodedBody';
import { parseInput } from '../../http/parseInput';
import { getClientKey } from '../../http/rateLimit';
import { describeJson, describeProblem, forecastPointSchema } from '../../http/schemas';
import type { CellCache } from '../cache/cellCache';
import { summarySchema } from './summarySchema';

/** The largest body has about 500 kB. */
const MAX_MEMORY_BODY_COUNT = 50;

const requestSchema = z.object({ points: z.array(forecastPointSchema).min(1).max(MAX_SUMMARY_POINT_COUNT) });
const responseSchema = z.object({
  summaries: z
    .array(summarySchema.nullable())
    .describe('In the order of points; null where there is no data'),
});

export const summaryPaths: ZodOpenApiPathsObject = {
  '/forecast/summaries': {
    post: {
      operationId: 'getForecastSummaries',
      summary: 'Sky, temperature and rain for a list of points',
      requestBody: { required: true, ...describeJson('The points', requestSchema) },
      responses: {
        200: describeJson('The summaries', responseSchema),
        400: describeProblem('The body is invalid'),
        413: describeProblem('The body exceeds 32 kB'),
        429: describeProblem('The client exceeded a rate limit'),
        503: describeProblem('Upstream is unavailable and nothing is cached'),
      },
    },
  },
};

export function addSummaryRoutes(app: IRouter, summaryCache: CellCache<ForecastSummary>): void {
  // Every user's map asks for the same points, so their response is serialised and compressed once.
  const bodies = new LRUCache<string, EncodedBody, z.output<typeof responseSchema>>({
    max: MAX_MEMORY_BODY_COUNT,
    memoMethod: (_key, _staleBody, { context }) => encodeBody(JSON.stringify(context), JSON_HEADERS),
  });

  app.post('/forecast/summaries', json({ limit: '32kb' }), async (request, response) => {
    const { points } = parseInput(requestSchema, request.body);
    const values = await summaryCache.getValues(points, { kind: 'user', clientKey: getClientKey(request) });
    const summaries = values.map((summary) => summary ?? null);
    const bodyKey = JSON.stringify([points, summaries.map((summary) => summary?.fetchedAt)]);
    sendEncodedBody(request, response, bodies.memo(bodyKey, { context: { summaries } }));
  });
}
