import type { IRouter } from 'express';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { parseInput } from '../http/parseInput';
import { getClientKey } from '../http/rateLimit';
import { describeJson, describeProblem, forecastPointQuerySchema } from '../http/schemas';
import { sendMemoizedJson } from '../http/sendMemoizedJson';
import { forecastSchema } from './forecastSchema';
import type { ForecastService } from './forecastService';

export const forecastPaths: ZodOpenApiPathsObject = {
  '/forecast': {
    get: {
      operationId: 'getForecast',
      summary: 'The blended forecast for a point at its elevation',
      requestParams: { query: forecastPointQuerySchema },
      responses: {
        200: describeJson('The forecast', forecastSchema),
        400: describeProblem("A parameter is missing or outside Italy's surroundings"),
        429: describeProblem('The client exceeded a rate limit'),
        503: describeProblem('Upstream is unavailable and nothing is cached'),
      },
    },
  },
};

export function addForecastRoutes(app: IRouter, forecastService: ForecastService): void {
  app.get('/forecast', async (request, response) => {
    const { lat, lon, elevationM } = parseInput(forecastPointQuerySchema, request.query);
    const forecast = await forecastService.getForecast(lat, lon, elevationM, {
      kind: 'user',
      clientKey: getClientKey(request),
    });
    sendMemoizedJson(request, response, forecast);
  });
}
