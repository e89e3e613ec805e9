import type { Clock } from '@copriti/core/time';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod/v3';
import { addTapListener } from '../push/addTapListener';
import type { Reminder, ReminderScheduler } from './ReminderScheduler';

const CHANNEL_ID = 'planReminder';
const reminderDataSchema = z.object({ planId: z.number().int() });

function getIdentifier({ planId }: Reminder): string {
  return `plan-${planId}`;
}

/** Replaces a pending notification with the same identifier. */
async function scheduleReminder(reminder: Reminder): Promise<void> {
  const { planId, time, title, body, isSilent } = reminder;
  await Notifications.scheduleNotificationAsync({
    identifier: getIdentifier(reminder),
    content: { title, body, sound: !isSilent, data: { planId } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL_ID },
  });
}

export function createDeviceReminderScheduler(clock: Clock): ReminderScheduler {
  return {
    async replaceReminders(reminders, channelName) {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const identifiers = reminders.map(getIdentifier);
      for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (!identifiers.includes(identifier))
          await Notifications.cancelScheduledNotificationAsync(identifier);
      }
      for (const reminder of reminders) {
        if (reminder.time > clock.getTime()) await scheduleReminder(reminder);
      }
    },

    onTap: (handler) => addTapListener((value) => reminderDataSchema.safeParse(value).data?.planId, handler),
  };
}
