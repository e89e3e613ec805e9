import { NOWCAST_STEP_MS } from '@copriti/core/nowcast';
import { type EpochMs, floorInstant, getRomeClockTime, MINUTE_MS } from '@copriti/core/time';
import { json, Router } from 'express';
import { z } from 'zod';
import { getProductKey } from '../../../src/radar/dpc/dpcClient';
import type { StandIn, StandInContext } from '../standIn';
import { encodeGeoTiff } from './encodeGeoTiff';
import { type RadarScenario, radarScenarioSchema } from './radarScenario';
import { renderRainRaster } from './rainRaster';

const PUBLICATION_DELAY_MS = 7 * MINUTE_MS;
const MISSING_FRAME_ERROR =
  'S3 error: An error occurred (403) when calling the HeadObject operation: Forbidden';

const downloadRequestSchema = z.object({ productType: z.literal('SRI'), productDate: z.number() });

function createEmptyRouter(): Router {
  return Router().get('/findLastProductByType', (_request, response) => {
    response.status(404).json({ total: 0, lastProducts: [] });
  });
}

function createProductRouter(radar: RadarScenario, { scenario, clock }: StandInContext): Router {
  const getNewestTime = (): EpochMs => floorInstant(clock.getTime() - PUBLICATION_DELAY_MS, NOWCAST_STEP_MS);

  return Router()
    .get('/findLastProductByType', (_request, response) => {
      response.json({
        total: 1,
        lastProducts: [{ productType: 'SRI', time: getNewestTime(), period: 'PT5M' }],
      });
    })
    .post('/downloadProduct', json(), (request, response) => {
      const time = floorInstant(downloadRequestSchema.parse(request.body).productDate, NOWCAST_STEP_MS);
      if (time > getNewestTime() || radar.missingTimes.includes(getRomeClockTime(time))) {
        return void response.status(500).json({ error: MISSING_FRAME_ERROR });
      }
      const url = `http://${request.host}${request.baseUrl}/files/${time}`;
      response.json({ bucket: 's3-prod-dpc-radar', key: getProductKey(time), url, expiresSeconds: 300 });
    })
    .get('/files/:time', (request, response) => {
      response.send(encodeGeoTiff(renderRainRaster(radar, scenario.date, Number(request.params.time))));
    });
}

/** Radar-DPC. A scenario without a `radar` section has no product. */
export function createRadarStandIn(context: StandInContext): StandIn {
  const radar = radarScenarioSchema.optional().parse(context.scenario.radar);
  return {
    getEnvironment: (baseUrl) => ({ RADAR_API_URL: baseUrl }),
    router: radar ? createProductRouter(radar, context) : createEmptyRouter(),
  };
}
