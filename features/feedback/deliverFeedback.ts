import type { Services } from '@/services/Services';
import type { ApiClient } from '@/services/api/apiClient';
import { type Feedback, type FeedbackStatus, getFeedback, updateFeedbackStatus } from './feedbackRepository';

const MAX_ATTEMPT_COUNT = 3;

/** Whether the server accepted `feedback`. The body is checked, because a captive portal also answers 200. */
function postFeedback(api: ApiClient, { id, type, message, email }: Feedback): Promise<boolean> {
  return api
    .POST('/feedback', { params: { header: { 'idempotency-key': id } }, body: { type, message, email } })
    .then(
      ({ data }) => data?.status === 'accepted',
      () => false,
    );
}

/** Makes one attempt to send a queued message, and returns its new status. An attempt made offline does not count. */
export async function deliverFeedback(
  { api, database }: Pick<Services, 'api' | 'database'>,
  id: string,
  isOnline: () => boolean,
): Promise<FeedbackStatus> {
  const feedback = await getFeedback(database, id);
  if (feedback.status !== 'queued' || !isOnline()) return feedback.status;

  if (await postFeedback(api, feedback)) {
    await updateFeedbackStatus(database, { ...feedback, status: 'sent' });
    return 'sent';
  }
  if (!isOnline()) return 'queued';

  const failureCount = feedback.failureCount + 1;
  const status = failureCount < MAX_ATTEMPT_COUNT ? 'queued' : 'failed';
  await updateFeedbackStatus(database, { id, status, failureCount });
  return status;
}
