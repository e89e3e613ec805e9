import { groupBy } from '@copriti/core/collections';
import type { SubscribedPlace } from '@copriti/core/notifications';
import type { CalendarDate, ClockTime } from '@copriti/core/time';
import type { Kysely } from 'kysely';
import type { Database } from '../database/Database';
import type {
  Subscriber,
  SubscriptionRepository,
} from '../notifications/subscriptions/subscriptionRepository';
import { listOccurrences, type Occurrence, type TimeRange } from './occurrences';
import type { PushSchedule } from './pushSchedule';

export interface RecipientGroup extends Occurrence {
  place: SubscribedPlace;
  subscribers: Subscriber[];
}

export interface RecipientRepository {
  /** The subscribers, by place, whose push is due within `range` and is not in the outbox yet. */
  iterateGroups: (schedule: PushSchedule, range: TimeRange) => AsyncIterable<RecipientGroup>;
}

export function getDeduplicationKey({ kind }: PushSchedule, date: CalendarDate): string {
  return `${kind}:${date}`;
}

export function createRecipientRepository(
  database: Kysely<Database>,
  subscriptionRepository: SubscriptionRepository,
): RecipientRepository {
  async function listSendTimes({ sendTime }: PushSchedule): Promise<ClockTime[]> {
    if (sendTime) return [sendTime];
    const rows = await database.selectFrom('subscriptions').select('morningTime').distinct().execute();
    return rows.map((row) => row.morningTime);
  }

  function iterateRecipients(
    schedule: PushSchedule,
    { date, sendTime }: Occurrence,
  ): AsyncIterable<Subscriber[]> {
    return subscriptionRepository.iterateSubscribers((where) => {
      const existingPushes = where
        .selectFrom('pushOutbox')
        .select('pushOutbox.id')
        .whereRef('subscriptionId', '=', 'subscriptions.id')
        .where('deduplicationKey', '=', getDeduplicationKey(schedule, date));
      const isPending = where(schedule.kind, '=', true).and(where.not(where.exists(existingPushes)));
      return schedule.sendTime ? isPending : isPending.and('morningTime', '=', sendTime);
    });
  }

  return {
    async *iterateGroups(schedule, range) {
      for (const occurrence of listOccurrences(await listSendTimes(schedule), schedule.weekdayIndex, range)) {
        for await (const page of iterateRecipients(schedule, occurrence)) {
          for (const subscribers of groupBy(page, (row) =>
            JSON.stringify(row[schedule.placeField]),
          ).values()) {
            const place = subscribers[0]?.[schedule.placeField];
            if (place) yield { ...occurrence, place, subscribers };
          }
        }
      }
    },
  };
}
