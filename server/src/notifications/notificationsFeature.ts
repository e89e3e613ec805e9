import { DAY_MS, MINUTE_MS } from '@copriti/core/time';
import type { Feature, ServerContext } from '../feature';
import type { Job } from '../jobs/jobRunner';
import { createAlertPushJob } from './alerts/alertPushJob';
import { createGorushSender } from './gorush/gorushSender';
import { createDeliveryJob } from './outbox/deliveryJob';
import { createOutbox } from './outbox/outbox';
import type { WeatherServices } from './pushContext';
import { createModelRainJob } from './rainSoon/modelRainJob';
import { createRadarRainJob } from './rainSoon/radarRainJob';
import { createScheduledPushJobs } from './scheduled/scheduledPushJobs';
import { createSubscriptionRepository } from './subscriptions/subscriptionRepository';
import { addSubscriptionRoutes } from './subscriptions/subscriptionRoutes';

/** The app renews its subscription at every launch, and FCM expires a token after this long without use. */
const MAX_SUBSCRIPTION_AGE_MS = 270 * DAY_MS;

export function createNotificationsFeature(context: ServerContext, services: WeatherServices): Feature {
  const { config, database, clock, logger } = context;
  const subscriptionRepository = createSubscriptionRepository(database);
  const outbox = createOutbox(context);
  const addRoutes: Feature['addRoutes'] = (app) =>
    addSubscriptionRoutes(app, context, subscriptionRepository);
  const pruneJobs: Job[] = [
    { name: 'pruneOutbox', intervalMs: MINUTE_MS, run: outbox.releaseExpiredKeys },
    {
      name: 'pruneSubscriptions',
      intervalMs: DAY_MS,
      run: () => subscriptionRepository.deleteUpdatedBefore(clock.getTime() - MAX_SUBSCRIPTION_AGE_MS),
    },
  ];

  if (!config.PUSH_RELAY_URL) {
    logger.warn('PUSH_RELAY_URL is not set: push notifications are off');
    return { addRoutes, jobs: pruneJobs };
  }

  const pushContext = { ...context, ...services, subscriptionRepository, outbox };
  const sender = createGorushSender(config.PUSH_RELAY_URL, context);
  return {
    addRoutes,
    jobs: [
      createAlertPushJob(pushContext),
      createRadarRainJob(pushContext),
      createModelRainJob(pushContext),
      ...createScheduledPushJobs(pushContext),
      ...pruneJobs,
      createDeliveryJob(context, subscriptionRepository, sender),
    ],
  };
}
