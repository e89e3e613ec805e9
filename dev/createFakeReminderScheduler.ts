import type { Reminder, ReminderScheduler } from '@/services/reminders/ReminderScheduler';

interface FakeReminderScheduler extends ReminderScheduler {
  listReminders(): readonly Reminder[];
  /** Before the app has started, this is the tap that launches it. */
  fireTap(planId: number): void;
}

/** Records reminders and delivers none. */
export function createFakeReminderScheduler(): FakeReminderScheduler {
  let currentReminders: readonly Reminder[] = [];
  let tapHandler: ((planId: number) => void) | null = null;
  const pendingPlanIds: number[] = [];

  return {
    listReminders: () => currentReminders,
    async replaceReminders(reminders) {
      currentReminders = reminders;
    },
    onTap(handler) {
      tapHandler = handler;
      pendingPlanIds.splice(0).forEach((planId) => handler(planId));
      return () => {
        tapHandler = null;
      };
    },
    fireTap(planId) {
      if (tapHandler) tapHandler(planId);
      else pendingPlanIds.push(planId);
    },
  };
}
