import type { CalendarDate } from '@copriti/core/time';
import type { Kysely } from 'kysely';
import type { Database } from '../database/Database';
import { runTransaction } from '../database/runTransaction';
import type { DayForecast, DayObservation } from './types';

/** Date ranges include both bounds. */
export interface AccuracyRepository {
  saveForecasts: (forecasts: DayForecast[]) => Promise<void>;
  saveObservations: (observations: DayObservation[]) => Promise<void>;
  listForecasts: (fromDate: CalendarDate, toDate: CalendarDate) => Promise<DayForecast[]>;
  listObservations: (fromDate: CalendarDate, toDate: CalendarDate) => Promise<DayObservation[]>;
  /** Ignores days with too few reports. */
  getNewestObservationDate: () => Promise<CalendarDate | undefined>;
  /** Deletes the forecasts, observations and tasks of earlier dates. */
  deleteRowsBefore: (date: CalendarDate) => Promise<void>;
}

export function createAccuracyRepository(database: Kysely<Database>): AccuracyRepository {
  return {
    async saveForecasts(forecasts) {
      await runTransaction(database, (transaction) =>
        transaction.replaceInto('accuracyForecasts').values(forecasts).execute(),
      );
    },

    async saveObservations(observations) {
      const rows = observations.map(({ stationId, date, weather }) => ({ stationId, date, ...weather }));
      await runTransaction(database, (transaction) =>
        transaction.replaceInto('accuracyObservations').values(rows).execute(),
      );
    },

    async listForecasts(fromDate, toDate) {
      const rows = await database
        .selectFrom('accuracyForecasts')
        .selectAll()
        .where((builder) => builder.between('date', fromDate, toDate))
        .execute();
      return rows.map((row) => ({ ...row, isWet: row.isWet === 1 }));
    },

    async listObservations(fromDate, toDate) {
      const rows = await database
        .selectFrom('accuracyObservations')
        .selectAll()
        .where((builder) => builder.between('date', fromDate, toDate))
        .execute();
      return rows.map(({ minC, maxC, isWet, ...stationDay }) => ({
        ...stationDay,
        weather: minC === null || maxC === null ? null : { minC, maxC, isWet: isWet === 1 },
      }));
    },

    async getNewestObservationDate() {
      const row = await database
        .selectFrom('accuracyObservations')
        .select('date')
        .where('minC', 'is not', null)
        .orderBy('date', 'desc')
        .limit(1)
        .executeTakeFirst();
      return row?.date;
    },

    async deleteRowsBefore(date) {
      for (const table of ['accuracyForecasts', 'accuracyObservations', 'accuracyTasks'] as const) {
        await runTransaction(database, (transaction) =>
          transaction.deleteFrom(table).where('date', '<', date).execute(),
        );
      }
    },
  };
}
