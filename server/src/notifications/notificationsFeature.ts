import { DAY_MS, MINUTE_MS } from '@copriti/core/time';
import type { Feature, ServerContext } from '../feature';
import type { Job } from '../jobs/jobRunner';
import { createGorushSender } from './gorush/gorushSender';
import { createDeliveryJob } from './outbox/deliveryJob';
import { createOutbox, type Outbox } from './outbox/outbox';
import {
  createSubscriptionRepository,
  type SubscriptionRepository,
} from './subscriptions/subscriptionRepository';
import { createSubscriptionRouter } from './subscriptions/subscriptionRoutes';

/** The app renews its subscription at every launch, and FCM expires a token after this long without use. */
const MAX_SUBSCRIPTION_AGE_MS = 270 * DAY_MS;

export interface NotificationsFeature extends Feature {
  subscriptionRepository: SubscriptionRepository;
  outbox: Outbox;
}

/** Subscriptions and delivery. Other features decide what to send and add it to `outbox`. */
export function createNotificationsFeature(context: ServerContext): NotificationsFeature {
  const { config, database, clock, logger } = context;
  const subscriptionRepository = createSubscriptionRepository(database);
  const outbox = createOutbox(context);
  const jobs: Job[] = [
    { name: 'pruneOutbox', intervalMs: MINUTE_MS, run: outbox.releaseExpiredKeys },
    {
      name: 'pruneSubscriptions',
      intervalMs: DAY_MS,
      run: () => subscriptionRepository.deleteUpdatedBefore(clock.getTime() - MAX_SUBSCRIPTION_AGE_MS),
    },
  ];

  if (config.PUSH_RELAY_URL) {
    const sender = createGorushSender(config.PUSH_RELAY_URL, context);
    jobs.push(createDeliveryJob(context, subscriptionRepository, sender));
  } else {
    logger.warn('PUSH_RELAY_URL is not set: push notifications are off');
  }

  return {
    subscriptionRepository,
    outbox,
    jobs,
    router: createSubscriptionRouter(context, subscriptionRepository),
  };
}
