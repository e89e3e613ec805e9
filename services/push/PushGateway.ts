import type { AndroidChannelId, PushData, PushPreferences, PushText } from '@copriti/core/notifications';
import type { ApiSchemas } from '../api/apiClient';

/** `requestable` while the system can still show its prompt; after that only its settings grant permission. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

export type PushRegistration = Pick<ApiSchemas['Subscription'], 'pushToken' | 'platform'>;

export interface ReceivedPush extends PushText {
  data: PushData;
}

/** Each `on…` method returns a function that unsubscribes. */
export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSystemSettings(): Promise<void>;
  /** Creates or renames Android's notification channels. */
  setChannels(channelNames: Record<AndroidChannelId, string>): Promise<void>;
  /** Takes the operating system's device token. */
  register(): Promise<PushRegistration>;
  /**
   * Replaces the server's record of this device, or erases it when `preferences` is `null`.
   * Calls take effect in order, and one whose `signal` is aborted before its turn is skipped.
   */
  schedule(preferences: PushPreferences | null, signal?: AbortSignal): Promise<void>;
  onTokenChange(handler: (pushToken: string) => void): () => void;
  /** Pushes that arrive in the foreground, for which the system shows no banner. */
  onReceive(handler: (push: ReceivedPush) => void): () => void;
  /** Taps on system notifications, starting with the one that launched the app. */
  onTap(handler: (data: PushData) => void): () => void;
}
