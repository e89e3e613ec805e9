import { groupBy } from '@copriti/core/collections';
import type { SubscribedPlace } from '@copriti/core/notifications';
import type { CalendarDate, ClockTime } from '@copriti/core/time';
import { isKeyAvailable } from '../outbox/isKeyAvailable';
import type { PushContext } from '../pushContext';
import type { Subscriber } from '../subscriptions/subscriptionRepository';
import { listOccurrences, type Occurrence, type TimeRange } from './occurrences';
import type { PushSchedule } from './pushSchedule';
import { PUSH_SCHEDULES } from './schedules';

export interface RecipientGroup extends Occurrence {
  schedule: PushSchedule;
  place: SubscribedPlace;
  subscribers: Subscriber[];
}

interface RecipientRepository {
  /** The subscribers, by schedule and place, whose push is due within `range` and is not in the outbox yet. */
  iterateGroups: (range: TimeRange) => AsyncIterable<RecipientGroup>;
}

export function getDeduplicationKey({ kind }: PushSchedule, date: CalendarDate): string {
  return `${kind}:${date}`;
}

export function createRecipientRepository({
  database,
  subscriptionRepository,
}: PushContext): RecipientRepository {
  async function listSendTimes({ sendTime }: PushSchedule): Promise<ClockTime[]> {
    if (sendTime) return [sendTime];
    const rows = await database.selectFrom('subscriptions').select('morningTime').distinct().execute();
    return rows.map((row) => row.morningTime);
  }

  function iterateRecipients(
    schedule: PushSchedule,
    { date, sendTime }: Occurrence,
  ): AsyncIterable<Subscriber[]> {
    const deduplicationKey = getDeduplicationKey(schedule, date);
    return subscriptionRepository.iterateSubscribers((where) => {
      const isPending = where(schedule.kind, '=', true).and(isKeyAvailable(where, deduplicationKey));
      return schedule.sendTime ? isPending : isPending.and('morningTime', '=', sendTime);
    });
  }

  async function* iterateScheduleGroups(
    schedule: PushSchedule,
    range: TimeRange,
  ): AsyncIterable<RecipientGroup> {
    for (const occurrence of listOccurrences(await listSendTimes(schedule), schedule.weekdayIndex, range)) {
      for await (const page of iterateRecipients(schedule, occurrence)) {
        const subscribersByPlace = groupBy(page, (row) => JSON.stringify(row[schedule.placeField]));
        for (const subscribers of subscribersByPlace.values()) {
          const place = subscribers[0]?.[schedule.placeField];
          if (place) yield { ...occurrence, schedule, place, subscribers };
        }
      }
    }
  }

  return {
    async *iterateGroups(range) {
      for (const schedule of PUSH_SCHEDULES) yield* iterateScheduleGroups(schedule, range);
    },
  };
}
