import { type CalendarDate, HOUR_MS, MINUTE_MS } from '@copriti/core/time';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/Database';
import { type Backoff, getRetryUpdate, lockDueRow } from '../../database/retryQueue';
import { runTransaction } from '../../database/runTransaction';
import type { ServerContext } from '../../feature';
import type { Station } from '../stations';

const BACKOFF: Backoff = { initialDelayMs: 10 * MINUTE_MS, maxDelayMs: 4 * HOUR_MS };
/** Spreads a backlog over several runs: the METAR service allows 100 requests a minute. */
const MAX_TASKS_PER_RUN = 20;
export const TASK_POLL_INTERVAL_MS = MINUTE_MS;

type NewTask = Insertable<Database['accuracyTasks']>;
type TaskKey = Pick<NewTask, 'kind' | 'date' | 'stationId'>;

interface TaskHandler {
  kind: TaskKey['kind'];
  /** Tasks of earlier dates have expired. */
  minDate: CalendarDate;
  /** Resolves to true when the task is complete. After false or an error, it is retried with backoff. */
  runTask: (station: Station, date: CalendarDate) => Promise<boolean>;
}

/** One task for each kind, station and date, shared by all replicas. */
export interface TaskQueue {
  /** A task that already exists keeps its state. */
  enqueueTasks: (tasks: NewTask[]) => Promise<void>;
  /** Stops at the first error, so that an outage costs one request a run. */
  runDueTasks: (handler: TaskHandler) => Promise<void>;
}

export function createTaskQueue({ database, clock }: ServerContext, stations: readonly Station[]): TaskQueue {
  /** Returns the longest-due task and schedules its retry, which only `completeTask` cancels. */
  function claimTask({ kind, minDate }: TaskHandler): Promise<TaskKey | undefined> {
    const now = clock.getTime();
    return runTransaction(database, async (transaction) => {
      const task = await transaction
        .selectFrom('accuracyTasks')
        .select(['kind', 'date', 'stationId', 'attemptCount'])
        .where('kind', '=', kind)
        .where('date', '>=', minDate)
        .$call((query) => lockDueRow(query, now))
        .executeTakeFirst();
      if (!task) return undefined;

      const { attemptCount, ...key } = task;
      await transaction
        .updateTable('accuracyTasks')
        .set(getRetryUpdate(attemptCount, BACKOFF, now))
        .where((builder) => builder.and(key))
        .execute();
      return key;
    });
  }

  async function completeTask(key: TaskKey): Promise<void> {
    await runTransaction(database, (transaction) =>
      transaction
        .updateTable('accuracyTasks')
        .set({ nextAttemptAt: null })
        .where((builder) => builder.and(key))
        .execute(),
    );
  }

  return {
    async enqueueTasks(tasks) {
      await runTransaction(database, (transaction) =>
        transaction.insertInto('accuracyTasks').ignore().values(tasks).execute(),
      );
    },

    async runDueTasks(handler) {
      for (let taskCount = 0; taskCount < MAX_TASKS_PER_RUN; taskCount++) {
        const key = await claimTask(handler);
        if (!key) return;
        // A task outlives its station when ACCURACY_STATION_COUNT is lowered.
        const station = stations.find(({ id }) => id === key.stationId);
        if (!station || (await handler.runTask(station, key.date))) await completeTask(key);
      }
    },
  };
}
