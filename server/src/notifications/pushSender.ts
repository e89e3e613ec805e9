import type { PushData, PushText } from '@copriti/core/notifications';
import type { EpochMs } from '@copriti/core/time';

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export interface PushMessage extends PushText {
  id: number;
  pushToken: string;
  platform: PushPlatform;
  data: PushData;
  /** On the phone, a message replaces an earlier one with the same key. */
  deduplicationKey: string;
  expiresAt: EpochMs;
  isSilent: boolean;
}

export interface PushFailure {
  messageId: number;
  /** The token will never work again. Any other failure is worth a retry. */
  isTokenInvalid: boolean;
}

export interface PushSender {
  /** Never rejects. A message without a failure was accepted for delivery. */
  sendMessages: (messages: PushMessage[]) => Promise<PushFailure[]>;
}
