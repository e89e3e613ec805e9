import { hash } from 'node:crypto';
import type { AndroidChannelId } from '@copriti/core/notifications';
import { type EpochMs, SECOND_MS } from '@copriti/core/time';
import type { PushMessage } from '../pushSender';

const PLATFORM_CODES = { ios: 1, android: 2 };

/** APNs allows 64 bytes. The value is the same on a retry, so a duplicate replaces the first notification. */
function getCollapseId(message: PushMessage): string {
  return hash('sha256', message.deduplicationKey, 'base64url');
}

function buildIosFields(message: PushMessage, bundleId: string): object {
  return {
    topic: bundleId,
    push_type: 'alert',
    priority: 'high',
    expiration: Math.floor(message.expiresAt / SECOND_MS),
    collapse_id: getCollapseId(message),
    // expo-notifications reads the custom data from `body`.
    data: { body: message.data },
    ...(message.isSilent ? { interruption_level: 'passive' } : { sound: 'default' }),
  };
}

function buildAndroidFields(message: PushMessage, now: EpochMs): object {
  const tag = getCollapseId(message);
  const channelId: AndroidChannelId = message.isSilent ? 'silent' : message.data.kind;
  return {
    // In the foreground expo-notifications reads the tag from the data.
    data: { body: JSON.stringify(message.data), tag },
    android: {
      priority: 'high',
      ttl: `${Math.max(0, Math.floor((message.expiresAt - now) / SECOND_MS))}s`,
      collapse_key: tag,
      notification: { channel_id: channelId, tag, ...(!message.isSilent && { sound: 'default' }) },
    },
  };
}

/** One token per entry, because the relay masks tokens in its reply and only `notif_id` identifies a failure. */
export function buildGorushEntry(message: PushMessage, iosBundleId: string, now: EpochMs): object {
  return {
    notif_id: String(message.id),
    platform: PLATFORM_CODES[message.platform],
    tokens: [message.pushToken],
    title: message.title,
    message: message.body,
    ...(message.platform === 'ios' ? buildIosFields(message, iosBundleId) : buildAndroidFields(message, now)),
  };
}
