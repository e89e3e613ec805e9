import type { PushData } from '@copriti/core/notifications';
import type { ApiClient } from '@/services/api/apiClient';
import type {
  PushGateway,
  PushPermission,
  PushRegistration,
  ReceivedPush,
} from '@/services/push/PushGateway';
import { createSubscriptionWriter } from '@/services/push/subscriptionWriter';
import type { KeyValueStorage } from '@/services/settings/settingsStore';
import { createFakeTaps, type FakeTaps } from '../createFakeTaps';

export const FAKE_PUSH_TOKEN = 'fake-push-token';
const PERMISSION_KEY = 'dev.pushPermission';

interface FakePushGateway extends PushGateway, Pick<FakeTaps<PushData>, 'fireTap'> {
  calls: { method: keyof PushGateway; argument?: unknown }[];
  /** Acts as a change in the system settings. */
  setPermission(permission: PushPermission): Promise<void>;
  rotateToken(pushToken: string): void;
  firePush(push: ReceivedPush): void;
}

function addHandler<Handler>(handlers: Set<Handler>, handler: Handler): () => void {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

/** Replaces the operating system, whose prompt it always accepts. Subscriptions still go to `api`. */
export function createFakePushGateway(
  api: ApiClient,
  storage: KeyValueStorage,
  initialPermission: PushPermission = 'requestable',
): FakePushGateway {
  const calls: FakePushGateway['calls'] = [];
  const tokenHandlers = new Set<(pushToken: string) => void>();
  const receiveHandlers = new Set<(push: ReceivedPush) => void>();
  const writeSubscription = createSubscriptionWriter(api, storage, register);
  let pushToken = FAKE_PUSH_TOKEN;

  async function register(): Promise<PushRegistration> {
    calls.push({ method: 'register' });
    return { pushToken, platform: 'android' };
  }

  async function getPermission(): Promise<PushPermission> {
    return ((await storage.getItem(PERMISSION_KEY)) as PushPermission | null) ?? initialPermission;
  }

  function setPermission(permission: PushPermission): Promise<void> {
    return storage.setItem(PERMISSION_KEY, permission);
  }

  return {
    ...createFakeTaps<PushData>(),
    calls,
    register,
    getPermission,
    setPermission,
    async requestPermission() {
      calls.push({ method: 'requestPermission' });
      if ((await getPermission()) === 'requestable') await setPermission('granted');
      return getPermission();
    },
    openSystemSettings: async () => void calls.push({ method: 'openSystemSettings' }),
    setChannels: async (channelNames) => void calls.push({ method: 'setChannels', argument: channelNames }),
    schedule(preferences, signal) {
      calls.push({ method: 'schedule', argument: preferences });
      return writeSubscription(preferences, signal);
    },
    onTokenChange: (handler) => addHandler(tokenHandlers, handler),
    onReceive: (handler) => addHandler(receiveHandlers, handler),
    rotateToken(newToken) {
      pushToken = newToken;
      tokenHandlers.forEach((handler) => handler(newToken));
    },
    firePush: (push) => receiveHandlers.forEach((handler) => handler(push)),
  };
}
