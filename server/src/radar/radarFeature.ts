import { MINUTE_MS } from '@copriti/core/time';
import type { Feature, ServerContext } from '../feature';
import type { ForecastService } from '../forecast/forecastService';
import type { NowcastTask } from '../workers/nowcast';
import type { RadarFrame } from './extrapolation/types';
import { addNowcastRoutes } from './nowcastRoutes';
import { createRadarService, type RadarService } from './radarService';

interface RadarFeature extends Feature {
  radarService: RadarService;
}

export function createRadarFeature(context: ServerContext, forecastService: ForecastService): RadarFeature {
  const workerPool = context.createWorkerPool<NowcastTask, RadarFrame[]>('nowcast');
  workerPool.on('error', (error) => context.logger.error({ err: error }, 'nowcast worker failed'));
  const radarService = createRadarService(context, (task) => workerPool.run(task));

  return {
    radarService,
    addRoutes: (app) => addNowcastRoutes(app, context.clock, radarService, forecastService),
    jobs: [{ name: 'ingestRadar', intervalMs: MINUTE_MS, run: radarService.refreshSnapshot }],
    getSourceTimes: () => Promise.resolve({ radar: radarService.getSnapshot()?.observedAt ?? null }),
    close: () => workerPool.destroy(),
  };
}
