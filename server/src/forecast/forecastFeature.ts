import { CACHE_EXPIRED_AFTER_MS } from '@copriti/core/forecast';
import { HOUR_MS } from '@copriti/core/time';
import type { Feature, ServerContext } from '../feature';
import { createCacheRepository } from './cache/cacheRepository';
import { createForecastRouter } from './forecastRoutes';
import { createForecastService, type ForecastService } from './forecastService';
import { createModelSource, type ModelSource } from './quota/modelSource';

export interface ForecastFeature extends Feature {
  forecastService: ForecastService;
  modelSource: ModelSource;
}

export function createForecastFeature(context: ServerContext): ForecastFeature {
  const cacheRepository = createCacheRepository(context.database);
  const modelSource = createModelSource(context);
  const forecastService = createForecastService(context, modelSource);

  return {
    forecastService,
    modelSource,
    router: createForecastRouter(forecastService),
    jobs: [
      {
        name: 'pruneForecastCache',
        intervalMs: HOUR_MS,
        run: () => cacheRepository.deleteFetchedBefore(context.clock.getTime() - CACHE_EXPIRED_AFTER_MS),
      },
    ],
    getSourceTimes: async () => ({ forecast: await cacheRepository.getNewestFetchTime() }),
  };
}
