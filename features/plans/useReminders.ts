import { isNightActivity } from '@copriti/core/activities';
import { isQuietTime } from '@copriti/core/notifications';
import { getRomeClockTime, toEpochMs } from '@copriti/core/time';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import type { Reminder } from '@/services/reminders/ReminderScheduler';
import { listPlans, type Plan } from './planRepository';
import { getPlanRoute } from './planRoute';

/** The text gives no verdict, because the forecast can change while the app is closed. */
function createReminder({ id, activityKey, bestStart, reminderAt }: Plan, t: TFunction): Reminder | null {
  if (!reminderAt || !bestStart) return null;
  const time = toEpochMs(reminderAt);
  return {
    planId: id,
    time,
    title: t(`plans.activities.${activityKey}`),
    body: t('plans.reminder.body', { time: getRomeClockTime(bestStart) }),
    isSilent: isQuietTime(time) && !isNightActivity(activityKey),
  };
}

/** Mirrors `plans` into the system's scheduled notifications, and opens the plan of a tapped one. */
export function useReminders(plans: readonly Plan[] | undefined): void {
  const { t } = useTranslation();
  const { database, reminderScheduler } = useServices();
  const router = useRouter();
  const replaceReminders = useMutation({
    mutationFn: (reminders: Reminder[]) =>
      reminderScheduler.replaceReminders(reminders, t('plans.reminder.channel')),
    // Mutations of one scope run in order. A queued one would otherwise also wait for the network.
    scope: { id: 'reminders' },
    networkMode: 'always',
  }).mutate;

  useEffect(() => {
    if (plans) replaceReminders(plans.flatMap((plan) => createReminder(plan, t) ?? []));
  }, [plans, replaceReminders, t]);

  useEffect(
    () =>
      reminderScheduler.onTap(async (planId) => {
        const plan = (await listPlans(database)).find(({ id }) => id === planId);
        router.navigate(plan ? getPlanRoute(plan) : '/saved-plans');
      }),
    [database, reminderScheduler, router],
  );
}
