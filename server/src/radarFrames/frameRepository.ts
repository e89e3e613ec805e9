import { createHash } from 'node:crypto';
import { type EpochMs, HOUR_MS } from '@copriti/core/time';
import { type Kysely, sql } from 'kysely';
import type { Database } from '../database/Database';

export const IMAGE_HASH_LENGTH = 32;
/** Lock names are global to the MySQL server and at most 64 characters long. */
const RENDER_LOCK_NAME = sql`LEFT(CONCAT('radar_frames:', DATABASE()), 64)`;

export interface FrameKey {
  observedAt: EpochMs;
  time: EpochMs;
}

export interface RenderedFrame extends FrameKey {
  image: Uint8Array;
}

interface StoredFrame extends FrameKey {
  imageHash: string;
}

export interface FrameRepository {
  getNewestObservationTime: () => Promise<EpochMs | null>;
  /** The observations of the hour that ends at `observedAt`, then the forecast from it. Ascending. */
  listFrames: (observedAt: EpochMs) => Promise<StoredFrame[]>;
  readImage: (imageHash: string) => Promise<Buffer | null>;
  /** One statement, so that no reader sees an observation without its forecast. */
  insertFrames: (frames: RenderedFrame[]) => Promise<void>;
  deleteObservedBefore: (time: EpochMs) => Promise<void>;
  /** Skips `callback` while another replica holds the lock. */
  runWithRenderLock: (callback: () => Promise<void>) => Promise<void>;
}

export function createFrameRepository(database: Kysely<Database>): FrameRepository {
  return {
    async getNewestObservationTime() {
      const { observedAt } = await database
        .selectFrom('radarFrames')
        .select(({ fn }) => fn.max<Date | null>('observedAt').as('observedAt'))
        .executeTakeFirstOrThrow();
      return observedAt?.getTime() ?? null;
    },

    async listFrames(observedAt) {
      const rows = await database
        .selectFrom('radarFrames')
        .select(['observedAt', 'time', 'imageHash'])
        .where((where) => where.between('observedAt', new Date(observedAt - HOUR_MS), new Date(observedAt)))
        .where((where) =>
          where('time', '=', where.ref('observedAt')).or('observedAt', '=', new Date(observedAt)),
        )
        .orderBy('time')
        .execute();
      return rows.map((row) => ({ ...row, observedAt: row.observedAt.getTime(), time: row.time.getTime() }));
    },

    async readImage(imageHash) {
      const row = await database
        .selectFrom('radarFrames')
        .select('image')
        .where('imageHash', '=', imageHash)
        .limit(1)
        .executeTakeFirst();
      return row?.image ?? null;
    },

    async insertFrames(frames) {
      const rows = frames.map(({ observedAt, time, image }) => ({
        observedAt: new Date(observedAt),
        time: new Date(time),
        imageHash: createHash('sha256').update(image).digest('hex').slice(0, IMAGE_HASH_LENGTH),
        image: Buffer.from(image),
      }));
      await database.insertInto('radarFrames').values(rows).execute();
    },

    async deleteObservedBefore(time) {
      await database.deleteFrom('radarFrames').where('observedAt', '<', new Date(time)).execute();
    },

    runWithRenderLock: (callback) =>
      database.connection().execute(async (connection) => {
        const { lockResult } = await connection
          .selectNoFrom(sql<number>`GET_LOCK(${RENDER_LOCK_NAME}, 0)`.as('lockResult'))
          .executeTakeFirstOrThrow();
        if (lockResult !== 1) return;
        try {
          await callback();
        } finally {
          await sql`DO RELEASE_LOCK(${RENDER_LOCK_NAME})`.execute(connection);
        }
      }),
  };
}
