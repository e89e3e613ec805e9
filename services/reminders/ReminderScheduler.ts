import type { PushText } from '@copriti/core/notifications';
import type { EpochMs } from '@copriti/core/time';

export interface Reminder extends PushText {
  planId: number;
  time: EpochMs;
  isSilent: boolean;
}

/** Local notifications. They share the permission that `PushGateway` requests. */
export interface ReminderScheduler {
  /**
   * Schedules `reminders` and cancels all others. One whose `time` has passed is left as it is, because
   * Android may still be about to deliver it. Calls must not overlap.
   */
  replaceReminders(reminders: readonly Reminder[], channelName: string): Promise<void>;
  /** Reports taps, starting with the one that launched the app. Returns a function that unsubscribes. */
  onTap(handler: (planId: number) => void): () => void;
}
