import { groupBy } from '@copriti/core/collections';
import type { EpochMs } from '@copriti/core/time';
import type { Kysely } from 'kysely';
import type { Database } from '../../database/Database';
import { runTransaction } from '../../database/runTransaction';
import type { Announcement } from './announcements';

export type PastAnnouncement = Pick<Announcement, 'deduplicationKey' | 'alertKeys'>;

/** A device's history is its rows in the outbox, so a new token inherits it and an undelivered push leaves none. */
interface AnnouncementRepository {
  /** The pending and sent announcements, by subscription id. */
  readHistories: (subscriptionIds: number[], now: EpochMs) => Promise<Map<number, PastAnnouncement[]>>;
  /** Must precede the enqueueing of their pushes. */
  saveAnnouncements: (announcements: Announcement[]) => Promise<void>;
  deleteExpired: (now: EpochMs) => Promise<void>;
}

export function createAnnouncementRepository(database: Kysely<Database>): AnnouncementRepository {
  return {
    async readHistories(subscriptionIds, now) {
      const rows = await database
        .selectFrom('pushOutbox')
        .innerJoin('alertPushContents', 'alertPushContents.deduplicationKey', 'pushOutbox.deduplicationKey')
        .select(['subscriptionId', 'pushOutbox.deduplicationKey', 'alertKeys'])
        .where('subscriptionId', 'in', subscriptionIds)
        .where('pushOutbox.retainedUntil', '>', new Date(now))
        .execute();
      return groupBy(rows, (row) => row.subscriptionId);
    },

    async saveAnnouncements(announcements) {
      if (announcements.length === 0) return;
      const rows = announcements.map(({ deduplicationKey, alertKeys, retainedUntil }) => ({
        deduplicationKey,
        alertKeys: JSON.stringify(alertKeys),
        retainedUntil: new Date(retainedUntil),
      }));
      await runTransaction(database, (transaction) =>
        transaction.insertInto('alertPushContents').ignore().values(rows).execute(),
      );
    },

    async deleteExpired(now) {
      await runTransaction(database, (transaction) =>
        transaction.deleteFrom('alertPushContents').where('retainedUntil', '<=', new Date(now)).execute(),
      );
    },
  };
}
