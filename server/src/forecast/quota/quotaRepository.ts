import { DAY_MS, type EpochMs, floorInstant, HOUR_MS, MINUTE_MS } from '@copriti/core/time';
import type { Kysely } from 'kysely';
import type { Database } from '../../database/Database';
import { runTransaction } from '../../database/runTransaction';

// Open-Meteo's windows are fixed and aligned to UTC.
const WINDOW_DURATIONS_MS = { minute: MINUTE_MS, hour: HOUR_MS, day: DAY_MS };

export type QuotaWindowName = keyof typeof WINDOW_DURATIONS_MS;
export type QuotaLimits = Record<QuotaWindowName, number>;

interface QuotaRepository {
  /** Adds `weight` to every window. Returns false, and adds nothing, if a limit or a block forbids it. */
  reserveWeight: (weight: number, limits: QuotaLimits, now: EpochMs) => Promise<boolean>;
  getSpentDayWeight: (now: EpochMs) => Promise<number>;
  /** Never shortens a block. */
  blockUntil: (time: EpochMs) => Promise<void>;
}

type QuotaRow = Database['forecastQuota'];

/** `row` as of `now`: a window that has ended starts again from 0. */
function advanceWindow(row: QuotaRow, now: EpochMs): QuotaRow {
  const startedAt = floorInstant(now, WINDOW_DURATIONS_MS[row.windowName]);
  const hasEnded = row.startedAt === null || row.startedAt.getTime() < startedAt;
  return hasEnded ? { ...row, startedAt: new Date(startedAt), spentWeight: 0 } : row;
}

function isBlocked({ blockedUntil }: QuotaRow, now: EpochMs): boolean {
  return blockedUntil !== null && blockedUntil.getTime() > now;
}

export function createQuotaRepository(database: Kysely<Database>): QuotaRepository {
  return {
    reserveWeight: (weight, limits, now) =>
      runTransaction(database, async (transaction) => {
        const storedRows = await transaction.selectFrom('forecastQuota').selectAll().forUpdate().execute();
        const rows = storedRows.map((row) => advanceWindow(row, now));
        if (rows.some((row) => isBlocked(row, now) || row.spentWeight + weight > limits[row.windowName]))
          return false;

        for (const { windowName, startedAt, spentWeight } of rows) {
          await transaction
            .updateTable('forecastQuota')
            .set({ startedAt, spentWeight: spentWeight + weight })
            .where('windowName', '=', windowName)
            .execute();
        }
        return true;
      }),

    async getSpentDayWeight(now) {
      const row = await database
        .selectFrom('forecastQuota')
        .selectAll()
        .where('windowName', '=', 'day')
        .executeTakeFirstOrThrow();
      return advanceWindow(row, now).spentWeight;
    },

    async blockUntil(time) {
      await database
        .updateTable('forecastQuota')
        .set({ blockedUntil: new Date(time) })
        .where((where) => where('blockedUntil', 'is', null).or('blockedUntil', '<', new Date(time)))
        .execute();
    },
  };
}
