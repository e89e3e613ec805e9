import { SECOND_MS } from '@copriti/core/time';
import { REQUEST_TIMEOUT_MS } from '@/services/api/apiClient';
import type { ReceivedPush } from '@/services/push/PushGateway';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** `null` while the dev server is unreachable. */
function fetchPushes(apiUrl: string): Promise<ReceivedPush[] | null> {
  return fetch(`${apiUrl}/dev/pushes`, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
    .then((response) => response.json())
    .catch(() => null);
}

/** Replaces APNs and FCM: passes on each push that the dev server's relay receives from now on. */
export function pollRelayPushes(apiUrl: string, onPush: (push: ReceivedPush) => void): void {
  async function pollOnce(seenCount?: number): Promise<void> {
    const pushes = await fetchPushes(apiUrl);
    pushes?.slice(seenCount ?? pushes.length).forEach((push) => onPush(push));
    setTimeout(() => pollOnce(pushes?.length ?? seenCount), POLL_INTERVAL_MS);
  }
  void pollOnce();
}
