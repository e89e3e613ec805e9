import type { Reminder, ReminderScheduler } from '@/services/reminders/ReminderScheduler';
import { createFakeTaps, type FakeTaps } from './createFakeTaps';

interface FakeReminderScheduler extends ReminderScheduler, Pick<FakeTaps<number>, 'fireTap'> {
  listReminders(): readonly Reminder[];
}

/** Records reminders and delivers none. */
export function createFakeReminderScheduler(): FakeReminderScheduler {
  let currentReminders: readonly Reminder[] = [];
  return {
    ...createFakeTaps<number>(),
    listReminders: () => currentReminders,
    async replaceReminders(reminders) {
      currentReminders = reminders;
    },
  };
}
