import { CACHE_EXPIRED_AFTER_MS, type ForecastSummary } from '@copriti/core/forecast';
import { HOUR_MS } from '@copriti/core/time';
import type { Feature, ServerContext } from '../feature';
import { createCacheRepository } from './cache/cacheRepository';
import type { CellCache } from './cache/cellCache';
import { addForecastRoutes } from './forecastRoutes';
import { createForecastService, type ForecastService } from './forecastService';
import { createModelSource, type ModelSource } from './quota/modelSource';
import { createSummaryCache } from './summaries/summaryCache';
import { addSummaryRoutes } from './summaries/summaryRoutes';

interface ForecastFeature extends Feature {
  forecastService: ForecastService;
  summaryCache: CellCache<ForecastSummary>;
  modelSource: ModelSource;
}

export function createForecastFeature(context: ServerContext): ForecastFeature {
  const cacheRepository = createCacheRepository(context.database);
  const modelSource = createModelSource(context);
  const forecastService = createForecastService(context, modelSource);
  const summaryCache = createSummaryCache(context, modelSource);

  return {
    forecastService,
    summaryCache,
    modelSource,
    addRoutes(app) {
      addForecastRoutes(app, forecastService);
      addSummaryRoutes(app, summaryCache);
    },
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
