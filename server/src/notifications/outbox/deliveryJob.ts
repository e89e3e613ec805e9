import { isQuietTime } from '@copriti/core/notifications';
import { SECOND_MS } from '@copriti/core/time';
import pLimit from 'p-limit';
import type { ServerContext } from '../../feature';
import type { Job } from '../../jobs/jobRunner';
import type { PushSender } from '../pushSender';
import type { SubscriptionRepository } from '../subscriptions/subscriptionRepository';
import { createDeliveryRepository } from './deliveryRepository';

const POLL_INTERVAL_MS = 2 * SECOND_MS;
const RETRY_DELAY_MS = 30 * SECOND_MS;

export function createDeliveryJob(
  { database, clock, logger }: Pick<ServerContext, 'database' | 'clock' | 'logger'>,
  subscriptionRepository: SubscriptionRepository,
  sender: PushSender,
): Job {
  const repository = createDeliveryRepository(database);
  const runExclusively = pLimit(1);

  /** Returns the number of pushes that need no further attempt. */
  async function deliverBatch(): Promise<number> {
    const pushes = await repository.claimPushes(clock.getTime());
    if (pushes.length === 0) return 0;

    const isQuiet = isQuietTime(clock.getTime());
    const failures = await sender.sendMessages(
      pushes.map(({ isAudibleAtNight, ...push }) => ({ ...push, isSilent: isQuiet && !isAudibleAtNight })),
    );
    const failuresById = new Map(failures.map((failure) => [failure.messageId, failure]));
    const sentIds = pushes.map((push) => push.id).filter((id) => !failuresById.has(id));
    const invalidTokens = pushes
      .filter((push) => failuresById.get(push.id)?.isTokenInvalid)
      .map((push) => push.pushToken);

    await repository.markSent(sentIds, clock.getTime());
    await subscriptionRepository.deleteSubscriptions(invalidTokens);
    await repository.scheduleRetry([...failuresById.keys()], clock.getTime() + RETRY_DELAY_MS);
    logger.info(
      { sentCount: sentIds.length, failedCount: failuresById.size, invalidTokenCount: invalidTokens.length },
      'push batch processed',
    );
    return sentIds.length + invalidTokens.length;
  }

  /** Also ends when a whole batch fails, so that a failing relay gets one batch per run. */
  async function deliverPushes(stopSignal: AbortSignal): Promise<void> {
    while (!stopSignal.aborted) {
      if ((await deliverBatch()) === 0) return;
    }
  }

  return {
    name: 'deliverPushes',
    intervalMs: POLL_INTERVAL_MS,
    run: (stopSignal) => runExclusively(deliverPushes, stopSignal),
  };
}
