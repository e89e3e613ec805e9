import { SECOND_MS } from '@copriti/core/time';
import type { Feature, ServerContext } from '../feature';
import { createFeedbackMailer } from './feedbackMailer';
import { createFeedbackRepository } from './feedbackRepository';
import { addFeedbackRoutes } from './feedbackRoutes';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

export function createFeedbackFeature(context: ServerContext): Feature {
  const { config, database, clock, logger } = context;
  const repository = createFeedbackRepository(database);
  const addRoutes: Feature['addRoutes'] = (app) => addFeedbackRoutes(app, context, repository);

  const { SMTP_URL: smtpUrl, FEEDBACK_RECIPIENT: recipient } = config;
  if (!smtpUrl || !recipient) {
    logger.warn('SMTP_URL is not set: feedback is stored, but forwarding is off');
    return { addRoutes };
  }

  const mailer = createFeedbackMailer({ smtpUrl, recipient, sender: config.FEEDBACK_SENDER ?? recipient });

  async function forwardFeedback(stopSignal: AbortSignal): Promise<void> {
    while (!stopSignal.aborted) {
      const feedback = await repository.claimFeedback(clock.getTime());
      if (!feedback) return;
      await mailer.sendFeedback(feedback);
      await repository.markForwarded(feedback.id);
    }
  }

  return {
    addRoutes,
    jobs: [{ name: 'forwardFeedback', intervalMs: POLL_INTERVAL_MS, run: forwardFeedback }],
  };
}
