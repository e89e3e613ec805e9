import { groupBy } from '@copriti/core/collections';
import { DAY_MS, HOUR_MS } from '@copriti/core/time';
import type { Push } from '../outbox/outbox';
import type { ScheduledPushInput } from './pushSchedule';
import { getDeduplicationKey, type RecipientGroup } from './recipientRepository';

export const MAX_SEND_DELAY_MS = HOUR_MS;
/** A phone that was switched off at the due time still gets the push within this long. */
const MAX_DELIVERY_DELAY_MS = 3 * HOUR_MS;
/** Outlasts any date, so that moving `morningTime` later cannot cause a second push. */
const DEDUPLICATION_MS = 2 * DAY_MS;

/** Renders the text once for each locale in `group`. */
export function buildScheduledPushes(group: RecipientGroup, input: ScheduledPushInput): Push[] {
  const { schedule } = group;
  const localeGroups = groupBy(
    group.subscribers,
    ({ language, dialectCode, units }) => `${language}:${dialectCode}:${units}`,
  );

  return [...localeGroups.values()].flatMap((subscribers) => {
    const content = subscribers[0] && schedule.renderPush(input, subscribers[0]);
    if (!content) return [];
    return subscribers.map((subscriber) => ({
      subscriptionId: subscriber.id,
      title: content.title,
      body: content.body,
      data: { kind: schedule.kind, placeId: group.place.id, date: content.date },
      deduplicationKey: getDeduplicationKey(schedule, group.date),
      deduplicationMs: DEDUPLICATION_MS,
      sendBefore: group.dueAt + MAX_SEND_DELAY_MS,
      expiresAt: group.dueAt + MAX_DELIVERY_DELAY_MS,
      // Whoever chooses a time at night expects to hear the push.
      isAudibleAtNight: schedule.sendTime === undefined,
    }));
  });
}
