import { type CalendarDate, getRomeDate, getRomeInstant } from '@copriti/core/time';
import type { ServerContext } from '../../feature';
import { getCell } from '../../forecast/cache/cell';
import { FORECAST_KEY_PREFIX } from '../../forecast/forecastService';
import { listForecastVariables } from '../../forecast/modelHours';
import type { ModelSource } from '../../forecast/quota/modelSource';
import type { Job } from '../../jobs/jobRunner';
import type { AccuracyRepository } from '../accuracyRepository';
import type { Station } from '../stations';
import { buildDayForecasts } from './buildDayForecasts';
import { enqueueObservationTasks } from './observationJob';
import { TASK_POLL_INTERVAL_MS, type TaskQueue } from './taskQueue';

/** When people plan their day, and before they have spent the day's quota. */
const ISSUE_TIME = '07:00';

interface ForecastJobDependencies {
  repository: AccuracyRepository;
  taskQueue: TaskQueue;
  modelSource: ModelSource;
  stations: readonly Station[];
}

export function createForecastJob(
  { config, clock }: ServerContext,
  { repository, taskQueue, modelSource, stations }: ForecastJobDependencies,
): Job {
  async function recordForecasts(station: Station, issueDate: CalendarDate): Promise<boolean> {
    const request = {
      points: [getCell(FORECAST_KEY_PREFIX, station)],
      models: config.FORECAST_MODELS,
      variables: listForecastVariables(station.elevationM),
    };
    const [modelHours = []] = await modelSource.fetchModelHours(request, { kind: 'job' });
    const issuedAt = clock.getTime();
    // A response that arrives after midnight is not a forecast of `issueDate`.
    if (getRomeDate(issuedAt) !== issueDate) return false;

    const forecasts = buildDayForecasts(modelHours, station, issuedAt);
    if (forecasts.length === 0) throw new Error(`Open-Meteo returned no complete day for ${station.id}`);
    await enqueueObservationTasks(taskQueue, station.id, issueDate);
    await repository.saveForecasts(forecasts);
    return true;
  }

  return {
    name: 'recordAccuracyForecasts',
    intervalMs: TASK_POLL_INTERVAL_MS,
    async run() {
      const today = getRomeDate(clock.getTime());
      const nextAttemptAt = new Date(getRomeInstant(today, ISSUE_TIME));
      await taskQueue.enqueueTasks(
        stations.map(({ id }) => ({ kind: 'forecast', date: today, stationId: id, nextAttemptAt })),
      );
      await taskQueue.runDueTasks({ kind: 'forecast', minDate: today, runTask: recordForecasts });
    },
  };
}
