import { addDays, type CalendarDate, countDaysBetween, getRomeDate, HOUR_MS } from '@copriti/core/time';
import type { ServerContext } from '../../feature';
import type { Job } from '../../jobs/jobRunner';
import type { AccuracyRepository } from '../accuracyRepository';
import { getDayInterval } from '../dayInterval';
import { fetchMetarReports } from '../metar/metarClient';
import { summarizeReports } from '../metar/summarizeReports';
import type { Station } from '../stations';
import { BASELINE_DAY_OFFSET, LEAD_DAYS } from '../types';
import { TASK_POLL_INTERVAL_MS, type TaskQueue } from './taskQueue';

const PUBLICATION_DELAY_MS = HOUR_MS;
/** Reports can reach upstream late, so a day with too few is read again up to this age. */
const LATE_REPORT_MAX_AGE_DAYS = 2;
/** Upstream keeps reports for 30 days. */
const MAX_AGE_DAYS = 29;

/** Schedules the observations that the forecasts of `issueDate` and their baseline need. */
export function enqueueObservationTasks(
  taskQueue: TaskQueue,
  stationId: string,
  issueDate: CalendarDate,
): Promise<void> {
  return taskQueue.enqueueTasks(
    [BASELINE_DAY_OFFSET, ...LEAD_DAYS].map((dayOffset) => {
      const date = addDays(issueDate, dayOffset);
      const nextAttemptAt = new Date(getDayInterval(date).end + PUBLICATION_DELAY_MS);
      return { kind: 'observation', date, stationId, nextAttemptAt };
    }),
  );
}

export function createObservationJob(
  { config, clock }: ServerContext,
  repository: AccuracyRepository,
  taskQueue: TaskQueue,
): Job {
  async function recordObservation(station: Station, date: CalendarDate): Promise<boolean> {
    const weather = summarizeReports(await fetchMetarReports(config.METAR_URL, station.id, date), date);
    await repository.saveObservations([{ stationId: station.id, date, weather }]);
    return (
      weather !== null || countDaysBetween(date, getRomeDate(clock.getTime())) > LATE_REPORT_MAX_AGE_DAYS
    );
  }

  return {
    name: 'recordAccuracyObservations',
    intervalMs: TASK_POLL_INTERVAL_MS,
    run() {
      const minDate = addDays(getRomeDate(clock.getTime()), -MAX_AGE_DAYS);
      return taskQueue.runDueTasks({ kind: 'observation', minDate, runTask: recordObservation });
    },
  };
}
