import { getRomeClockTime, getRomeDate, toEpochMs } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Toggle } from '@/components/Toggle';
import { useNow } from '@/contexts/NowContext';
import { PermissionNotice } from '../notifications/PermissionNotice';
import { usePushPermission, useRequestPushPermission } from '../notifications/usePushPermission';
import { type Plan, updatePlanReminder } from './planRepository';
import { getReminderTime } from './reminderTime';
import { useDayNames } from './useDayNames';
import { usePlanMutation } from './usePlans';

export function ReminderToggle({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const { formatDayTitle } = useDayNames();
  const now = useNow();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  const updateReminder = usePlanMutation(updatePlanReminder);

  function describeReminder(): string {
    if (!plan.reminder) return t('plans.reminder.off');
    if (permission !== 'granted') return t('plans.reminder.noPermission');
    const time = getReminderTime(plan.bestStart, plan.reminderAt, now);
    if (!time) return t(plan.bestStart ? 'plans.reminder.tooSoon' : 'plans.reminder.noGoodHours');
    if (toEpochMs(time) <= now) return t('plans.reminder.delivered');
    return t('plans.dayAndTime', { day: formatDayTitle(getRomeDate(time)), time: getRomeClockTime(time) });
  }

  function handleChange(reminder: boolean): void {
    updateReminder({ id: plan.id, reminder });
    if (reminder) void requestPermission();
  }

  return (
    <>
      <Toggle
        label={t('plans.reminder.label')}
        description={describeReminder()}
        isOn={plan.reminder}
        onChange={handleChange}
      />
      {plan.reminder && <PermissionNotice />}
    </>
  );
}
