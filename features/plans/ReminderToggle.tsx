import { getRomeClockTime, getRomeDate, toEpochMs } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Toggle } from '@/components/Toggle';
import { useNow } from '@/contexts/NowContext';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme';
import { PermissionNotice } from '../notifications/PermissionNotice';
import { usePushPermission, useRequestPushPermission } from '../notifications/usePushPermission';
import { type Plan, updatePlanReminder } from './planRepository';
import { getReminderTime } from './reminderTime';
import { useDayNames } from './useDayNames';
import { usePlanMutation } from './usePlans';

export function ReminderToggle({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const { formatDayTitle } = useDayNames();
  const { colors } = useTheme();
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
    <View style={[styles.section, { borderColor: colors.divider }]}>
      <Toggle
        label={t('plans.reminder.label')}
        description={describeReminder()}
        isOn={plan.reminder}
        onChange={handleChange}
      />
      {plan.reminder && <PermissionNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: -SPACING.md, paddingTop: SPACING.md, borderTopWidth: 1 },
});
