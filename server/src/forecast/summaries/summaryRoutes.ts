import { type ForecastSummary, MAX_SUMMARY_POINT_COUNT } from '@copriti/core/forecast';
import compression from 'compression';
import { json, type IRouter } from 'express';
import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import type { CellCache } from '../cache/cellCache';
import { parseInput } from '../../http/parseInput';
import { getClientKey } from '../../http/rateLimit';
import { describeJson, describeProblem, forecastPointSchema } from '../../http/schemas';
import { summarySchema } from './summarySchema';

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
  app.post('/forecast/summaries', json({ limit: '32kb' }), compression(), async (request, response) => {
    const { points } = parseInput(requestSchema, request.body);
    const summaries = await summaryCache.getValues(points, {
      kind: 'user',
      clientKey: getClientKey(request),
    });
    response.json({ summaries: summaries.map((summary) => summary ?? null) } satisfies z.output<
      typeof responseSchema
    >);
  });
}
