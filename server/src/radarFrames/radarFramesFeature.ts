import type { Feature, ServerContext } from '../feature';
import type { RadarService } from '../radar/radarService';
import { createFrameRepository } from './frameRepository';
import { addFrameRoutes } from './frameRoutes';
import { createRenderJob } from './renderJob';

/** Has its own job and worker thread, so that neither ingestion nor the rain-soon check waits for an image. */
export function createRadarFramesFeature(context: ServerContext, radarService: RadarService): Feature {
  const repository = createFrameRepository(context.database);
  const workerPool = context.createWorkerPool<Float32Array, Uint8Array>('radarFrames');
  workerPool.on('error', (error) => context.logger.error({ err: error }, 'radarFrames worker failed'));

  return {
    addRoutes: (app) => addFrameRoutes(app, context.clock, repository),
    jobs: [createRenderJob(radarService, repository, (ratesMmH) => workerPool.run(ratesMmH))],
    close: () => workerPool.destroy(),
  };
}
