import { addDays, DAY_MS, getRomeDate } from '@copriti/core/time';
import type { Feature, ServerContext } from '../feature';
import type { ModelSource } from '../forecast/quota/modelSource';
import type { Job } from '../jobs/jobRunner';
import { createAccuracyRepository } from './accuracyRepository';
import { addAccuracyRoutes } from './accuracyRoutes';
import { createForecastJob } from './collection/forecastJob';
import { createObservationJob } from './collection/observationJob';
import { createTaskQueue } from './collection/taskQueue';
import { getDayInterval } from './dayInterval';
import { STATIONS } from './stations';

/** Exceeds the days of the report and of its baseline. */
const RETENTION_DAYS = 60;

export function createAccuracyFeature(context: ServerContext, modelSource: ModelSource): Feature {
  const { config, database, clock } = context;
  const repository = createAccuracyRepository(database);
  const addRoutes: Feature['addRoutes'] = (app) => addAccuracyRoutes(app, clock, repository);
  const pruneJob: Job = {
    name: 'pruneAccuracy',
    intervalMs: DAY_MS,
    run: () => repository.deleteRowsBefore(addDays(getRomeDate(clock.getTime()), -RETENTION_DAYS)),
  };

  const stations = STATIONS.slice(0, config.ACCURACY_STATION_COUNT);
  if (stations.length === 0) return { addRoutes, jobs: [pruneJob] };

  const taskQueue = createTaskQueue(context, stations);
  return {
    addRoutes,
    jobs: [
      createForecastJob(context, { repository, taskQueue, modelSource, stations }),
      createObservationJob(context, repository, taskQueue),
      pruneJob,
    ],
    async getSourceTimes() {
      const date = await repository.getNewestObservationDate();
      return { metar: date ? getDayInterval(date).end : null };
    },
  };
}
