import { renderAlertPush } from '@copriti/core/alerts';
import { type EpochMs, SECOND_MS } from '@copriti/core/time';
import pLimit from 'p-limit';
import type { Job } from '../../jobs/jobRunner';
import type { Push } from '../outbox/outbox';
import type { PushContext } from '../pushContext';
import { splitIntoBatches } from '../splitIntoBatches';
import type { Subscriber } from '../subscriptions/subscriptionRepository';
import { createAnnouncementRepository } from './announcementRepository';
import type { Announcement } from './announcements';
import { createPushPlanner, type PushPlanner } from './pushPlanner';

const CHECK_INTERVAL_MS = 15 * SECOND_MS;
/** Allows for a subscription that commits after a check, and for clock skew between replicas. */
const CHECK_OVERLAP_MS = 30 * SECOND_MS;
/** Bounds the pushes that are worded without a pause. */
const BATCH_SIZE = 500;
/** Lets MySQL work on one batch while another is worded. */
const BATCH_CONCURRENCY = 3;

function buildPush(subscriber: Subscriber, announcement: Announcement, now: EpochMs): Push {
  const { id, primaryPlace, language } = subscriber;
  const { alerts, deduplicationKey, expiresAt, retainedUntil } = announcement;
  return {
    ...renderAlertPush(alerts, primaryPlace.name, language),
    subscriptionId: id,
    data: { kind: 'alert', placeId: primaryPlace.id },
    deduplicationKey,
    deduplicationMs: retainedUntil - now,
    expiresAt,
    isAudibleAtNight: alerts[0].level === 'red',
  };
}

/** Reads every subscription after the alerts change, and otherwise only those that changed themselves. */
export function createAlertPushJob(
  context: Pick<PushContext, 'database' | 'clock' | 'alertService' | 'subscriptionRepository' | 'outbox'>,
): Job {
  const { database, clock, alertService, subscriptionRepository, outbox } = context;
  const announcementRepository = createAnnouncementRepository(database);
  let lastCheck: { revision: string; startTime: EpochMs } | undefined;

  async function enqueueBatch(subscribers: Subscriber[], planner: PushPlanner, now: EpochMs): Promise<void> {
    const subscriptionIds = subscribers.map(({ id }) => id);
    const histories = await announcementRepository.readHistories(subscriptionIds, now);
    const announcements = new Set<Announcement>();
    const pushes: Push[] = [];
    for (const subscriber of subscribers) {
      const history = histories.get(subscriber.id) ?? [];
      for (const announcement of planner.listDueAnnouncements(subscriber.primaryPlace, history)) {
        announcements.add(announcement);
        pushes.push(buildPush(subscriber, announcement, now));
      }
    }
    await announcementRepository.saveAnnouncements([...announcements]);
    await outbox.enqueuePushes(pushes);
  }

  async function checkSubscribers(updatedSince: EpochMs, now: EpochMs): Promise<void> {
    const planner = createPushPlanner(alertService, now);
    const pages = subscriptionRepository.iterateSubscribers((where) =>
      where.and([where('alerts', '=', true), where('updatedAt', '>=', new Date(updatedSince))]),
    );
    for await (const page of pages) {
      await pLimit(BATCH_CONCURRENCY).map(splitIntoBatches(page, BATCH_SIZE), async (batch) => {
        const subscribers = batch.filter(({ primaryPlace }) => planner.hasAlerts(primaryPlace));
        if (subscribers.length > 0) await enqueueBatch(subscribers, planner, now);
      });
    }
  }

  async function checkAlerts(): Promise<void> {
    const now = clock.getTime();
    const revision = alertService.getRevision();
    if (revision === null) return;

    if (revision === lastCheck?.revision) {
      await checkSubscribers(lastCheck.startTime - CHECK_OVERLAP_MS, now);
    } else {
      await announcementRepository.deleteExpired(now);
      await checkSubscribers(0, now);
    }
    lastCheck = { revision, startTime: now };
  }

  return { name: 'checkAlerts', intervalMs: CHECK_INTERVAL_MS, run: checkAlerts };
}
