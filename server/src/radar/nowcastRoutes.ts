import type { Nowcast } from '@copriti/core/nowcast';
import { type Clock, toIsoInstant } from '@copriti/core/time';
import type { IRouter } from 'express';
import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import type { ForecastService } from '../forecast/forecastService';
import { parseInput } from '../http/parseInput';
import { getClientKey } from '../http/rateLimit';
import { describeJson, describeProblem, forecastPointQuerySchema } from '../http/schemas';
import { buildNowcast } from './buildNowcast';
import { getPlacePixelIndex } from './radarGrid';
import type { RadarService } from './radarService';
import { getModelSeries, getRadarSeries } from './rateSeries';

// Elevation corrects temperatures, and the fallback reads precipitation alone.
const DEFAULT_ELEVATION_M = 0;

const querySchema = forecastPointQuerySchema.partial({ elevationM: true });
const stepSchema = z
  .object({ time: z.iso.datetime(), rateMmH: z.number().nullable().describe('null when unknown') })
  .meta({ id: 'NowcastStep' });
const nowcastSchema = z
  .object({
    source: z.enum(['radar', 'model']).describe('model when there is no recent radar data for the point'),
    observedAt: z.iso.datetime().describe("The newest radar frame's time, or the forecast's fetchedAt"),
    isRaining: z.boolean(),
    rainStartsAt: z.iso.datetime().nullable().describe('null while it is raining, and when no rain is due'),
    steps: z.array(stepSchema).describe('The 5-minute step in progress and those of the next 2 hours'),
  })
  .meta({ id: 'Nowcast' }) satisfies z.ZodType<Nowcast>;

export const nowcastPaths: ZodOpenApiPathsObject = {
  '/nowcast': {
    get: {
      operationId: 'getNowcast',
      summary: 'Precipitation at a point over the next 2 hours',
      description: 'With the elevationM of GET /forecast, the fallback shares the cached forecast.',
      requestParams: { query: querySchema },
      responses: {
        200: describeJson('The nowcast', nowcastSchema),
        400: describeProblem("A parameter is missing or outside Italy's surroundings"),
        429: describeProblem('The client exceeded a rate limit'),
        503: describeProblem('Neither the radar nor a forecast is available'),
      },
    },
  },
};

export function addNowcastRoutes(
  app: IRouter,
  clock: Clock,
  radarService: RadarService,
  forecastService: ForecastService,
): void {
  async function getNowcast(query: z.output<typeof querySchema>, clientKey: string): Promise<Nowcast> {
    const now = clock.getTime();
    const snapshot = radarService.getSnapshot();
    const radarSeries = getRadarSeries(snapshot, getPlacePixelIndex(query), now);
    if (snapshot && radarSeries) {
      return buildNowcast(
        { source: 'radar', observedAt: toIsoInstant(snapshot.observedAt) },
        radarSeries,
        now,
      );
    }

    const { lat, lon, elevationM = DEFAULT_ELEVATION_M } = query;
    const forecast = await forecastService.getForecast(lat, lon, elevationM, { kind: 'user', clientKey });
    return buildNowcast(
      { source: 'model', observedAt: forecast.fetchedAt },
      getModelSeries(forecast, now),
      now,
    );
  }

  app.get('/nowcast', async (request, response) => {
    response.json(await getNowcast(parseInput(querySchema, request.query), getClientKey(request)));
  });
}
